import assert from "node:assert/strict";
import { test } from "node:test";
import {
  MINUTE,
  adviceFor,
  fitTrend,
  recommend,
  toIso,
  toneOf,
} from "@border-wait/rules";
import fc from "fast-check";

const now = Date.parse("2025-06-04T15:00:00Z"); // Wednesday 8:00 in San Ysidro
const timeZone = "America/Los_Angeles";
const seriesOf = (values, stepMin = 5) =>
  values.map((delayMin, index) => ({
    t: toIso(now - (values.length - 1 - index) * stepMin * MINUTE),
    delayMin,
  }));
const waits = fc.array(fc.nat(360), { minLength: 3, maxLength: 13 });

test("colour changes at 20 and above 45", () => {
  assert.deepEqual([null, 0, 19, 20, 45, 46].map(toneOf), [
    "grey",
    "green",
    "green",
    "yellow",
    "yellow",
    "red",
  ]);
});

test("a trend needs 3 points in the last hour and more than 5 min/h", () => {
  const trendOf = (values) => fitTrend(seriesOf(values, 30), now).trend;
  assert.deepEqual(
    [
      [10, 12, 15],
      [10, 13, 16],
      [15, 12, 10],
      [16, 13, 10],
      [10, 90],
      [200, 10, 10, 10],
    ].map(trendOf),
    ["steady", "rising", "steady", "falling", "steady", "steady"],
  );
});

test("waiting must save both 10 minutes and 15%", () => {
  assert.deepEqual(
    [
      adviceFor(40, 30),
      adviceFor(40, 31),
      adviceFor(100, 85),
      adviceFor(100, 86),
    ],
    ["wait_30", "cross_now", "wait_30", "cross_now"],
  );
});

test("the projection weighs the usual change by 0.6 and the slope by 0.4", () => {
  const adviseWith = (samples) =>
    recommend({
      currentMin: 60,
      series: seriesOf([80, 70, 60], 30),
      week: (hour) => ({ avgDelayMin: hour === 3 * 24 + 8 ? 70 : 30, samples }),
      timeZone,
      now,
    });
  const { projectedMin, advice, confidence, changeMin } = adviseWith(4);
  assert.deepEqual(
    [projectedMin, advice, confidence, changeMin],
    [60 - 12 - 4, "wait_30", "normal", -20],
  );
  assert.equal(adviseWith(3).confidence, "low");
});

test("property: a slope ignores order and level, and flips with time", () => {
  fc.assert(
    fc.property(waits, fc.nat(100), (values, lift) => {
      const { slope } = fitTrend(seriesOf(values), now);
      assert.equal(
        fitTrend(seriesOf(values.map((value) => value + lift)).reverse(), now)
          .slope,
        slope,
      );
      assert.equal(
        fitTrend(seriesOf(values.toReversed()), now).slope + slope,
        0,
      );
    }),
    { seed: 3 },
  );
});

test("property: a projection is never negative, and waiting always saves 10 minutes", () => {
  fc.assert(
    fc.property(
      waits,
      fc.array(fc.option(fc.nat(300)), { minLength: 2, maxLength: 2 }),
      (values, usual) => {
        const currentMin = values.at(-1);
        const week = (hour) =>
          usual[hour % 2] === null
            ? undefined
            : { avgDelayMin: usual[hour % 2], samples: 4 };
        const { projectedMin, advice } = recommend({
          currentMin,
          series: seriesOf(values),
          week,
          timeZone,
          now,
        });
        assert.ok(Number.isInteger(projectedMin) && projectedMin >= 0);
        assert.ok(advice === "cross_now" || projectedMin <= currentMin - 10);
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});
