import { readFileSync } from "node:fs";
import type { OutlookModel } from "../forecast/forecaster.ts";
import type { BundledUsual } from "../history/history.ts";

// Read as data, not imported as modules, so that they need not stay in memory as source text.
function read<Figures>(name: string): Figures {
  return JSON.parse(
    readFileSync(new URL(name, import.meta.url), "utf8"),
  ) as Figures;
}

export const readBundledUsual = (): BundledUsual => read("usual.json");
export const readBundledModel = (): OutlookModel => read("model.json");
