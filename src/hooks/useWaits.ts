import { correctedNow, type Snapshot } from "@border-wait/rules";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { RequestFailure, type Trouble } from "@/src/configs/api/client";
import { QUERIES } from "@/src/configs/query/queries";
import { isDue, queryClient } from "@/src/configs/query/queryClient";
import { useSignal } from "@/src/configs/query/refresher";
import { useDeviceClock } from "./useDeviceClock";

export interface Waits {
  snapshot: Snapshot | undefined;
  now: number;
  trouble: Trouble | null;
  /** True only during a refresh that the user asked for. */
  refreshing: boolean;
  refresh(): void;
}

export function useWaits(): Waits {
  const { data: snapshot, dataUpdatedAt, error } = useQuery(QUERIES.snapshot);
  const deviceNow = useDeviceClock((clock) => clock.now);
  const connected = useSignal((signal) => signal.connected);
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void queryClient.refetchQueries(
      {
        type: "active",
        predicate: (query) =>
          ["series", "outlook"].includes(query.queryKey[0] as string) ||
          isDue(query, true),
      },
      { cancelRefetch: false },
    );
    void queryClient
      .refetchQueries(
        { queryKey: QUERIES.snapshot.queryKey },
        { cancelRefetch: false },
      )
      .finally(() => setRefreshing(false));
  }

  const failure =
    error && (error instanceof RequestFailure ? error.trouble : "server");
  return {
    snapshot,
    now: snapshot
      ? correctedNow(deviceNow, snapshot.fetchedAt, dataUpdatedAt)
      : deviceNow,
    trouble: connected ? failure : "offline",
    refreshing,
    refresh,
  };
}
