import assert from "node:assert/strict";
import { join } from "node:path";
import { after, before, describe, it } from "node:test";
import { storeContract } from "../server/storeContract.ts";
import {
  SAN_YSIDRO,
  contentsOf,
  showing,
  spawnCommand,
  spawnServer,
  startBackend,
  startLiveStandIn,
  tempFolder,
  until,
} from "../server/support.ts";
import { NO_POSTGRES, startCluster } from "./postgresCluster.ts";

/** The stand-in restamps a wait each minute, so one wait may rightly be several reports. */
async function assertStoredOnce(databaseUrl, waits) {
  const { readings } = await contentsOf(databaseUrl);
  assert.deepEqual(
    [...new Set(readings.map(({ delayMin }) => delayMin))],
    waits,
  );
  assert.equal(
    new Set(
      readings.map(({ observedAt, delayMin }) => `${observedAt} ${delayMin}`),
    ).size,
    readings.length,
  );
}

describe("PostgreSQL", { skip: NO_POSTGRES }, () => {
  let cluster;
  before(async () => (cluster = await startCluster()));
  after(() => cluster?.remove());

  storeContract(() => cluster.newDatabase());

  it("has one of three servers poll, and another take over when it is killed", async (t) => {
    const cbp = await startLiveStandIn(t, 10);
    const env = { DATABASE_URL: cluster.newDatabase(), ...cbp.env };
    let servers = await Promise.all([1, 2, 3].map(() => spawnServer(t, env)));
    for (const delayMin of [10, 20, 30]) {
      await cbp.post(delayMin);
      await Promise.all(
        servers.map((server) => server.snapshotWhere(showing(delayMin))),
      );
      const healths = await Promise.all(
        servers.map((server) => server.json("/health")),
      );
      const leaders = servers.filter((_, index) => healths[index].polling);
      assert.equal(leaders.length, 1);
      await leaders[0].stop("SIGKILL");
      servers = servers.filter((server) => server !== leaders[0]);
    }
    await assertStoredOnce(env.DATABASE_URL, [10, 20, 30]);
  });

  it("serves on while the database is gone, says so, and resumes when it is back", async (t) => {
    const cbp = await startLiveStandIn(t, 10);
    const DATABASE_URL = cluster.newDatabase();
    const server = await spawnServer(t, { DATABASE_URL, ...cbp.env });
    await server.snapshotWhere(showing(10));
    cluster.crash();
    try {
      await cbp.post(20);
      assert.equal(
        (await server.healthWhere(({ database }) => database === "failing"))
          .status,
        "degraded",
      );
      assert.ok(showing(10)(await server.json("/snapshot")));
    } finally {
      cluster.start();
    }
    await server.snapshotWhere(showing(20));
    await until(
      "good health",
      async () => (await server.json("/health")).status === "ok",
    );
    assert.equal(await server.stop("SIGTERM"), 0);
    await assertStoredOnce(DATABASE_URL, [10, 20]);
  });

  it("takes a SQLite history with copy-history, and gives it back with backup", async (t) => {
    const folder = tempFolder(t);
    const [original, backup] = ["original", "backup"].map((name) =>
      join(folder, `${name}.sqlite`),
    );
    const { poll, pass } = await startBackend(t, {
      env: { DATABASE_URL: original },
    });
    for (const delayMin of [10, 20, 30]) {
      await poll({ lanes: { [SAN_YSIDRO]: delayMin } });
      pass(60);
    }
    const env = { DATABASE_URL: cluster.newDatabase() };
    for (const [args, says] of [
      [["copy-history", original], /Stored 3 new/],
      [["backup", backup], /Wrote/],
    ]) {
      const command = spawnCommand(t, args, env);
      assert.equal(await command.exited, 0, command.output);
      assert.match(command.output, says);
    }
    const [was, is] = [await contentsOf(original), await contentsOf(backup)];
    assert.deepEqual([is.state, is.readings], [was.state, was.readings]);
  });
});
