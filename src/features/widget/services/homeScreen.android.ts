import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  getWidgetInfo,
  requestWidgetUpdate,
} from "react-native-android-widget";
import { STORED } from "@/src/utils/storedKeys";
import { ANDROID_WIDGETS } from "../nativeNames";
import { drawAndroidWidget } from "../views/AndroidWidget";
import type { HomeScreen } from "./widgetKeeper";

const NAMES = Object.values(ANDROID_WIDGETS);

export const homeScreen: HomeScreen = {
  load: () => AsyncStorage.getItem(STORED.widget),
  save: (state) => AsyncStorage.setItem(STORED.widget, state),
  async redraw(state) {
    await Promise.all(
      NAMES.map((widgetName) =>
        requestWidgetUpdate({
          widgetName,
          renderWidget: (size) => drawAndroidWidget(state, size, Date.now()),
        }),
      ),
    );
  },
  async hasWidget() {
    const placed = await Promise.all(NAMES.map((name) => getWidgetInfo(name)));
    return placed.flat().length > 0;
  },
};
