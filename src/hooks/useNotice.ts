import { create } from "zustand";

/** The latest toast. The toast library is large, so it loads only once there is one. */
export const useNotice = create<{ notice?: { text: string } }>(() => ({}));

export function showNotice(text: string): void {
  useNotice.setState({ notice: { text } });
}
