import { isCurrentAt } from "@border-wait/rules";
import type { FeedLane, Posted } from "../cbp/portRecord.ts";
import { observedAtOf } from "../cbp/stamp.ts";
import type { LaneMemory, LaneStatus, Report } from "./feedState.ts";

/** Holiday lines really reach this; typos such as 2555 leap past it. */
const PLAUSIBLE_UP_TO_MIN = 360;

export interface LaneContext {
  /** Undefined when the lane, or its whole port, is missing from the response. */
  posted: FeedLane | undefined;
  portClosed: boolean;
  /** The crossing list has this lane. */
  listed: boolean;
  timeZone: string;
  generatedAt: number;
  fetchedAt: number;
}

export interface LaneOutcome {
  memory?: LaneMemory;
  status?: LaneStatus;
}

function isTypo(delayMin: number, lastAccepted: Report | undefined): boolean {
  return (
    delayMin > PLAUSIBLE_UP_TO_MIN &&
    (lastAccepted?.delayMin ?? 0) < delayMin / 2
  );
}

function sight(
  posted: Posted,
  before: LaneMemory | undefined,
  context: LaneContext,
): NonNullable<LaneMemory["showing"]> {
  const { stamp, delayMin } = posted;
  const identity = `${stamp?.minute ?? ""}${stamp?.saysDaylight ? "D" : ""}=${delayMin}`;
  const seen = before?.showing;
  if (seen?.identity === identity && seen.observedAt <= context.generatedAt)
    return seen;
  return {
    identity,
    observedAt: observedAtOf(stamp, context.timeZone, context.generatedAt),
  };
}

/** What one lane of one feed id shows now, and what to remember of it. */
export function readLane(
  before: LaneMemory | undefined,
  context: LaneContext,
): LaneOutcome {
  const { posted, portClosed, listed, generatedAt, fetchedAt } = context;
  const last = before?.accepted;
  const held =
    last &&
    last.observedAt <= generatedAt &&
    isCurrentAt(last.observedAt, fetchedAt)
      ? last
      : undefined;

  if (posted?.state === "posted") {
    const showing = sight(posted, before, context);
    if (portClosed)
      return { memory: { showing }, status: { status: "closed" } };
    if (isTypo(posted.delayMin, last))
      return {
        memory: { showing, accepted: last },
        status: { status: "open", report: held },
      };
    const accepted = {
      delayMin: posted.delayMin,
      lanesOpen: posted.lanesOpen,
      observedAt: showing.observedAt,
    };
    return {
      memory: { showing, accepted },
      status: { status: "open", report: accepted },
    };
  }

  if (posted?.state === "na" || (!before && !listed))
    return { memory: before && {} };
  if (portClosed || posted?.state === "closed")
    return { memory: before && {}, status: { status: "closed" } };
  // Blank, as every lane is after midnight: the last report stands while it is current.
  return {
    memory: before && { showing: held && before.showing, accepted: last },
    status: { status: "open", report: held },
  };
}
