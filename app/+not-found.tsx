export { default } from "@/src/features/shell/views/UnknownLink";
