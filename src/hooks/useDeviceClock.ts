import { create } from "zustand";

/** The device's time, moved on by the refresher while the app is in the foreground. */
export const useDeviceClock = create<{ now: number }>(() => ({
  now: Date.now(),
}));
