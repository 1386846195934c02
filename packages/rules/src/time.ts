export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const HOURS_PER_WEEK = 168;

const EPOCH_HOUR_OF_WEEK = 4 * 24; // 1 January 1970 was a Thursday
const OFFSET_STEP = 15 * MINUTE; // clocks change only on a quarter hour
const OFFSETS_KEPT = 500;

/** ISO 8601 to the second. */
export function toIso(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}

interface ZoneClock {
  format: Intl.DateTimeFormat;
  offsets: Map<number, number>;
}

const zoneClocks = new Map<string, ZoneClock>();

function zoneClock(timeZone: string): ZoneClock {
  const key = timeZone.toLowerCase();
  let clock = zoneClocks.get(key);
  if (!clock) {
    const format = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
    clock = { format, offsets: new Map() };
    zoneClocks.set(key, clock);
  }
  return clock;
}

/** Throws a RangeError for a zone that does not exist. */
export function zoneOffset(time: number, timeZone: string): number {
  const { format, offsets } = zoneClock(timeZone);
  const step = Math.floor(time / OFFSET_STEP) * OFFSET_STEP;
  let offset = offsets.get(step);
  if (offset === undefined) {
    const [month = 0, day, year = 0, hour = 0, minute] =
      format.format(step).match(/\d+/g)?.map(Number) ?? [];
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - step;
    if (offsets.size >= OFFSETS_KEPT) offsets.clear();
    offsets.set(step, offset);
  }
  return offset;
}

/** The wall clock in a zone (the device's by default), to be read with Date's UTC getters. */
export function wallTime(time: number, timeZone?: string): number {
  return timeZone
    ? time + zoneOffset(time, timeZone)
    : time - new Date(time).getTimezoneOffset() * MINUTE;
}

/** Wall-clock hours since 1970, with a fraction. The hour that repeats in autumn has one number. */
export function wallHour(time: number, timeZone: string): number {
  return wallTime(time, timeZone) / HOUR;
}

/** From 0, Sunday at midnight, to just under 168. */
export function hourOfWeek(wallClockHour: number): number {
  return (wallClockHour + EPOCH_HOUR_OF_WEEK) % HOURS_PER_WEEK;
}

/** Calendar days from `now` to `time` on the device: 0 is today. */
export function daysAhead(time: number, now: number): number {
  return Math.floor(wallTime(time) / DAY) - Math.floor(wallTime(now) / DAY);
}
