// Catches imports that only the web accepts. No native code is compiled.
import { exportApp } from "./run.mjs";

// The Hermes compiler has no build for Linux on Arm.
const hasHermes = process.platform !== "linux" || process.arch === "x64";

exportApp(
  ["ios", "android"],
  "dist/phones",
  hasHermes ? [] : ["--no-bytecode"],
);
