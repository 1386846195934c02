export { default } from "@/src/features/settings/views/SettingsScreen";
