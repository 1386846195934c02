import { MINUTE, REFRESH_EVERY } from "@border-wait/rules";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";
import { phoneWidget } from "./phoneWidget";

const TOP_UP_TASK = "border-wait-widget-top-up";

export function defineTopUp(): void {
  defineTask(TOP_UP_TASK, () =>
    phoneWidget.topUp().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export async function scheduleTopUp(): Promise<void> {
  if (await isTaskRegisteredAsync(TOP_UP_TASK)) return;
  await registerTaskAsync(TOP_UP_TASK, {
    minimumInterval: REFRESH_EVERY.widget / MINUTE,
  });
}
