import { backendClient } from "@/src/configs/api/client";
import { homeScreen } from "./homeScreen";
import { createWidgetKeeper } from "./widgetKeeper";

/** Shared by the app and its tasks, which run in one JavaScript engine. */
export const phoneWidget = createWidgetKeeper(homeScreen, backendClient, () =>
  Date.now(),
);
