import assert from "node:assert/strict";
import { test } from "node:test";
import {
  ALWAYS_OPEN,
  HOUR,
  MINUTE,
  isOpenAt,
  parseOpeningHours,
  planCrossing,
  toIso,
} from "@border-wait/rules";
import fc from "fast-check";

const now = Date.parse("2025-06-04T15:00:00Z"); // 8:00 in San Ysidro
const timeZone = "America/Los_Angeles";
const weekOf = (badDayAt) =>
  Array.from({ length: 168 }, (_, place) => ({
    weekday: Math.floor(place / 24),
    hour: place % 24,
    avgDelayMin: 0,
    samples: 4,
    badDayMin: badDayAt(place % 24),
  }));
const plan = (hoursAhead, input) =>
  planCrossing({
    deadline: now + hoursAhead * HOUR,
    now,
    timeZone,
    hours: ALWAYS_OPEN,
    liveMin: null,
    outlook: undefined,
    stats: weekOf(() => 60),
    ...input,
  });

test("plans for a bad day, not an average one", () => {
  assert.deepEqual(plan(10), {
    kind: "join",
    joinAt: now + 9 * HOUR,
    waitMin: 60,
    basis: "bad_day",
    limitedByHours: false,
  });
});

test("prefers the top of the outlook's range while it reaches", () => {
  const outlook = {
    madeAt: toIso(now),
    currentMin: 90,
    points: [{ horizonMin: 360, highMin: 90 }],
  };
  const { waitMin, basis } = plan(4, { outlook });
  assert.deepEqual([waitMin, basis], [90, "outlook"]);
});

test("gets across before the crossing shuts", () => {
  const { joinAt, limitedByHours } = plan(10, {
    hours: parseOpeningHours("6 am-2 pm"),
  });
  assert.deepEqual(
    [toIso(joinAt), limitedByHours],
    ["2025-06-04T19:55:00Z", true],
  );
});

test("says why there is no plan", () => {
  assert.equal(
    plan(1, { liveMin: 100, stats: weekOf(() => 10) }).kind,
    "too_late",
  );
  assert.equal(plan(-1).kind, "too_late");
  assert.equal(
    plan(2, { hours: parseOpeningHours("3 pm-Midnight") }).kind,
    "closed",
  );
  assert.equal(plan(2, { stats: [] }).kind, "unknown");
});

test("property: a plan is ahead, in opening hours, on time, and no earlier for a later deadline", () => {
  const hoursText = fc.constantFrom(
    "24 hrs/day",
    "6 am-10 pm",
    "10 pm-6 am",
    "Noon-Midnight",
  );
  fc.assert(
    fc.property(
      fc.nat(30),
      hoursText,
      fc.array(fc.nat(200), { minLength: 24, maxLength: 24 }),
      fc.option(fc.nat(200)),
      (ahead, text, day, liveMin) => {
        const input = {
          hours: parseOpeningHours(text),
          stats: weekOf((hour) => day[hour]),
          liveMin,
        };
        const { kind, joinAt, waitMin } = plan(ahead, input);
        if (kind !== "join") return;
        assert.ok(
          joinAt >= now && joinAt + waitMin * MINUTE <= now + ahead * HOUR,
        );
        assert.ok(isOpenAt(input.hours, joinAt, timeZone));
        assert.ok(plan(ahead + 1, input).joinAt >= joinAt);
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});
