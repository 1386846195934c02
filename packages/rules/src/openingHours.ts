import { DAY, MINUTE, wallTime } from "./time.ts";

/** Minutes after the crossing's midnight. */
export interface OpeningHours {
  opens: number;
  closes: number;
}

const MINUTES_PER_DAY = DAY / MINUTE;
export const ALWAYS_OPEN: OpeningHours = { opens: 0, closes: MINUTES_PER_DAY };

/** Reads `6 am`, `0:59 am`, `Noon` and `Medianoche` as minutes after midnight. */
export function minuteOfDay(text: string): number | null {
  if (/noon|mediod/i.test(text)) return 12 * 60;
  if (/midnight|medianoche/i.test(text)) return 0;
  const [, hour, minute = "0", half] =
    /\b(\d{1,2})(?::([0-5]\d))?\s*([ap])\.?\s*m\b/i.exec(text) ?? [];
  if (!half || Number(hour) > 12) return null;
  return (
    ((Number(hour) % 12) + (half.toLowerCase() === "p" ? 12 : 0)) * 60 +
    Number(minute)
  );
}

const CLOCK = String.raw`(\d{1,2}(?::\d\d)? ?[ap]m|noon|midnight|mediod[ií]a|medianoche)`;
const DAILY_HOURS = new RegExp(`^${CLOCK} ?- ?${CLOCK}$`, "i");

/** Null for hours that are unknown, or that change with the day or the season. */
export function parseOpeningHours(text: string): OpeningHours | null {
  if (/^24 ?h/i.test(text)) return ALWAYS_OPEN;
  const [, from = "", to = ""] = DAILY_HOURS.exec(text) ?? [];
  const opens = minuteOfDay(from);
  const closes = minuteOfDay(to);
  return opens === null || closes === null
    ? null
    : { opens, closes: closes || MINUTES_PER_DAY };
}

export function isOpenAt(
  hours: OpeningHours | null,
  time: number,
  timeZone: string,
): boolean {
  if (!hours) return true;
  const minute = (wallTime(time, timeZone) % DAY) / MINUTE;
  return hours.opens < hours.closes
    ? minute >= hours.opens && minute < hours.closes
    : minute >= hours.opens || minute < hours.closes;
}
