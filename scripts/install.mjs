// Runs before anything is installed, so it may import only Node's own modules.
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT, runNode } from "./run.mjs";

function packagesIn(lockfile) {
  const path = join(ROOT, lockfile);
  return existsSync(path)
    ? JSON.parse(readFileSync(path, "utf8")).packages
    : {};
}

// npm writes its record of node_modules last, so an interrupted install counts as missing.
const installed = packagesIn("node_modules/.package-lock.json");
const upToDate = Object.entries(packagesIn("package-lock.json")).every(
  ([path, { version, optional, devOptional }]) =>
    path in installed
      ? installed[path].version === version
      : path === "" || optional || devOptional,
);

if (!upToDate) {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error("Dependencies are missing or stale: run `npm ci`.");
  console.log("Installing dependencies. This takes a few minutes, once.");
  runNode([npm, "ci", "--include=dev", "--no-audit", "--no-fund"]);
}
