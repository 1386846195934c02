import {
  HOUR,
  LANES_BY_MODE,
  MODES,
  PORTS,
  findPort,
  isCurrentAt,
  laneKey,
  parseOpeningHours,
  wallHour,
  type Lane,
  type Mode,
  type Port,
} from "@border-wait/rules";
import type { FetchedFeed } from "../cbp/fetchFeed.ts";
import type { FeedPort } from "../cbp/portRecord.ts";
import type {
  FeedState,
  LaneMemory,
  LaneStatus,
  Report,
  StoredReading,
} from "./feedState.ts";
import { readLane } from "./readLane.ts";
import { extendSeries } from "./series.ts";

/** Stamps have no date, so after this long the same stamp may be another day's. */
const SIGHTINGS_KEPT_FOR = 12 * HOUR;

interface KnownLane {
  port: Port;
  key: string;
  kind: `${Mode}:${Lane}`;
  /** The main id first, then its twins. */
  sources: { feedId: string; key: string }[];
}

const KNOWN_LANES: KnownLane[] = PORTS.filter((port) => port.inFeed).flatMap(
  (port) =>
    MODES.flatMap((mode) =>
      LANES_BY_MODE[mode].map((lane) => ({
        port,
        key: laneKey({ portId: port.id, mode, lane }),
        kind: `${mode}:${lane}` as const,
        sources: [port.id, ...(port.twinIds ?? [])].map((portId) => ({
          feedId: portId.toLowerCase(),
          key: laneKey({ portId, mode, lane }),
        })),
      })),
    ),
);

export interface Ingested {
  state: FeedState;
  /** Current reports that the previous poll did not have. */
  readings: StoredReading[];
}

/** A lane's report, if both it and the feed are current. */
export function currentReport(
  lane: LaneStatus | undefined,
  fetchedAt: number,
): Report | undefined {
  // A report is never newer than its feed, so its own time settles both.
  return lane?.report && isCurrentAt(lane.report.observedAt, fetchedAt)
    ? lane.report
    : undefined;
}

function foldTwins(
  [main, ...twins]: (LaneStatus | undefined)[],
  portClosed: boolean,
  fetchedAt: number,
): LaneStatus | undefined {
  if (main?.status === "closed" || currentReport(main, fetchedAt)) return main;
  const twin = twins.find((lane) => currentReport(lane, fetchedAt));
  if (!twin) return main;
  return portClosed ? { status: "closed" } : twin;
}

function isSameReport(a: Report, b: Report | undefined): boolean {
  return (
    a.observedAt === b?.observedAt &&
    a.delayMin === b.delayMin &&
    a.lanesOpen === b.lanesOpen
  );
}

function changedHours(ports: FeedPort[]): Record<string, string> {
  return Object.fromEntries(
    ports.flatMap(({ id, hours }) => {
      const port = findPort(id);
      return port?.id === id &&
        hours !== port.hours &&
        hours.length <= 40 &&
        parseOpeningHours(hours)
        ? [[id, hours]]
        : [];
    }),
  );
}

/** Applies one response to the state that the previous one left. Pure. */
export function ingest(
  before: FeedState | null,
  { feed, fetchedAt, endpoint }: FetchedFeed,
): Ingested {
  const { generatedAt } = feed;
  // Reversed, so that the first of two records with one id wins.
  const records = new Map(
    feed.ports.toReversed().map((record) => [record.id.toLowerCase(), record]),
  );
  const sightingsHold =
    before !== null &&
    generatedAt - before.sourceUpdatedAt <= SIGHTINGS_KEPT_FOR;
  const recall = (key: string): LaneMemory | undefined => {
    const memory = before?.memory[key];
    return memory && !sightingsHold ? { accepted: memory.accepted } : memory;
  };

  const state: FeedState = {
    fetchedAt,
    sourceUpdatedAt: generatedAt,
    endpoint,
    memory: {},
    lanes: {},
    series: {},
    hours: changedHours(feed.ports),
    unknownIds: [
      ...new Set(
        feed.ports.map(({ id }) => id).filter((id) => !findPort(id)?.inFeed),
      ),
    ],
  };
  const readings: StoredReading[] = [];

  for (const { port, key, kind, sources } of KNOWN_LANES) {
    const statuses = sources.map((source) => {
      const record = records.get(source.feedId);
      const { memory, status } = readLane(recall(source.key), {
        posted: record?.lanes[kind],
        portClosed: record?.closed ?? false,
        listed: port.lanes.includes(kind),
        timeZone: port.timeZone,
        generatedAt,
        fetchedAt,
      });
      if (memory) state.memory[source.key] = memory;
      return status;
    });
    const lane = foldTwins(
      statuses,
      records.get(sources[0]!.feedId)?.closed ?? false,
      fetchedAt,
    );
    if (!lane) continue;
    state.lanes[key] = lane;

    const report = currentReport(lane, fetchedAt);
    const series = extendSeries(key, before, report, fetchedAt);
    if (series) state.series[key] = series;
    if (report && !isSameReport(report, before?.lanes[key]?.report)) {
      readings.push({
        ...report,
        lane: key,
        hour: Math.floor(wallHour(report.observedAt, port.timeZone)),
        seenAt: fetchedAt,
      });
    }
  }
  return { state, readings };
}
