import { toneOf } from "./congestion.ts";
import type { Port } from "./crossings.ts";
import { currentUntil, freshUntil } from "./freshness.ts";
import {
  LANES_BY_MODE,
  TRAVEL_MODES,
  laneKey,
  type Lane,
  type LaneChoice,
} from "./lanes.ts";
import type { Recommendation } from "./recommendation.ts";
import type { LaneReading, Snapshot, Tone } from "./shapes.ts";

export type Blank = "closed" | "na" | "no_data" | "unreported";

export interface Guidance extends Recommendation {
  easing: boolean;
}

interface ViewBase extends LaneChoice {
  tone: Tone;
  /** What is known is too old to show as live. */
  outdated: boolean;
}

export interface WaitView extends ViewBase {
  state: "wait";
  delayMin: number;
  lanesOpen: number | null;
  observedAt: string;
  /** Current, from a snapshot fresh enough to act on. */
  advisable: boolean;
  guidance?: Guidance;
}

export type LaneView = WaitView | (ViewBase & { state: Blank });

interface SnapshotIndex {
  readings: Map<string, LaneReading>;
  portIds: Set<string>;
}

const indexes = new WeakMap<Snapshot, SnapshotIndex>();

function indexOf(snapshot: Snapshot): SnapshotIndex {
  let index = indexes.get(snapshot);
  if (!index) {
    index = {
      readings: new Map(
        snapshot.readings.map((reading) => [laneKey(reading), reading]),
      ),
      portIds: new Set(snapshot.readings.map((reading) => reading.portId)),
    };
    indexes.set(snapshot, index);
  }
  return index;
}

function guidanceOf(reading: LaneReading): Guidance | undefined {
  const {
    projectedMin,
    trend,
    advice,
    confidence,
    changeMin = 0,
    overUsualMin = 0,
    easing = false,
  } = reading;
  if (projectedMin === undefined || !trend || !advice || !confidence)
    return undefined;
  return {
    projectedMin,
    trend,
    advice,
    confidence,
    changeMin,
    overUsualMin,
    easing,
  };
}

function blankWithoutReading(
  port: Port,
  { mode, lane }: LaneChoice,
  portReported: boolean,
): Blank {
  if (portReported) return "na";
  if (!port.inFeed) return "unreported";
  return port.lanes.includes(`${mode}:${lane}`) ? "no_data" : "na";
}

/** What a screen or a widget may say about one lane at this moment. */
export function viewLane(
  snapshot: Snapshot | undefined,
  port: Port,
  choice: LaneChoice,
  now: number,
): LaneView {
  const { mode, lane } = choice;
  const index = snapshot && indexOf(snapshot);
  const reading = index?.readings.get(laneKey({ portId: port.id, mode, lane }));
  const blank = (state: Blank, outdated = false): LaneView => ({
    mode,
    lane,
    state,
    tone: "grey",
    outdated,
  });

  if (!snapshot || !reading)
    return blank(
      blankWithoutReading(port, choice, index?.portIds.has(port.id) ?? false),
    );
  if (reading.status === "na") return blank("na");
  if (reading.status === "closed")
    return blank("closed", now > currentUntil(snapshot));
  if (reading.delayMin === null)
    return blank("no_data", now > currentUntil(snapshot));

  const outdated = now > currentUntil(snapshot, reading);
  const advisable = !outdated && now <= freshUntil(snapshot);
  return {
    mode,
    lane,
    state: "wait",
    tone: outdated ? "grey" : toneOf(reading.delayMin),
    outdated,
    delayMin: reading.delayMin,
    lanesOpen: reading.lanesOpen,
    observedAt: reading.observedAt,
    advisable,
    guidance: advisable ? guidanceOf(reading) : undefined,
  };
}

export function isLive(view: LaneView): view is WaitView & { outdated: false } {
  return view.state === "wait" && !view.outdated;
}

/** Every car and foot lane of a crossing; trucks never count. */
export function viewLanes(
  snapshot: Snapshot | undefined,
  port: Port,
  now: number,
): LaneView[] {
  return TRAVEL_MODES.flatMap((mode) =>
    LANES_BY_MODE[mode].map((lane) =>
      viewLane(snapshot, port, { mode, lane }, now),
    ),
  );
}

/** The wait behind a map pin: the worse of the live car and foot lanes of one type. */
export function worstLiveWait(
  snapshot: Snapshot | undefined,
  port: Port,
  lane: Lane,
  now: number,
): number | null {
  const waits = TRAVEL_MODES.map((mode) =>
    viewLane(snapshot, port, { mode, lane }, now),
  )
    .filter(isLive)
    .map((view) => view.delayMin);
  return waits.length > 0 ? Math.max(...waits) : null;
}
