import {
  REFRESH_EVERY,
  outlooksShape,
  rateShape,
  seriesShape,
  snapshotShape,
  statsShape,
  weatherShape,
  type Quote,
} from "@border-wait/rules";
import { queryOptions } from "@tanstack/react-query";
import type { GenericSchema } from "valibot";
import { backendClient } from "@/src/configs/api/client";
import { API_PATHS } from "@/src/configs/api/paths";

export const REPLY_SHAPES = {
  snapshot: snapshotShape,
  series: seriesShape,
  stats: statsShape,
  outlook: outlooksShape,
  weather: weatherShape,
  rate: rateShape,
};

function query<Reply>(
  queryKey: [keyof typeof REPLY_SHAPES, ...unknown[]],
  path: string,
  shape: GenericSchema<unknown, Reply>,
  every: number,
) {
  return queryOptions({
    queryKey,
    queryFn: () => backendClient.get(path, shape),
    staleTime: every,
    meta: { every },
  });
}

// `demo` is in the key so that made-up history is never shown beside real waits.
export const QUERIES = {
  snapshot: query(
    ["snapshot"],
    API_PATHS.snapshot,
    snapshotShape,
    REFRESH_EVERY.waits,
  ),
  series: (portId: string, demo: boolean) =>
    query(
      ["series", portId, demo],
      API_PATHS.series(portId),
      seriesShape,
      REFRESH_EVERY.waits,
    ),
  outlook: (portId: string, demo: boolean) =>
    query(
      ["outlook", portId, demo],
      API_PATHS.outlook(portId),
      outlooksShape,
      REFRESH_EVERY.waits,
    ),
  stats: (portId: string, demo: boolean) =>
    query(
      ["stats", portId, demo],
      API_PATHS.stats(portId),
      statsShape,
      REFRESH_EVERY.stats,
    ),
  weather: (portId: string) =>
    query(
      ["weather", portId],
      API_PATHS.weather(portId),
      weatherShape,
      REFRESH_EVERY.weather,
    ),
  rate: (quote: Quote) =>
    query(
      ["rate", quote],
      API_PATHS.rate(quote),
      rateShape,
      REFRESH_EVERY.rate,
    ),
};
