import type { LaneReading } from "@border-wait/rules";

/** A wait that was accepted from CBP. Times are milliseconds since 1970. */
export interface Report {
  delayMin: number;
  lanesOpen: number | null;
  observedAt: number;
}

/** A lane has a memory once it has been seen to carry a number. */
export interface LaneMemory {
  /** The number on show at the last poll, so that it keeps the time at which it was first seen. */
  showing?: { identity: string; observedAt: number };
  accepted?: Report;
}

export interface LaneStatus {
  status: Exclude<LaneReading["status"], "na">;
  report?: Report;
}

/** Everything that one poll leaves for the next. It is stored as JSON: changes need a migration. */
export interface FeedState {
  fetchedAt: number;
  sourceUpdatedAt: number;
  endpoint: string;
  /** By lane key with the feed's own id, twins apart. */
  memory: Record<string, LaneMemory>;
  /** By lane key, twins folded in. N/A lanes are absent. */
  lanes: Record<string, LaneStatus>;
  /** By lane key: a value for each 5-minute mark, ending at the last one before `fetchedAt`. */
  series: Record<string, (number | null)[]>;
  hours: Record<string, string>;
  unknownIds: string[];
}

/** One row of history: a report, filed under the port's wall-clock hour in which it was observed. */
export interface StoredReading extends Report {
  lane: string;
  hour: number;
  seenAt: number;
}
