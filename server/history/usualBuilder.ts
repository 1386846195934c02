import { HOUR, HOURS_PER_WEEK, hourOfWeek, toIso } from "@border-wait/rules";
import type { StoredReading } from "../ingest/feedState.ts";
import { BAD_DAY_QUANTILE, type BundledUsual } from "./history.ts";
import { mean, quantile } from "./statistics.ts";

/** Fewer reports than this, over months, come from an hour at which the lane is normally shut. */
const SAMPLES_NEEDED = 5;

/** Computes the bundled usual waits from a whole archive. */
export class UsualBuilder {
  private readonly lanes = new Map<string, Map<number, number>>();
  private firstHour = Infinity;
  private lastSeenAt = 0;

  add(readings: readonly StoredReading[]): void {
    for (const { lane, hour, delayMin, seenAt } of readings) {
      this.lanes.set(
        lane,
        (this.lanes.get(lane) ?? new Map<number, number>()).set(hour, delayMin),
      );
      this.firstHour = Math.min(this.firstHour, hour);
      this.lastSeenAt = seenAt;
    }
  }

  build(): BundledUsual {
    const lanes: BundledUsual["lanes"] = {};
    for (const lane of [...this.lanes.keys()].sort()) {
      const week = Array.from({ length: HOURS_PER_WEEK }, (): number[] => []);
      for (const [hour, delayMin] of this.lanes.get(lane)!)
        week[hourOfWeek(hour)]!.push(delayMin);
      const summarise = (
        measure: (samples: number[]) => number,
      ): (number | null)[] =>
        week.map((samples) =>
          samples.length < SAMPLES_NEEDED ? null : Math.round(measure(samples)),
        );
      const average = summarise(mean);
      if (average.some((value) => value !== null)) {
        lanes[lane] = {
          average,
          badDay: summarise((samples) => quantile(samples, BAD_DAY_QUANTILE)),
        };
      }
    }
    return {
      from: toIso(this.firstHour * HOUR).slice(0, 10),
      to: toIso(this.lastSeenAt).slice(0, 10),
      lanes,
    };
  }
}
