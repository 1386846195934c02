// Loaded lazily, as one module: the bundler would put what two lazy modules share (Reanimated) into Home's download.
export { default as HourlyChart } from "@/src/features/detail/views/HourlyChart";
export { default as MapScreen } from "@/src/features/map/views/MapScreen";
