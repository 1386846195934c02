import type { Tone } from "./shapes.ts";

export const YELLOW_FROM_MIN = 20;
export const RED_ABOVE_MIN = 45;

export function toneOf(delayMin: number | null): Tone {
  if (delayMin === null) return "grey";
  if (delayMin < YELLOW_FROM_MIN) return "green";
  return delayMin > RED_ABOVE_MIN ? "red" : "yellow";
}
