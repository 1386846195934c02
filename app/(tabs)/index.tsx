export { default } from "@/src/features/home/views/HomeScreen";
