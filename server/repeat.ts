import { setTimeout as sleep } from "node:timers/promises";

/** Runs `task` until `signal` aborts, pausing after each run for the milliseconds that it returns. */
export async function repeat(
  task: () => Promise<number>,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await sleep(await task(), undefined, { signal }).catch(() => undefined);
  }
}
