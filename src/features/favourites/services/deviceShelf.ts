import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { Favourite, FavouriteShelf } from "./favouriteShelf";

let opened: SQLiteDatabase | undefined;

async function database(): Promise<SQLiteDatabase> {
  if (opened) return opened;
  const fresh = await openDatabaseAsync("favourites.db");
  await fresh.execAsync(`
    CREATE TABLE IF NOT EXISTS favourites (portId TEXT PRIMARY KEY, addedAt TEXT NOT NULL, "order" INTEGER NOT NULL);
    PRAGMA user_version = 1;`);
  return (opened = fresh);
}

export const deviceShelf: FavouriteShelf = {
  read: async () =>
    (await database()).getAllAsync<Favourite>(
      'SELECT * FROM favourites ORDER BY "order"',
    ),
  async write(favourites) {
    const db = await database();
    await db.withTransactionAsync(async () => {
      await db.runAsync("DELETE FROM favourites");
      for (const { portId, addedAt, order } of favourites) {
        await db.runAsync(
          "INSERT INTO favourites VALUES (?, ?, ?)",
          portId,
          addedAt,
          order,
        );
      }
    });
  },
};
