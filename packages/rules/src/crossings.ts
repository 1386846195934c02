import crossingList from "./crossings.json";
import type { Lane, Mode } from "./lanes.ts";
import type { Quote, Snapshot } from "./shapes.ts";
import type { LanguageCode } from "./words.ts";

export const BORDERS = ["MX-US", "CA-US"] as const;
export type Border = (typeof BORDERS)[number];

export interface Port {
  id: string;
  name: string;
  nameEs: string;
  aliases: string[];
  border: Border;
  cityUS: string;
  cityOther: string;
  /** The US state's postal code. */
  region: string;
  lat: number;
  lon: number;
  timeZone: string;
  hours: string;
  inFeed: boolean;
  /** The lanes for which CBP has really posted waits. */
  lanes: `${Mode}:${Lane}`[];
  /** Further ids under which CBP's feed lists this crossing. */
  twinIds?: string[];
  /** No substitute for its neighbours: for ticketed fliers only, or into an exclave. */
  standsApart?: boolean;
}

export const MAX_FAVOURITES = 10;
export const PORTS = crossingList as Port[];

// Ids such as `l24501` and `L01901` are matched in any case; no two differ by case alone.
const portsById = new Map(
  PORTS.flatMap((port) =>
    [port.id, ...(port.twinIds ?? [])].map(
      (id) => [id.toLowerCase(), port] as const,
    ),
  ),
);

/** The crossing with this id or twin id. */
export function findPort(id: string): Port | undefined {
  return portsById.get(id.trim().toLowerCase());
}

export function portName(port: Port, language: LanguageCode): string {
  return language === "es" ? port.nameEs : port.name;
}

export function hoursOf(port: Port, snapshot: Snapshot | undefined): string {
  return snapshot?.hours?.[port.id] ?? port.hours;
}

export function quoteOf(port: Port): Quote {
  return port.border === "MX-US" ? "MXN" : "CAD";
}
