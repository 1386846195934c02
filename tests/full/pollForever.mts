// A server that does nothing but poll, an hour of new waits each time, so that any kill lands in a poll.
import { writeSync } from "node:fs";
import { HOUR } from "@border-wait/rules";
import { pino } from "pino";
import { createBackend } from "../../server/backend.ts";
import { readSettings } from "../../server/settings.ts";
import { startStandIn } from "../../server/stand-in/standIn.ts";

let now = Date.parse("2025-04-01T00:00:00Z");
const clock = () => now;
const cbp = await startStandIn({ clock });
await cbp.set({
  lanes: { "250401:vehicle:standard": 30, "250601:vehicle:standard": 40 },
});
const backend = await createBackend({
  settings: readSettings({
    ...process.env,
    CBP_FEED_URLS: cbp.feedUrls.join(),
  }),
  clock,
  log: pino({ level: "silent" }),
});
const url = await backend.listen();
now = (await backend.store.load()).state?.fetchedAt ?? now;
for (;;) {
  now += HOUR;
  await backend.poll();
  const { fetchedAt } = await (await fetch(`${url}/snapshot`)).json();
  writeSync(1, `served ${fetchedAt}\n`);
}
