import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";
import { exportApp, ROOT } from "./run.mjs";

const FOLDER = "dist/web";
const OUTPUT = join(ROOT, FOLDER);
// The API shares the origin, and its routes must never be answered with the app.
const APP_ROUTES = /^\/(map|crossings|settings|crossing\/[^/?]+)?\/?(\?.*)?$/;
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf)$/;

async function addServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: OUTPUT,
    swDest: join(OUTPUT, "sw.js"),
    globPatterns: ["**/*.{html,js,css,json,png,ico,ttf,woff2}"],
    // The toast library brings icon fonts that the app never draws.
    globIgnores: ["**/*vector-icons/**", "metadata.json", "icon-512.png"],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8_000_000,
    navigateFallback: "/index.html",
    navigateFallbackAllowlist: [APP_ROUTES],
    // A new version waits for the old one's tabs to close, so a running page keeps its lazy chunks.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

function addCompressedCopies() {
  for (const name of readdirSync(OUTPUT, { recursive: true })) {
    if (!COMPRESSIBLE.test(name) || name.includes("vector-icons")) continue;
    const path = join(OUTPUT, name);
    const content = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${path}.br`, brotliCompressSync(content));
  }
}

export async function buildWeb() {
  exportApp(["web"], FOLDER);
  await addServiceWorker();
  addCompressedCopies();
}
