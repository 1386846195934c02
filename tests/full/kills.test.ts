import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import {
  contentsOf,
  spawnCommand,
  tempFolder,
  until,
} from "../server/support.ts";

const LANES_POSTED = 2;

async function killRepeatedly(t, delays) {
  const DATABASE_URL = join(tempFolder(t), "waits.sqlite");
  for (const delay of delays) {
    const server = spawnCommand(t, [], { DATABASE_URL }, [
      "--import",
      "tsx",
      "tests/full/pollForever.mts",
    ]);
    await until("a first poll", () => server.output.includes("served"));
    await sleep(delay);
    await server.stop("SIGKILL");

    const lastServed = [...server.output.matchAll(/served (\S+)\n/g)].at(-1)[1];
    const { state, revision, readings } = await contentsOf(DATABASE_URL);
    assert.ok(
      state.fetchedAt >= Date.parse(lastServed),
      "a served poll was lost",
    );
    assert.equal(
      readings.length,
      revision * LANES_POSTED,
      "a poll was stored in part",
    );
    assert.equal(
      new Set(readings.map(({ lane, hour }) => lane + hour)).size,
      readings.length,
      "an hour was counted twice",
    );
  }
}

test("100 kills at random moments of a poll lose nothing served and count nothing twice", async (t) => {
  const delays = fc.sample(fc.noBias(fc.nat(200)), { seed: 6, numRuns: 100 });
  await Promise.all(
    [delays.slice(0, 50), delays.slice(50)].map((half) =>
      killRepeatedly(t, half),
    ),
  );
});
