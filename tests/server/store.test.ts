import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { describe, it } from "node:test";
import Sqlite from "better-sqlite3";
import { backUp } from "../../server/commands/backup.ts";
import { copyHistory } from "../../server/commands/copyHistory.ts";
import { storeContract } from "./storeContract.ts";
import {
  SAN_YSIDRO,
  contentsOf,
  readingOf,
  startBackend,
  tempFolder,
} from "./support.ts";

describe("SQLite", () => {
  const newDatabase = (t) => join(tempFolder(t), "waits.sqlite");
  storeContract(newDatabase);

  it("opens a version 1 database, serves it and polls on", async (t) => {
    const DATABASE_URL = newDatabase(t);
    new Sqlite(DATABASE_URL)
      .exec(
        readFileSync(
          new URL("fixtures/version-1.sql", import.meta.url),
          "utf8",
        ),
      )
      .close();
    const { json, poll, pass } = await startBackend(t, {
      env: { DATABASE_URL },
    });
    assert.equal(
      readingOf(await json("/snapshot")).observedAt,
      "2025-06-04T15:00:00Z",
    );
    assert.equal(
      (await json("/stats/250401")).find(({ samples }) => samples === 1).hour,
      8,
    );
    pass(5);
    await poll({ lanes: { [SAN_YSIDRO]: 55 } });
    assert.deepEqual(
      (await json("/series/250401"))[0].points.map(({ delayMin }) => delayMin),
      [50, 55],
    );
  });

  it("is backed up while open, never over a file, and restored by copy-history", async (t) => {
    const DATABASE_URL = newDatabase(t);
    const { poll } = await startBackend(t, { env: { DATABASE_URL } });
    await poll({ lanes: { [SAN_YSIDRO]: 55 } });
    const folder = tempFolder(t);
    const backup = join(folder, "backup.sqlite");
    await backUp(DATABASE_URL, backup);
    await assert.rejects(backUp(DATABASE_URL, backup), /already exists/);
    assert.deepEqual(readdirSync(folder), ["backup.sqlite"]);
    assert.deepEqual(await contentsOf(backup), await contentsOf(DATABASE_URL));
    const restored = newDatabase(t);
    assert.deepEqual(
      [
        await copyHistory(backup, restored),
        await copyHistory(backup, restored),
      ],
      [1, 0],
    );
    await assert.rejects(
      copyHistory(join(folder, "missing"), restored),
      /no database at/,
    );
  });
});
