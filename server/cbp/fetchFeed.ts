import { MINUTE } from "@border-wait/rules";
import type { Clock } from "../clock.ts";
import { downloadText } from "../download.ts";
import { messageOf } from "../errors.ts";
import { parseFeed, type Feed } from "./feed.ts";

/** CBP regenerates its document every few minutes. */
export const FROZEN_AFTER = 20 * MINUTE;

/** A poll that failed on CBP's side rather than ours. */
export class FeedError extends Error {}

export interface FetchedFeed {
  feed: Feed;
  fetchedAt: number;
  endpoint: string;
}

export interface FeedSource {
  urls: string[];
  deadlineMs: number;
  clock: Clock;
  signal?: AbortSignal;
}

/** The first endpoint that is not frozen, or else the newest of those that answered. */
export async function fetchFeed({
  urls,
  deadlineMs,
  clock,
  signal,
}: FeedSource): Promise<FetchedFeed> {
  const failures: string[] = [];
  let newest: FetchedFeed | undefined;
  for (const url of urls) {
    signal?.throwIfAborted();
    const { origin, pathname } = new URL(url);
    const endpoint = origin + pathname;
    try {
      const body = await downloadText(url, { deadlineMs, signal });
      const fetchedAt = clock();
      const feed = parseFeed(body, fetchedAt);
      if (!newest || feed.generatedAt > newest.feed.generatedAt)
        newest = { feed, fetchedAt, endpoint };
      if (fetchedAt - feed.generatedAt <= FROZEN_AFTER) break;
    } catch (error) {
      failures.push(`${endpoint}: ${messageOf(error)}`);
    }
  }
  if (!newest) throw new FeedError(failures.join("; "));
  return newest;
}
