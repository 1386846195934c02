import { quantileOfSorted } from "../history/statistics.ts";
import { BINS, type BinnedRows } from "./binning.ts";
import { seededRandom } from "./random.ts";
import { SPLITS_PER_TREE, type Ensemble, type Tree } from "./trees.ts";

const ROW_SHARE = 0.4;
const FEATURE_SHARE = 0.6;
const ROWS_PER_LEAF = 60;
/** No feature is above this, so every row goes left. */
const NO_SPLIT = { feature: 0, bin: BINS, threshold: 1e9 };

export interface Loss {
  /** The direction in which a row wants its score to move. */
  pull(residual: number): number;
  /** The step that suits a group of rows best. May reorder them. */
  step(residuals: Float64Array): number;
}

export function pinballLoss(share: number): Loss {
  // Waits are posted in fives, so ties are common; near one the pull fades rather than flips.
  return {
    pull: (residual) => Math.max(share - 1, Math.min(share, residual / 2)),
    step: (residuals) => quantileOfSorted(residuals.sort(), share),
  };
}

export const squaredLoss: Loss = {
  pull: (residual) => residual,
  step: (residuals) =>
    residuals.reduce((sum, value) => sum + value, 0) / residuals.length,
};

function bestSplit(
  data: BinnedRows,
  rows: Int32Array,
  pulls: Float32Array,
  features: Int32Array,
): typeof NO_SPLIT {
  if (rows.length < 2 * ROWS_PER_LEAF) return NO_SPLIT;
  const { bins, width, edges } = data;
  const sums = new Float64Array(features.length * BINS);
  const counts = new Int32Array(features.length * BINS);
  let total = 0;
  for (let index = 0; index < rows.length; index++) {
    const start = rows[index]! * width;
    const pull = pulls[rows[index]!]!;
    total += pull;
    for (let slot = 0; slot < features.length; slot++) {
      const cell = slot * BINS + bins[start + features[slot]!]!;
      sums[cell]! += pull;
      counts[cell]! += 1;
    }
  }

  let best = NO_SPLIT;
  let bestGain = total ** 2 / rows.length + 1e-6;
  features.forEach((feature, slot) => {
    let leftSum = 0;
    let left = 0;
    edges[feature]!.forEach((threshold, bin) => {
      leftSum += sums[slot * BINS + bin]!;
      left += counts[slot * BINS + bin]!;
      const right = rows.length - left;
      if (left < ROWS_PER_LEAF || right < ROWS_PER_LEAF) return;
      const gain = leftSum ** 2 / left + (total - leftSum) ** 2 / right;
      if (gain > bestGain)
        [best, bestGain] = [{ feature, bin, threshold }, gain];
    });
  });
  return best;
}

export interface BoostingPlan {
  loss: Loss;
  trees: number;
  learningRate: number;
}

/** Gradient-boosted trees over binned rows. */
export function boost(
  data: BinnedRows,
  targets: readonly number[],
  { loss, trees, learningRate }: BoostingPlan,
): Ensemble {
  if (data.count === 0) return { base: 0, trees: [] };
  const { bins, width, count } = data;
  const random = seededRandom(1);
  const base = loss.step(Float64Array.from(targets));
  const residuals = Float64Array.from(targets, (target) => target - base);
  const allRows = Int32Array.from({ length: count }, (_, row) => row);
  const allFeatures = Int32Array.from(
    { length: width },
    (_, feature) => feature,
  );
  const pulls = new Float32Array(count);

  function growTree(): Tree {
    for (let row = 0; row < count; row++)
      pulls[row] = loss.pull(residuals[row]!);
    const features = allFeatures.filter(() => random() < FEATURE_SHARE);
    const groups = [allRows.filter(() => random() < ROW_SHARE)];
    const splits = Array.from({ length: SPLITS_PER_TREE }, (_, node) => {
      const rows = groups[node]!;
      const split = bestSplit(data, rows, pulls, features);
      groups.push(
        rows.filter((row) => bins[row * width + split.feature]! <= split.bin),
        rows.filter((row) => bins[row * width + split.feature]! > split.bin),
      );
      return split;
    });
    const leaves = groups.slice(SPLITS_PER_TREE).map((rows) => {
      const step =
        rows.length > 0
          ? loss.step(Float64Array.from(rows, (row) => residuals[row]!))
          : 0;
      return Number((step * learningRate).toPrecision(2));
    });
    for (let row = 0; row < count; row++) {
      let node = 0;
      while (node < SPLITS_PER_TREE) {
        const { feature, bin } = splits[node]!;
        node = 2 * node + (bins[row * width + feature]! > bin ? 2 : 1);
      }
      residuals[row]! -= leaves[node - SPLITS_PER_TREE]!;
    }
    return {
      features: splits.map((split) => split.feature),
      thresholds: splits.map((split) => split.threshold),
      leaves,
    };
  }

  return { base, trees: Array.from({ length: trees }, growTree) };
}
