// Rebuilds the key-free map's outlines: node --import tsx scripts/outlines.ts
// Sources: Natural Earth (world-atlas) and the US Census Bureau (us-atlas), both public domain.
import { readFileSync, writeFileSync } from "node:fs";
import { PORTS } from "@border-wait/rules";
import type { MultiPolygon, Polygon, Position } from "geojson";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import {
  distance,
  project,
  type Point,
} from "../src/features/map/services/projection";

const COUNTRIES = ["Canada", "Mexico", "United States of America"];
const CROSSINGS = PORTS.map(project);

/** Detail is kept near the crossings, where people zoom in. */
function toleranceAt(point: Point): number {
  return (
    0.6 +
    Math.min(...CROSSINGS.map((crossing) => distance(crossing, point))) / 40
  );
}

/** Douglas–Peucker. */
function simplify(points: Point[]): Point[] {
  if (points.length < 3) return points;
  const [a, b] = [points[0]!, points.at(-1)!];
  const chord = distance(a, b);
  const offsets = points.map((p) =>
    chord === 0
      ? distance(a, p)
      : Math.abs((b.x - a.x) * (a.y - p.y) - (a.x - p.x) * (b.y - a.y)) / chord,
  );
  const furthest = offsets.indexOf(Math.max(...offsets));
  if (offsets.every((offset, index) => offset < toleranceAt(points[index]!)))
    return [a, b];
  return [
    ...simplify(points.slice(0, furthest + 1)).slice(0, -1),
    ...simplify(points.slice(furthest)),
  ];
}

/** Simplifies each shared arc once, so that neighbouring shapes still meet. */
function projectedAtlas(file: string): Topology {
  const { transform, ...atlas } = JSON.parse(
    readFileSync(`node_modules/${file}`, "utf8"),
  ) as Topology;
  const { scale, translate } = transform!;
  const arcs = atlas.arcs.map((arc) => {
    let [east, north] = [0, 0];
    const points = arc.map(([dx, dy]) =>
      project({
        lon: (east += dx!) * scale[0] + translate[0],
        lat: Math.max(-85, (north += dy!) * scale[1] + translate[1]),
      }),
    );
    return simplify(points).map(({ x, y }) => [Math.round(x), Math.round(y)]);
  });
  return { ...atlas, arcs };
}

function pathOf(ring: Position[]): string {
  const steps = ring
    .slice(1, -1)
    .map(
      ([x, y], index) => `${x! - ring[index]![0]!} ${y! - ring[index]![1]!}`,
    );
  return `M${ring[0]!.join(" ")}l${steps.join(" ")}z`.replaceAll(" -", "-");
}

function outline(file: string, layer: string, names?: string[]): string {
  const atlas = projectedAtlas(file);
  return feature(
    atlas,
    atlas.objects[layer] as GeometryCollection<{ name: string }>,
  )
    .features.filter(
      ({ properties }) => names?.includes(properties.name) ?? true,
    )
    .map(({ geometry }) => geometry as Polygon | MultiPolygon)
    .flatMap((shape) =>
      shape.type === "Polygon" ? shape.coordinates : shape.coordinates.flat(),
    )
    .filter(
      (ring) => ring.length > 4 && ring.every(([x, y]) => x! < 0 && y! < 0),
    )
    .map(pathOf)
    .join("");
}

const outlines = {
  land: outline("world-atlas/countries-50m.json", "countries", COUNTRIES),
  states: outline("us-atlas/states-10m.json", "states"),
};
writeFileSync(
  "src/assets/outlines.json",
  `${JSON.stringify(outlines, null, 2)}\n`,
);
