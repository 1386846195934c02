import { isOpenAt, type OpeningHours } from "./openingHours.ts";
import type { HourlyStat, Outlook } from "./shapes.ts";
import { HOUR, MINUTE } from "./time.ts";
import { usualHourAt, usualWeekOf } from "./usual.ts";

const STEP = 5 * MINUTE;

export type PlanBasis = "outlook" | "bad_day" | "average";

interface CautiousWait {
  waitMin: number;
  basis: PlanBasis;
}

export type Plan =
  | ({ kind: "join"; joinAt: number; limitedByHours: boolean } & CautiousWait)
  | { kind: "too_late" | "closed" | "unknown" };

export interface PlanInput {
  deadline: number;
  now: number;
  timeZone: string;
  hours: OpeningHours | null;
  liveMin: number | null;
  outlook: Outlook | undefined;
  stats: readonly HourlyStat[];
}

function fromOutlook(
  { outlook, liveMin, now }: PlanInput,
  time: number,
): CautiousWait | undefined {
  if (!outlook) return undefined;
  const madeAt = Date.parse(outlook.madeAt);
  let before =
    liveMin === null
      ? { time: madeAt, waitMin: outlook.currentMin }
      : { time: now, waitMin: liveMin };
  for (const point of outlook.points) {
    const after = {
      time: madeAt + point.horizonMin * MINUTE,
      waitMin: point.highMin,
    };
    if (after.time <= before.time) continue;
    if (time <= after.time) {
      const share =
        Math.max(0, time - before.time) / (after.time - before.time);
      return {
        waitMin: before.waitMin + (after.waitMin - before.waitMin) * share,
        basis: "outlook",
      };
    }
    before = after;
  }
  return undefined;
}

/** The latest time to join the line and still be across by the deadline, on a bad day. */
export function planCrossing(input: PlanInput): Plan {
  const { deadline, now, timeZone, hours, liveMin, stats } = input;
  const week = usualWeekOf(stats);

  function cautiousWait(time: number): CautiousWait | undefined {
    const usual = usualHourAt(week, time, timeZone);
    const floor = liveMin !== null && time - now < HOUR ? liveMin : null;
    // A lane with history, but none for this hour, is one that is shut then.
    if (!usual && stats.length > 0 && floor === null) return undefined;
    const wait: CautiousWait | undefined =
      fromOutlook(input, time) ??
      (usual && {
        waitMin: usual.badDayMin ?? usual.avgDelayMin,
        basis: usual.badDayMin === undefined ? "average" : "bad_day",
      });
    return (
      wait && {
        ...wait,
        waitMin: Math.ceil(Math.max(wait.waitMin, floor ?? 0)),
      }
    );
  }

  let limitedByHours = false;
  let anyOpen = false;
  let anyKnown = false;
  for (
    let slot = Math.floor(deadline / STEP) * STEP;
    slot > now - STEP;
    slot -= STEP
  ) {
    const joinAt = Math.max(slot, now);
    if (!isOpenAt(hours, joinAt, timeZone)) {
      limitedByHours = true;
      continue;
    }
    anyOpen = true;
    const wait = cautiousWait(joinAt);
    if (!wait) continue;
    anyKnown = true;
    const acrossAt = joinAt + wait.waitMin * MINUTE;
    if (acrossAt <= deadline && isOpenAt(hours, acrossAt, timeZone)) {
      return { kind: "join", joinAt, limitedByHours, ...wait };
    }
  }
  if (anyKnown || deadline <= now) return { kind: "too_late" };
  return { kind: anyOpen ? "unknown" : "closed" };
}
