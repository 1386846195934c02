import assert from "node:assert/strict";
import { test } from "node:test";
import {
  HOUR,
  HOURS_PER_WEEK,
  SAMPLES_FOR_CONFIDENCE,
  hourOfWeek,
} from "@border-wait/rules";
import {
  History,
  WINDOW_WEEKS,
  type BundledUsual,
} from "../../server/history/history.ts";
import { quantile } from "../../server/history/statistics.ts";

const LANE = "250401:vehicle:standard";
const NOW = Date.parse("2026-03-03T08:00:00Z") / HOUR; // a Tuesday
const onlyAtNow = (value: number): (number | null)[] =>
  Array.from({ length: HOURS_PER_WEEK }, (_, place) =>
    place === hourOfWeek(NOW) ? value : null,
  );
const BUNDLED: BundledUsual = {
  from: "2025-03-28",
  to: "2025-11-30",
  lanes: { [LANE]: { average: onlyAtNow(60), badDay: onlyAtNow(90) } },
};

function historyOf(weeks: number, delayMin: number): History {
  const history = new History(BUNDLED);
  for (let weeksAgo = weeks - 1; weeksAgo >= 0; weeksAgo--)
    history.add([
      { lane: LANE, hour: NOW - weeksAgo * HOURS_PER_WEEK, delayMin },
    ]);
  return history;
}

test("a new server gives the bundled figures, with no samples and gaps left as gaps", () => {
  assert.deepEqual(historyOf(0, 0).stats(LANE, NOW), [
    {
      portId: "250401",
      mode: "vehicle",
      lane: "standard",
      weekday: 2,
      hour: 8,
      avgDelayMin: 60,
      badDayMin: 90,
      samples: 0,
      from: BUNDLED.from,
      to: BUNDLED.to,
    },
  ]);
});

test("a server's own samples take over one by one, and only they are counted", () => {
  for (let weeks = 1; weeks <= SAMPLES_FOR_CONFIDENCE; weeks++) {
    const [stat] = historyOf(weeks, 0).stats(LANE, NOW);
    assert.equal(stat?.samples, weeks);
    assert.equal(stat.avgDelayMin, 60 - (60 * weeks) / SAMPLES_FOR_CONFIDENCE);
    assert.equal(stat.from === BUNDLED.from, weeks < SAMPLES_FOR_CONFIDENCE);
    assert.equal(stat.to, "2026-03-03");
  }
});

test("an hour has one sample, its latest", () => {
  const history = new History(null);
  history.add(
    [10, 30].map((delayMin) => ({ lane: LANE, hour: NOW, delayMin })),
  );
  assert.deepEqual(history.week(LANE, NOW)(hourOfWeek(NOW)), {
    avgDelayMin: 30,
    badDayMin: 30,
    samples: 1,
  });
});

test("samples leave the window, and the bundled figure comes back", () => {
  const history = historyOf(2 * WINDOW_WEEKS, 20);
  assert.equal(history.stats(LANE, NOW)[0]?.samples, WINDOW_WEEKS);
  const [later] = history.stats(LANE, NOW + WINDOW_WEEKS * HOURS_PER_WEEK);
  assert.deepEqual([later?.samples, later?.avgDelayMin], [0, 60]);
});

test("a quantile interpolates, and leaves its input alone", () => {
  const values = [100, 5, 20, 10];
  assert.deepEqual(
    [0, 0.5, 1].map((share) => quantile(values, share)),
    [5, 15, 100],
  );
  assert.deepEqual(values, [100, 5, 20, 10]);
  assert.equal(quantile([], 0.5), NaN);
});
