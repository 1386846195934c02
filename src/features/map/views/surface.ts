import type { Area } from "../services/camera";
import type { Pin } from "../services/pins";
import type { Place } from "../services/projection";

/** What Google's map and the outline map are both given. */
export interface SurfaceProps {
  pins: Pin[];
  area: Area;
  user: Place | undefined;
  /** `scale` is the zoom at the tap, in screen points per projected unit. */
  onPick(portId: string, scale: number): void;
  onFail(): void;
}
