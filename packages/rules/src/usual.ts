import type { HourlyStat } from "./shapes.ts";
import { HOURS_PER_WEEK, hourOfWeek, wallHour } from "./time.ts";

/** An hour with fewer samples makes advice an estimate. */
export const SAMPLES_FOR_CONFIDENCE = 4;

const NOTABLE_GAP_MIN = 10;
const PEAK_SHARE = 0.9;
const MAX_PEAK_HOURS = 4;
const FLAT_WITHIN_MIN = 5;

export type UsualHour = Pick<
  HourlyStat,
  "avgDelayMin" | "samples" | "badDayMin"
>;
/** One lane's stats by whole hour of the week. */
export type UsualWeek = (hour: number) => UsualHour | undefined;

export function usualWeekOf(laneStats: readonly HourlyStat[]): UsualWeek {
  const byHour = new Map(
    laneStats.map((stat) => [stat.weekday * 24 + stat.hour, stat]),
  );
  return (hour) => byHour.get(hour);
}

export function usualHourAt(
  week: UsualWeek,
  time: number,
  timeZone: string,
): UsualHour | undefined {
  return week(Math.floor(hourOfWeek(wallHour(time, timeZone))));
}

/** An average stands at the start of its hour; between two there is a straight line. */
export function interpolatedUsual(
  week: UsualWeek,
  time: number,
  timeZone: string,
): UsualHour | undefined {
  const position = hourOfWeek(wallHour(time, timeZone));
  const hour = Math.floor(position);
  const before = week(hour);
  if (!before || position === hour) return before;
  const after = week((hour + 1) % HOURS_PER_WEEK);
  if (!after) return undefined;
  return {
    avgDelayMin:
      before.avgDelayMin +
      (after.avgDelayMin - before.avgDelayMin) * (position - hour),
    samples: Math.min(before.samples, after.samples),
  };
}

/** How far a wait is over (or under) the usual, in fives; 0 when that is not worth saying. */
export function minutesOverUsual(
  currentMin: number,
  usual: UsualHour | undefined,
): number {
  const gap = usual ? currentMin - usual.avgDelayMin : 0;
  return Math.abs(gap) < NOTABLE_GAP_MIN ? 0 : Math.round(gap / 5) * 5;
}

export function peakHours(
  day: readonly Pick<HourlyStat, "hour" | "avgDelayMin">[],
): number[] {
  const averages = day.map((stat) => stat.avgDelayMin);
  const highest = Math.max(...averages);
  const lowest = Math.min(...averages);
  if (lowest >= highest * PEAK_SHARE || highest - lowest < FLAT_WITHIN_MIN)
    return [];
  return day
    .filter((stat) => stat.avgDelayMin >= highest * PEAK_SHARE)
    .sort((a, b) => b.avgDelayMin - a.avgDelayMin)
    .slice(0, MAX_PEAK_HOURS)
    .map((stat) => stat.hour)
    .sort((a, b) => a - b);
}
