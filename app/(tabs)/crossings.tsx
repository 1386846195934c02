export { default } from "@/src/features/crossings/views/CrossingsScreen";
