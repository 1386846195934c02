import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, PostgresDialect, SqliteDialect, type Dialect } from "kysely";
import { messageOf } from "../errors.ts";
import { isPostgresUrl } from "../settings.ts";
import { migrate, type Tables } from "./schema.ts";
import { Store } from "./store.ts";

export const POSTGRES_TIMEOUTS = {
  connectionTimeoutMillis: 5000,
  query_timeout: 20_000,
  keepAlive: true,
};

function sqliteDialect(path: string): Dialect {
  mkdirSync(dirname(path), { recursive: true });
  const database = new Sqlite(path);
  database.pragma("journal_mode = WAL");
  // What was served must outlive a power cut too.
  database.pragma("synchronous = FULL");
  // History is read once, at start; the default cache would hold 16 MB of it for good.
  database.pragma("cache_size = -2000");
  return new SqliteDialect({ database });
}

async function postgresDialect(connectionString: string): Promise<Dialect> {
  const { default: pg } = await import("pg");
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 3,
    ...POSTGRES_TIMEOUTS,
  });
  // A lost connection fails the next query. With no listener, idle or in use, it would end the process.
  const ignore = (): void => undefined;
  pool
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
  return new PostgresDialect({ pool });
}

export async function openStore(url: string): Promise<Store> {
  const engine = isPostgresUrl(url) ? "postgres" : "sqlite";
  let db: Kysely<Tables> | undefined;
  try {
    db = new Kysely<Tables>({
      dialect:
        engine === "postgres" ? await postgresDialect(url) : sqliteDialect(url),
    });
    await migrate(db, engine);
    return new Store(db);
  } catch (error) {
    await db?.destroy();
    throw new Error(
      `cannot open ${engine === "postgres" ? "the PostgreSQL database" : url}: ${messageOf(error)}`,
    );
  }
}
