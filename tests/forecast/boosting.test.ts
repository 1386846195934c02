import assert from "node:assert/strict";
import { test } from "node:test";
import { readBundledModel } from "../../server/bundled/bundled.ts";
import { binRows } from "../../server/forecast/binning.ts";
import {
  boost,
  pinballLoss,
  squaredLoss,
  type Loss,
} from "../../server/forecast/boosting.ts";
import { seededRandom } from "../../server/forecast/random.ts";
import {
  SPLITS_PER_TREE,
  scorerOf,
  type Ensemble,
} from "../../server/forecast/trees.ts";
import { mean } from "../../server/history/statistics.ts";

const random = seededRandom(11);
const randomRows = (count: number): Float32Array[] =>
  Array.from({ length: count }, () => Float32Array.from({ length: 3 }, random));
const truth = ([a, b]: Float32Array): number => (a! > 0.5 ? 40 : 0) + 20 * b!;
const noisy = (row: Float32Array): number => truth(row) + 10 * (random() - 0.5);
const training = randomRows(4000);
const targets = training.map(noisy);
const unseen = randomRows(1000);
const fit = (loss: Loss): Ensemble =>
  boost(binRows(training), targets, { loss, trees: 50, learningRate: 0.2 });

test("boosting learns a step and a slope from noisy rows, the same way each time", () => {
  const ensemble = fit(squaredLoss);
  const score = scorerOf(ensemble);
  assert.ok(mean(unseen.map((row) => Math.abs(score(row) - truth(row)))) < 2);
  assert.deepEqual(fit(squaredLoss), ensemble);
});

test("a quantile's model lies above that share of unseen outcomes", () => {
  for (const share of [0.2, 0.5, 0.8]) {
    const score = scorerOf(fit(pinballLoss(share)));
    const below = mean(unseen.map((row) => Number(noisy(row) <= score(row))));
    assert.ok(Math.abs(below - share) < 0.08, `${below} for ${share}`);
  }
});

test("no rows give a model that predicts no change", () => {
  const ensemble = boost(binRows([]), [], {
    loss: squaredLoss,
    trees: 5,
    learningRate: 0.1,
  });
  assert.equal(scorerOf(ensemble)(unseen[0]!), 0);
});

test("the flat scorer agrees with a plain walk of the bundled trees, on their thresholds too", () => {
  const { base, trees } = readBundledModel().expected;
  const score = scorerOf({ base, trees });
  const row = new Float32Array(256);
  for (const source of trees.slice(0, 100)) {
    source.features.forEach(
      (feature, node) => (row[feature] = source.thresholds[node]!),
    );
    const walked = trees.reduce((sum, { features, thresholds, leaves }) => {
      let node = 0;
      while (node < SPLITS_PER_TREE)
        node =
          2 * node +
          (row[features[node]!]! > Math.fround(thresholds[node]!) ? 2 : 1);
      return sum + Math.fround(leaves[node - SPLITS_PER_TREE]!);
    }, base);
    assert.equal(score(row), walked);
  }
});
