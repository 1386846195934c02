export interface Place {
  lat: number;
  lon: number;
}

export interface Point {
  x: number;
  y: number;
}

export const UNITS_PER_DEGREE = 100;
const RADIAN = Math.PI / 180;

/** Mercator, in the units of the bundled outlines; y grows southwards. */
export function project({ lat, lon }: Place): Point {
  const stretched = Math.asinh(Math.tan(lat * RADIAN)) / RADIAN;
  return { x: lon * UNITS_PER_DEGREE, y: -stretched * UNITS_PER_DEGREE };
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
