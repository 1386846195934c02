import { ExtensionStorage } from "@bacons/apple-targets";
import { DAY } from "@border-wait/rules";
import { STORED } from "@/src/utils/storedKeys";
import { APP_GROUP } from "../nativeNames";
import type { HomeScreen } from "./widgetKeeper";

/** Written by the Swift target, in seconds, whenever WidgetKit asks it for a timeline. */
const LAST_TIMELINE = `${STORED.widget}/timeline`;

const appGroup = new ExtensionStorage(APP_GROUP);

/** iOS. Android's is in homeScreen.android.ts. */
export const homeScreen: HomeScreen = {
  load: async () => appGroup.get(STORED.widget) ?? null,
  save: async (state) => appGroup.set(STORED.widget, state),
  redraw: async () => ExtensionStorage.reloadWidget(),
  // The library cannot list placed widgets, but only a placed one is asked for timelines.
  hasWidget: async () =>
    Date.now() - Number(appGroup.get(LAST_TIMELINE) ?? 0) * 1000 < DAY,
};
