import { registerWidgetTaskHandler } from "react-native-android-widget";
import { phoneWidget } from "./services/phoneWidget";
import { defineTopUp } from "./services/topUpTask";
import { drawAndroidWidget } from "./views/AndroidWidget";

defineTopUp();

registerWidgetTaskHandler(
  async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === "WIDGET_DELETED" || widgetAction === "WIDGET_CLICK")
      return;
    // Drawn first, so that an old card turns grey even if the task is cut short.
    renderWidget(
      drawAndroidWidget(await phoneWidget.read(), widgetInfo, Date.now()),
    );
    if (widgetAction !== "WIDGET_RESIZED") await phoneWidget.refresh();
  },
);
