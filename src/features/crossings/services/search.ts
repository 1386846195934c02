import { PORTS, type Port } from "@border-wait/rules";
import Fuse from "fuse.js";

const MAX_QUERY_LENGTH = 60;

function plain(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

const ENTRIES = PORTS.map((port) => ({
  port,
  names: [port.name, port.nameEs, ...port.aliases].map(plain),
  cities: [port.cityUS, port.cityOther].map(plain),
}));

const typoTolerant = new Fuse(ENTRIES, {
  keys: ["names", "cities"],
  threshold: 0.3,
  ignoreLocation: true,
});

/** Lower is better: a city's bridges come before a namesake elsewhere. */
function rankOf(
  { names, cities }: (typeof ENTRIES)[number],
  query: string,
): number {
  const startsAWord = (text: string): boolean =>
    ` ${text}`.includes(` ${query}`);
  return [
    names.includes(query),
    cities.some(startsAWord),
    names.some(startsAWord),
  ].indexOf(true);
}

export function searchCrossings(typed: string): Port[] {
  const query = plain(typed.slice(0, MAX_QUERY_LENGTH));
  const exact = ENTRIES.map((entry) => ({
    port: entry.port,
    rank: rankOf(entry, query),
  }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank);
  if (exact.length > 0) return exact.map(({ port }) => port);
  const withoutKind = query.replace(/^(garita|puente|cruce)( de)? /, "");
  return withoutKind === query
    ? typoTolerant.search(query).map(({ item }) => item.port)
    : searchCrossings(withoutKind);
}
