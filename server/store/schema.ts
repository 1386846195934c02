import { Migrator, sql, type Kysely, type Migration } from "kysely";
import type { StoredReading } from "../ingest/feedState.ts";

export interface Tables {
  readings: StoredReading;
  /** One row. */
  feed: {
    id: number;
    revision: number;
    historyRevision: number;
    state: string | null;
  };
}

// Each step can run twice: SQLite's are not in a transaction, and a server may be killed between them.
const migrationsFor = (
  engine: "sqlite" | "postgres",
): Record<string, Migration> => ({
  "0001-readings-and-feed": {
    async up(db) {
      const readings = db.schema
        .createTable("readings")
        .ifNotExists()
        .addColumn("hour", "integer", (column) => column.notNull())
        .addColumn("lane", "text", (column) => column.notNull())
        .addColumn("seenAt", "bigint", (column) => column.notNull())
        .addColumn("observedAt", "bigint", (column) => column.notNull())
        .addColumn("delayMin", "integer", (column) => column.notNull())
        .addColumn("lanesOpen", "integer")
        // Hour first: every read and every clean-up is a range of hours.
        .addPrimaryKeyConstraint("readings_key", ["hour", "lane", "seenAt"]);
      await (
        engine === "sqlite" ? readings.modifyEnd(sql`without rowid`) : readings
      ).execute();
      await db.schema
        .createTable("feed")
        .ifNotExists()
        .addColumn("id", "integer", (column) => column.primaryKey())
        .addColumn("revision", "integer", (column) => column.notNull())
        .addColumn("historyRevision", "integer", (column) => column.notNull())
        .addColumn("state", "text")
        .execute();
      await db
        .insertInto("feed")
        .values({ id: 1, revision: 0, historyRevision: 0 })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
  },
});

export async function migrate(
  db: Kysely<Tables>,
  engine: "sqlite" | "postgres",
): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrationsFor(engine) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
