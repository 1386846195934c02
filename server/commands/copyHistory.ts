import { existsSync } from "node:fs";
import { isPostgresUrl } from "../settings.ts";
import { openStore } from "../store/connect.ts";

/** Adds one database's history to another's. Safe to repeat; returns how many readings were new. */
export async function copyHistory(
  fromUrl: string,
  toUrl: string,
): Promise<number> {
  if (!isPostgresUrl(fromUrl) && !existsSync(fromUrl))
    throw new Error(`there is no database at ${fromUrl}`);
  const source = await openStore(fromUrl);
  try {
    const target = await openStore(toUrl);
    try {
      // The state is read first, so the copy has at least every reading that led to it.
      const { state } = await source.load();
      let added = 0;
      for await (const page of source.readingsFrom(0))
        added += await target.addHistory(page);
      await target.announceHistory(state);
      return added;
    } finally {
      await target.close();
    }
  } finally {
    await source.close();
  }
}
