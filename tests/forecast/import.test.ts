import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test, type TestContext } from "node:test";
import { HOUR } from "@border-wait/rules";
import { importHistory } from "../../server/commands/importHistory.ts";
import type { StoredReading } from "../../server/ingest/feedState.ts";
import { openStore } from "../../server/store/connect.ts";
import { LANES_RECORDED, fileNameAt, recordHours } from "./recordings.ts";

const START = Date.parse("2025-06-02T00:04:00Z");
const HOURS = 6;

/** Runs the command, and returns what it printed and what the database then holds. */
async function runImport(t: TestContext, folder: string, database: string) {
  const log = t.mock.method(console, "log", () => undefined);
  const stderr = t.mock.method(process.stderr, "write", () => true);
  await importHistory(folder, database).finally(() => t.mock.restoreAll());
  const store = await openStore(database);
  const readings: StoredReading[] = [];
  for await (const page of store.readingsFrom(0)) readings.push(...page);
  await store.close();
  const printed = [...log.mock.calls, ...stderr.mock.calls]
    .map((call) => String(call.arguments[0]))
    .join("\n");
  return { printed, readings };
}

const newDatabase = (t: TestContext): string =>
  join(recordHours(t, START, 0), "history.sqlite");

test("importing twice stores nothing twice", async (t) => {
  const folder = recordHours(t, START, HOURS);
  const database = newDatabase(t);
  const first = await runImport(t, folder, database);
  assert.equal(first.readings.length, HOURS * LANES_RECORDED.length);
  const second = await runImport(t, folder, database);
  assert.match(second.printed, /stored 0 new readings/);
  assert.deepEqual(second.readings, first.readings);
});

test("bad files are named and skipped, and the rest are stored", async (t) => {
  const folder = recordHours(t, START, HOURS);
  const bad = {
    [fileNameAt(START + HOUR / 2)]: "<border_wait_time><port>",
    [fileNameAt(START + 1.5 * HOUR)]: "",
    "9999-01-01T000000Z.xml": "",
    "notes.txt": "not a response",
  };
  for (const [name, body] of Object.entries(bad))
    writeFileSync(join(folder, name), body);
  const { printed, readings } = await runImport(t, folder, newDatabase(t));
  for (const name of Object.keys(bad))
    assert.ok(printed.includes(`Skipped "${name}"`), name);
  assert.equal(readings.length, HOURS * LANES_RECORDED.length);
});

test("a folder with nothing to read is an error", async (t) => {
  const folder = recordHours(t, START, 0);
  await assert.rejects(
    runImport(t, join(folder, "missing"), newDatabase(t)),
    /is not a folder/,
  );
  await assert.rejects(
    runImport(t, folder, newDatabase(t)),
    /holds no response/,
  );
  writeFileSync(join(folder, fileNameAt(START)), "<html></html>");
  await assert.rejects(
    runImport(t, folder, newDatabase(t)),
    /none of the files/,
  );
});
