export const TRAVEL_MODES = ["vehicle", "pedestrian"] as const;
export const MODES = [...TRAVEL_MODES, "commercial"] as const;
export const LANES = ["standard", "ready", "sentri"] as const;

export type Mode = (typeof MODES)[number];
export type TravelMode = (typeof TRAVEL_MODES)[number];
export type Lane = (typeof LANES)[number];

export interface LaneId {
  portId: string;
  mode: Mode;
  lane: Lane;
}

export interface LaneChoice {
  mode: TravelMode;
  lane: Lane;
}

export const LANES_BY_MODE: Record<Mode, readonly Lane[]> = {
  vehicle: LANES,
  pedestrian: ["standard", "ready"],
  commercial: ["standard"],
};

export function laneKey({ portId, mode, lane }: LaneId): string {
  return `${portId}:${mode}:${lane}`;
}

export function laneIdOf(key: string): LaneId {
  const [portId, mode, lane] = key.split(":") as [string, Mode, Lane];
  return { portId, mode, lane };
}

export function rowsOfLane<Row extends LaneId>(
  rows: readonly Row[] | undefined,
  id: LaneId,
): Row[] {
  return (rows ?? []).filter(
    (row) =>
      row.portId === id.portId && row.mode === id.mode && row.lane === id.lane,
  );
}

/** There is no SENTRI lane on foot, so that choice becomes Standard. */
export function offeredChoice({ mode, lane }: LaneChoice): LaneChoice {
  return { mode, lane: LANES_BY_MODE[mode].includes(lane) ? lane : "standard" };
}
