import { closeSync, openSync, writeFileSync } from "node:fs";
import { toIso, type Outlook } from "@border-wait/rules";
import { readBundledModel, readBundledUsual } from "../bundled/bundled.ts";
import { systemClock } from "../clock.ts";
import { backtest } from "../forecast/backtest.ts";
import { listRecordings } from "../recordings/recordings.ts";
import { replayWithProgress, reportSkipped } from "./progress.ts";

const CSV_HEADER =
  "madeAt,portId,mode,lane,horizonMin,predictedMin,lowMin,highMin,easing\n";

function csvRows({
  madeAt,
  portId,
  mode,
  lane,
  easing,
  points,
}: Outlook): string {
  return points
    .map(
      ({ horizonMin, predictedMin, lowMin, highMin }) =>
        `${[madeAt, portId, mode, lane, horizonMin, predictedMin, lowMin, highMin, easing].join(",")}\n`,
    )
    .join("");
}

export async function runBacktest(
  folder: string,
  from: number,
  out: string | undefined,
): Promise<void> {
  const recordings = listRecordings(folder, systemClock(), reportSkipped);
  if (recordings.at(-1)!.fetchedAt < from)
    throw new Error(
      `${folder} holds no response from ${toIso(from).slice(0, 10)} on`,
    );
  const file = out === undefined ? undefined : openSync(out, "w");
  const write = (text: () => string): void =>
    file === undefined ? undefined : writeFileSync(file, text());
  try {
    write(() => CSV_HEADER);
    const report = await backtest({
      polls: replayWithProgress(recordings),
      fetchTimes: recordings.map(({ fetchedAt }) => fetchedAt),
      from,
      model: readBundledModel(),
      usual: readBundledUsual(),
      onOutlooks: (outlooks) => write(() => outlooks.map(csvRows).join("")),
    });
    console.log(report);
  } finally {
    if (file !== undefined) closeSync(file);
  }
}
