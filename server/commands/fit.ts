import { writeFileSync } from "node:fs";
import { toIso } from "@border-wait/rules";
import { systemClock } from "../clock.ts";
import { forecastCases } from "../forecast/features.ts";
import { FULL_EFFORT, Trainer } from "../forecast/trainer.ts";
import { History } from "../history/history.ts";
import { UsualBuilder } from "../history/usualBuilder.ts";
import { listRecordings } from "../recordings/recordings.ts";
import { replayWithProgress, reportSkipped } from "./progress.ts";

/** Rewrites the bundled usual waits from the whole folder, and the model from what precedes `before`. */
export async function fitBundledFigures(
  folder: string,
  before: number,
): Promise<void> {
  const recordings = listRecordings(folder, systemClock(), reportSkipped);
  const trainingTimes = recordings
    .map(({ fetchedAt }) => fetchedAt)
    .filter((time) => time < before);
  if (trainingTimes.length === 0)
    throw new Error(`${folder} holds no response before ${toIso(before)}`);
  const trainer = new Trainer(trainingTimes, FULL_EFFORT);
  const history = new History(null);
  const usual = new UsualBuilder();
  for await (const { state, readings } of replayWithProgress(recordings)) {
    usual.add(readings);
    history.add(readings);
    if (state.fetchedAt < before)
      trainer.observe(state, forecastCases(state, history));
  }
  console.error("Fitting the model, which takes several minutes");
  const model = trainer.fit(toIso(before).slice(0, 10));
  writeFileSync("server/bundled/usual.json", JSON.stringify(usual.build()));
  writeFileSync("server/bundled/model.json", JSON.stringify(model));
  console.log("Wrote usual.json and model.json in server/bundled");
}
