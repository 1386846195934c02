import { MINUTE, toIso } from "@border-wait/rules";
import * as v from "valibot";
import { FROZEN_AFTER } from "./cbp/fetchFeed.ts";
import type { FeedState } from "./ingest/feedState.ts";

const UNKNOWN_IDS_NAMED = 50;
const POLLS_MISSED_BEFORE_LATE = 3;

export const healthShape = v.object({
  status: v.picklist(["ok", "degraded"]),
  problems: v.array(v.string()),
  polling: v.boolean(),
  database: v.picklist(["ok", "failing"]),
  fetchedAt: v.nullable(v.string()),
  sourceUpdatedAt: v.nullable(v.string()),
  ageSeconds: v.nullable(v.number()),
  sourceAgeSeconds: v.nullable(v.number()),
  failedPollsInARow: v.number(),
  unknownIdCount: v.number(),
  unknownIds: v.array(v.string()),
});

export type Health = v.InferOutput<typeof healthShape>;

export interface Vitals {
  now: number;
  state: FeedState | null;
  intervalMs: number;
  polling: boolean;
  pollError: string | null;
  failedPollsInARow: number;
  databaseError: string | null;
}

export function healthOf({
  now,
  state,
  intervalMs,
  polling,
  pollError,
  failedPollsInARow,
  databaseError,
}: Vitals): Health {
  const problems = [
    databaseError && `The database is failing: ${databaseError}`,
    pollError,
    !state && "No poll has succeeded yet",
    state &&
      now - state.fetchedAt >
        Math.max(POLLS_MISSED_BEFORE_LATE * intervalMs, MINUTE / 4) &&
      "The last good poll is overdue",
    state &&
      state.fetchedAt - state.sourceUpdatedAt > FROZEN_AFTER &&
      "CBP's feed is frozen",
  ].filter((problem) => typeof problem === "string");
  const secondsSince = (time: number): number =>
    Math.max(0, Math.round((now - time) / 1000));
  return {
    status: problems.length === 0 ? "ok" : "degraded",
    problems,
    polling,
    database: databaseError ? "failing" : "ok",
    fetchedAt: state && toIso(state.fetchedAt),
    sourceUpdatedAt: state && toIso(state.sourceUpdatedAt),
    ageSeconds: state && secondsSince(state.fetchedAt),
    sourceAgeSeconds: state && secondsSince(state.sourceUpdatedAt),
    failedPollsInARow,
    unknownIdCount: state?.unknownIds.length ?? 0,
    unknownIds: state?.unknownIds.slice(0, UNKNOWN_IDS_NAMED) ?? [],
  };
}
