import { fileURLToPath } from "node:url";
import { pino, type Logger } from "pino";
import { createBackend, type Backend } from "../backend.ts";
import { systemClock } from "../clock.ts";
import { messageOf } from "../errors.ts";
import type { ServerSettings } from "../settings.ts";

// Two folders up is the package's root, from this file and from the bundle in dist/server alike.
export const WEB_ROOT = fileURLToPath(
  new URL("../../dist/web", import.meta.url),
);

export function createLog({ LOG_LEVEL }: ServerSettings): Logger {
  const output = pino.destination({ sync: true, maxLength: 1_000_000 });
  // A full disk must cost log lines, not the server.
  output.on("error", () => undefined);
  return pino(
    {
      level: LOG_LEVEL,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
    },
    output,
  );
}

export async function serveUntilStopped(
  backend: Backend,
  log: Logger,
): Promise<void> {
  const stopSignal = new Promise((resolve) =>
    process.on("SIGTERM", resolve).on("SIGINT", resolve),
  );
  try {
    await backend.listen().catch((error: unknown) => {
      throw new Error(
        `cannot listen, so check PORT and HOST: ${messageOf(error)}`,
      );
    });
    backend.run();
    await stopSignal;
    log.info("Stopping");
  } finally {
    await backend.close();
  }
}

export async function serve(settings: ServerSettings): Promise<void> {
  const log = createLog(settings);
  await serveUntilStopped(
    await createBackend({
      settings,
      clock: systemClock,
      log,
      webRoot: WEB_ROOT,
    }),
    log,
  );
}
