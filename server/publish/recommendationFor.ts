import { recommend, wallHour, type Recommendation } from "@border-wait/rules";
import type { ForecastCase } from "../forecast/features.ts";
import type { History } from "../history/history.ts";
import type { FeedState } from "../ingest/feedState.ts";
import { seriesPoints } from "../ingest/series.ts";

/** Gives the shared rule just what `/series` and `/stats` would give the app. */
export function recommendationFor(
  { key, port, currentMin }: ForecastCase,
  state: FeedState,
  history: History,
): Recommendation {
  const { timeZone } = port;
  const week = history.week(
    key,
    Math.floor(wallHour(state.fetchedAt, timeZone)),
  );
  return recommend({
    currentMin,
    series: seriesPoints(state, key),
    week,
    timeZone,
    now: state.fetchedAt,
  });
}
