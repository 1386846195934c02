import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { TestContext } from "node:test";
import { HOUR, toIso } from "@border-wait/rules";
import { seededRandom } from "../../server/forecast/random.ts";
import { portRecords, xmlDocument } from "../../server/stand-in/cbpDocument.ts";

const PORT_IDS = ["250401", "250601"];
export const LANES_RECORDED = PORT_IDS.map((id) => `${id}:vehicle:standard`);

export const fileNameAt = (time: number): string =>
  `${toIso(time).replaceAll(":", "")}.xml`;

/** A folder that lasts as long as the test, with an hourly response of waits that follow the day. */
export function recordHours(
  test: TestContext,
  start: number,
  hours: number,
): string {
  const folder = mkdtempSync(join(tmpdir(), "border-wait-recordings-"));
  test.after(() => rmSync(folder, { recursive: true, force: true }));
  const random = seededRandom(3);
  for (let hour = 0; hour < hours; hour++) {
    const time = start + hour * HOUR;
    const ports = portRecords(time, (lane) =>
      LANES_RECORDED.includes(lane)
        ? 5 *
          Math.round(12 + 8 * Math.sin((hour * Math.PI) / 12) + 4 * random())
        : undefined,
    ).filter(({ port_number }) => PORT_IDS.includes(port_number as string));
    writeFileSync(join(folder, fileNameAt(time)), xmlDocument(time, ports));
  }
  return folder;
}
