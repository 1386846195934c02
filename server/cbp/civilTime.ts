import { DAY, zoneOffset } from "@border-wait/rules";
import { DateTime } from "luxon";

/** The instants at which a zone's clocks show `wall`, earliest first: two in the hour that repeats. */
export function instantsOf(wall: number, timeZone: string): number[] {
  // Away from a clock change the cached offset settles it, at a hundredth of the cost.
  const day = Math.floor(wall / DAY) * DAY;
  const offset = zoneOffset(day - DAY, timeZone);
  if (offset === zoneOffset(day + 2 * DAY, timeZone)) return [wall - offset];
  return DateTime.fromMillis(wall, { zone: "utc" })
    .setZone(timeZone, { keepLocalTime: true })
    .getPossibleOffsets()
    .map((candidate) => candidate.toMillis())
    .sort((a, b) => a - b);
}

/** The wall-clock time of the midnight that began the day of `time`. */
export function wallMidnight(time: number, timeZone: string): number {
  return Math.floor((time + zoneOffset(time, timeZone)) / DAY) * DAY;
}

/** Reads a date and time as CBP writes them; null when they are not one. */
export function parseWall(text: string, format: string): number | null {
  const parsed = DateTime.fromFormat(text, format, { zone: "utc" });
  return parsed.isValid ? parsed.toMillis() : null;
}
