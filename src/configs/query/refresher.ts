import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";
import { AppState } from "react-native";
import { create } from "zustand";
import { useDeviceClock } from "@/src/hooks/useDeviceClock";
import { inForeground, isDue, queryClient } from "./queryClient";

const TICK_MS = 20_000;

export const useSignal = create<{ connected: boolean }>(() => ({
  connected: true,
}));

function tick(newHope: boolean): void {
  useDeviceClock.setState({ now: Date.now() });
  void queryClient.refetchQueries(
    { type: "active", predicate: (query) => isDue(query, newHope) },
    { cancelRefetch: false },
  );
}

/** The one owner of the app's clock and of automatic requests. Nothing runs in the background. */
export function startRefresher(): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;

  function followAppState(): void {
    clearInterval(timer);
    if (!inForeground()) return;
    timer = setInterval(() => tick(false), TICK_MS);
    tick(true);
  }

  function followSignal({ isConnected }: NetworkState): void {
    const connected = isConnected !== false;
    const returned = connected && !useSignal.getState().connected;
    useSignal.setState({ connected });
    if (returned && inForeground()) tick(true);
  }

  const subscriptions = [
    AppState.addEventListener("change", followAppState),
    addNetworkStateListener(followSignal),
  ];
  getNetworkStateAsync().then(followSignal, () => undefined);
  followAppState();
  return () => {
    clearInterval(timer);
    subscriptions.forEach((subscription) => subscription?.remove());
  };
}
