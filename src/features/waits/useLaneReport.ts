import {
  isLive,
  recommend,
  rowsOfLane,
  shorterNearby,
  usualHourAt,
  usualWeekOf,
  viewLane,
  viewLanes,
  type Alternative,
  type Guidance,
  type HourlyStat,
  type LaneChoice,
  type LaneView,
  type Port,
  type Snapshot,
} from "@border-wait/rules";
import { useQuery } from "@tanstack/react-query";
import { QUERIES } from "@/src/configs/query/queries";
import { useWaits } from "@/src/hooks/useWaits";

/** All that Home and Detail say about one lane. */
export interface LaneReport {
  port: Port;
  snapshot: Snapshot | undefined;
  now: number;
  view: LaneView;
  stats: HourlyStat[];
  guidance?: Guidance;
  nearby?: Alternative;
  /** These two stand in when the lane has no live wait. */
  usualMin?: number;
  otherLanes: LaneView[];
}

export function useLaneReport(port: Port, choice: LaneChoice): LaneReport {
  const { snapshot, now } = useWaits();
  const view = viewLane(snapshot, port, choice, now);
  const id = { portId: port.id, ...choice };
  const demo = snapshot?.demo ?? false;
  // A server that sends no advice still sends what the same rule needs.
  const unadvised = view.state === "wait" && view.advisable && !view.guidance;
  const series = useQuery({
    ...QUERIES.series(port.id, demo),
    enabled: unadvised,
  });
  const allStats = useQuery({
    ...QUERIES.stats(port.id, demo),
    enabled: port.inFeed && snapshot !== undefined,
  });
  const stats = rowsOfLane(allStats.data, id);
  const week = usualWeekOf(stats);
  const { timeZone } = port;

  let guidance = view.state === "wait" ? view.guidance : undefined;
  if (unadvised && series.isFetched && allStats.status !== "pending") {
    const points = rowsOfLane(series.data, id)[0]?.points ?? [];
    guidance = {
      ...recommend({
        currentMin: view.delayMin,
        series: points,
        week,
        timeZone,
        now,
      }),
      easing: false,
    };
  }

  const live = isLive(view);
  const mayBeOpen = view.state === "no_data" || view.outdated;
  return {
    port,
    snapshot,
    now,
    view,
    stats,
    guidance,
    nearby: shorterNearby(snapshot, port, view, now),
    usualMin: mayBeOpen
      ? usualHourAt(week, now, timeZone)?.avgDelayMin
      : undefined,
    otherLanes: live ? [] : viewLanes(snapshot, port, now).filter(isLive),
  };
}
