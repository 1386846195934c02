import { Suspense, lazy, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WaitsScreen } from "@/src/features/waits/views/WaitsScreen";

// The map's libraries and outlines stay out of what Home has to load.
const MapScreen = lazy(async () => ({
  default: (await import("@/src/features/shell/views/animatedViews")).MapScreen,
}));

export default function MapRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Suspense fallback={<WaitsScreen title={t("tabs.map")} />}>
      <MapScreen />
    </Suspense>
  );
}
