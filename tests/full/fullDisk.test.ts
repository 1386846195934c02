import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { backUp } from "../../server/commands/backup.ts";
import {
  SAN_YSIDRO,
  allReadings,
  readingOf,
  startBackend,
} from "../server/support.ts";

test("a full disk keeps the last snapshot, shows in /health, and heals", async (t) => {
  const disk = mkdtempSync(join(tmpdir(), "border-wait-disk-"));
  t.after(() => {
    spawnSync("umount", ["--lazy", disk]);
    rmSync(disk, { recursive: true });
  });
  if (
    spawnSync("mount", ["-t", "tmpfs", "-o", "size=2m", "tmpfs", disk])
      .status !== 0
  )
    return t.skip("mounting a small disk needs Linux and root");

  const DATABASE_URL = join(disk, "waits.sqlite");
  const { poll, pass, json, backend } = await startBackend(t, {
    env: { DATABASE_URL },
  });
  async function servedAfterPosting(delayMin) {
    pass(5);
    await poll({ lanes: { [SAN_YSIDRO]: delayMin } });
    return [
      readingOf(await json("/snapshot")).delayMin,
      (await json("/health")).database,
    ];
  }
  assert.deepEqual(await servedAfterPosting(10), [10, "ok"]);

  const filler = join(disk, "filler");
  assert.throws(() => writeFileSync(filler, Buffer.alloc(3e6)), /ENOSPC/);
  assert.deepEqual(await servedAfterPosting(20), [10, "failing"]);
  assert.match((await json("/health")).problems[0], /disk is full/);
  await assert.rejects(backUp(DATABASE_URL, join(disk, "backup.sqlite")));
  assert.ok(!readdirSync(disk).some((name) => name.startsWith("backup")));

  rmSync(filler);
  assert.deepEqual(await servedAfterPosting(30), [30, "ok"]);
  assert.deepEqual(
    (await allReadings(backend.store)).map(({ delayMin }) => delayMin),
    [10, 30],
  );
});
