import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, type Outlook } from "@border-wait/rules";
import {
  readBundledModel,
  readBundledUsual,
} from "../../server/bundled/bundled.ts";
import { backtest, type BacktestPlan } from "../../server/forecast/backtest.ts";
import {
  listRecordings,
  replay,
  type Recording,
} from "../../server/recordings/recordings.ts";
import { LANES_RECORDED, recordHours } from "./recordings.ts";

const model = readBundledModel();
const usual = readBundledUsual();
const skipped = (name: string, reason: string): never =>
  assert.fail(`${name}: ${reason}`);

async function predictions(
  recordings: Recording[],
  from: number,
  bundled: Partial<Pick<BacktestPlan, "model" | "usual">> = {},
): Promise<Outlook[]> {
  const made: Outlook[] = [];
  await backtest({
    polls: replay(recordings, { skipped, advanced: () => undefined }),
    fetchTimes: recordings.map(({ fetchedAt }) => fetchedAt),
    from,
    model,
    usual,
    ...bundled,
    onOutlooks: (outlooks) => made.push(...outlooks),
  });
  return made;
}

const FIT_ENDS = Date.parse(model.fittedBefore);
const PERIODS = {
  "with the bundled model": FIT_ENDS + 3 * DAY,
  "with a model fitted in the run": FIT_ENDS - 30 * DAY,
};

for (const [name, from] of Object.entries(PERIODS)) {
  test(`cutting off later data changes no earlier prediction, ${name}`, async (t) => {
    const recordings = listRecordings(
      recordHours(t, from - 2 * DAY, 72),
      Infinity,
      skipped,
    );
    const whole = await predictions(recordings, from);
    assert.equal(whole.length, 24 * LANES_RECORDED.length);
    for (const hoursKept of [1, 10]) {
      const kept = recordings.filter(
        ({ fetchedAt }) => fetchedAt < from + hoursKept * HOUR,
      );
      assert.deepEqual(
        await predictions(kept, from),
        whole.slice(0, hoursKept * LANES_RECORDED.length),
      );
    }
    for (const { lowMin, predictedMin, highMin } of whole.flatMap(
      ({ points }) => points,
    ))
      assert.ok(
        0 <= lowMin && lowMin <= predictedMin && predictedMin <= highMin,
      );
  });
}

test("bundled figures play no part in predictions made before their data ended", async (t) => {
  const from = FIT_ENDS - 30 * DAY;
  const recordings = listRecordings(
    recordHours(t, from - DAY, 30),
    Infinity,
    skipped,
  );
  assert.deepEqual(
    await predictions(recordings, from, {
      model: { ...model, expected: { base: 500, trees: [] } },
      usual: { ...usual, lanes: {} },
    }),
    await predictions(recordings, from),
  );
});

test("the bundled usual waits inform predictions made after their data ended", async (t) => {
  const from = Date.parse(usual.to) + 2 * DAY;
  const recordings = listRecordings(
    recordHours(t, from, 12),
    Infinity,
    skipped,
  );
  assert.notDeepEqual(
    await predictions(recordings, from, { usual: { ...usual, lanes: {} } }),
    await predictions(recordings, from),
  );
});
