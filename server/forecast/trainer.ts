import type { FeedState } from "../ingest/feedState.ts";
import { binRows } from "./binning.ts";
import { boost, pinballLoss, squaredLoss } from "./boosting.ts";
import type { ForecastCase } from "./features.ts";
import {
  EASING_DROP_MIN,
  HORIZON_HOURS,
  type OutlookModel,
} from "./forecaster.ts";
import { Outcomes } from "./outcomes.ts";
import { seededRandom } from "./random.ts";

const LANES_PER_RESPONSE = 100;
/** The share of rows stripped of the server's own history, so that a new server forecasts well too. */
const COLD_SHARE = 0.06;
/** Inside 10% and 90%, because posted waits often land exactly on an end of the range. */
const RANGE_QUANTILES = { low: 0.13, high: 0.87 };

export interface TrainingEffort {
  rows: number;
  trees: number;
  learningRate: number;
}

export const FULL_EFFORT: TrainingEffort = {
  rows: 1_600_000,
  trees: 500,
  learningRate: 0.08,
};
/** Small enough to run inside a backtest. */
export const QUICK_EFFORT: TrainingEffort = {
  rows: 120_000,
  trees: 90,
  learningRate: 0.15,
};

/** Gathers examples from a replay, then fits the outlook's model. */
export class Trainer {
  private readonly rows: Float32Array[] = [];
  private readonly changes: number[] = [];
  private readonly hoursAhead: number[] = [];
  private readonly outcomes: Outcomes;
  private readonly random = seededRandom(7);
  private readonly keptShare: number;

  constructor(
    fetchTimes: number[],
    private readonly effort: TrainingEffort,
  ) {
    this.outcomes = new Outcomes(fetchTimes);
    this.keptShare =
      effort.rows /
      (fetchTimes.length * LANES_PER_RESPONSE * HORIZON_HOURS.length);
  }

  observe(state: FeedState, lanes: ForecastCase[]): void {
    this.outcomes.settleWith(state);
    for (const lane of lanes) {
      for (const hours of HORIZON_HOURS) {
        // The next hour counts double: `easing` learns from it alone.
        if (this.random() >= this.keptShare * (hours === 1 ? 2 : 1)) continue;
        const row = lane.row(hours, this.random() < COLD_SHARE);
        this.outcomes.await(lane.key, state.fetchedAt, hours, (outcomeMin) => {
          this.rows.push(row);
          this.changes.push(outcomeMin - lane.currentMin);
          this.hoursAhead.push(hours);
        });
      }
    }
  }

  fit(fittedBefore: string): OutlookModel {
    const { trees, learningRate } = this.effort;
    const all = binRows(this.rows);
    const rough = {
      trees: Math.ceil(trees / 4),
      learningRate: learningRate * 1.5,
    };
    const isNextHour = (_: unknown, index: number): boolean =>
      this.hoursAhead[index] === 1;
    const drops = this.changes
      .filter(isNextHour)
      .map((change) => Number(change <= -EASING_DROP_MIN));
    return {
      fittedBefore,
      expected: boost(all, this.changes, {
        loss: pinballLoss(0.5),
        trees,
        learningRate,
      }),
      low: boost(all, this.changes, {
        loss: pinballLoss(RANGE_QUANTILES.low),
        ...rough,
      }),
      high: boost(all, this.changes, {
        loss: pinballLoss(RANGE_QUANTILES.high),
        ...rough,
      }),
      easing: boost(binRows(this.rows.filter(isNextHour)), drops, {
        loss: squaredLoss,
        trees: rough.trees,
        learningRate,
      }),
    };
  }
}
