import { toIso } from "@border-wait/rules";
import { systemClock } from "../clock.ts";
import { WINDOW_WEEKS } from "../history/history.ts";
import type { FeedState, StoredReading } from "../ingest/feedState.ts";
import { listRecordings } from "../recordings/recordings.ts";
import { openStore } from "../store/connect.ts";
import { replayWithProgress, reportSkipped } from "./progress.ts";

const READINGS_PER_TRANSACTION = 5000;

export async function importHistory(
  folder: string,
  databaseUrl: string,
): Promise<void> {
  const recordings = listRecordings(folder, systemClock(), reportSkipped);
  const store = await openStore(databaseUrl);
  try {
    const batch: StoredReading[] = [];
    let last: FeedState | null = null;
    let responses = 0;
    let added = 0;
    for await (const { state, readings } of replayWithProgress(recordings)) {
      last = state;
      responses += 1;
      if (batch.push(...readings) >= READINGS_PER_TRANSACTION)
        added += await store.addHistory(batch.splice(0));
    }
    added += await store.addHistory(batch);
    await store.announceHistory(last);
    console.log(
      `Read ${responses} responses, up to ${toIso(last!.fetchedAt)}, and stored ${added} new readings.`,
    );
    console.log(
      `Charts and advice use the ${WINDOW_WEEKS} weeks before the latest poll.`,
    );
  } finally {
    await store.close();
  }
}
