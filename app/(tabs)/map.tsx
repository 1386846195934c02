import { Suspense, lazy, type ReactElement } from "react";

// The map's libraries and outlines stay out of what Home has to load.
const MapScreen = lazy(() => import("@/src/features/map/views/MapScreen"));

export default function MapRoute(): ReactElement {
  return (
    <Suspense>
      <MapScreen />
    </Suspense>
  );
}
