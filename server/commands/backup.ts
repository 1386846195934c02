import { existsSync, renameSync, rmSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { isPostgresUrl } from "../settings.ts";
import { copyHistory } from "./copyHistory.ts";

async function backUpSqlite(path: string, file: string): Promise<void> {
  if (!existsSync(path)) throw new Error(`there is no database at ${path}`);
  const database = new Sqlite(path, { readonly: true });
  try {
    // One statement reads one consistent state, however busy the server is.
    database.prepare("vacuum into ?").run(file);
  } finally {
    database.close();
  }
}

/** Writes a SQLite file from either kind of database. It gets its name only once it is whole. */
export async function backUp(databaseUrl: string, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists`);
  const partial = `${file}.${process.pid}.partial`;
  try {
    await (isPostgresUrl(databaseUrl)
      ? copyHistory(databaseUrl, partial)
      : backUpSqlite(databaseUrl, partial));
    renameSync(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
}
