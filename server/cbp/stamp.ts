import { DAY, HOUR, MINUTE, minuteOfDay } from "@border-wait/rules";
import { instantsOf, wallMidnight } from "./civilTime.ts";

const YESTERDAY_IF_AHEAD_BY = 12 * HOUR;

/** A lane's `update_time`, which has no date. */
export interface Stamp {
  minute: number;
  /** The zone label is unreliable, and only ever settles which of a repeated hour is meant. */
  saysDaylight: boolean;
}

export function parseStamp(text: string): Stamp | null {
  const minute = minuteOfDay(text);
  return minute === null ? null : { minute, saysDaylight: /dt$/i.test(text) };
}

/** When a newly seen report was observed. One posted early, or with no stamp, was observed now. */
export function observedAtOf(
  stamp: Stamp | null,
  timeZone: string,
  generatedAt: number,
): number {
  if (!stamp) return generatedAt;
  const today = wallMidnight(generatedAt, timeZone) + stamp.minute * MINUTE;
  const isYesterdays =
    instantsOf(today, timeZone)[0]! - generatedAt > YESTERDAY_IF_AHEAD_BY;
  const past = instantsOf(isYesterdays ? today - DAY : today, timeZone).filter(
    (time) => time <= generatedAt,
  );
  return past.at(stamp.saysDaylight ? 0 : -1) ?? generatedAt;
}
