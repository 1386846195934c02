import { REFRESH_EVERY } from "@border-wait/rules";
import { QueryClient, type Query } from "@tanstack/react-query";
import { AppState } from "react-native";
import { RequestFailure } from "@/src/configs/api/client";

export function inForeground(): boolean {
  return AppState.currentState !== "background";
}

/** A failed request waits its turn too, unless there is new hope, such as the signal returning. */
export function isDue(
  { state, meta }: Pick<Query, "state" | "meta">,
  newHope = false,
): boolean {
  // Absolute, so that a clock set back cannot freeze refreshing.
  const since = (time: number): number => Math.abs(Date.now() - time);
  return (
    since(state.dataUpdatedAt) >= Number(meta?.every) &&
    (newHope || since(state.errorUpdatedAt) >= REFRESH_EVERY.waits)
  );
}

// The library's own triggers are off: the refresher decides when to ask.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      networkMode: "always",
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      retryOnMount: false,
      refetchOnMount: (query) => isDue(query) && "always",
      retry: (failures, error) =>
        failures < 1 &&
        inForeground() &&
        error instanceof RequestFailure &&
        error.trouble === "server",
      retryDelay: 1000,
    },
  },
});
