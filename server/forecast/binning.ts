export const BINS = 64;
const VALUES_SAMPLED = 20_000;

/** Rows whose features are each reduced to one of a few ranks, so that a split is a histogram scan. */
export interface BinnedRows {
  count: number;
  width: number;
  bins: Uint8Array;
  /** By feature: the highest value of each bin but the last. */
  edges: number[][];
}

function edgesOf(rows: readonly Float32Array[], feature: number): number[] {
  const stride = Math.ceil(rows.length / VALUES_SAMPLED);
  const sorted = Float32Array.from(
    { length: Math.floor(rows.length / stride) },
    (_, index) => rows[index * stride]![feature]!,
  ).sort();
  // Sine spacing gives the tails finer bins: long lines are rare, and matter most.
  const edges = Array.from({ length: BINS - 1 }, (_, bin) => {
    const share = Math.sin(((bin + 1) / BINS) * (Math.PI / 2)) ** 2;
    return Number(
      sorted[Math.floor(share * (sorted.length - 1))]!.toPrecision(3),
    );
  });
  return [...new Set(edges)];
}

export function binRows(rows: readonly Float32Array[]): BinnedRows {
  const width = rows[0]?.length ?? 0;
  const edges = Array.from({ length: width }, (_, feature) =>
    edgesOf(rows, feature),
  );
  const limits = edges.map((featureEdges) => Float32Array.from(featureEdges));
  const bins = new Uint8Array(rows.length * width);
  rows.forEach((row, index) => {
    for (let feature = 0; feature < width; feature++) {
      const featureLimits = limits[feature]!;
      let bin = 0;
      while (bin < featureLimits.length && row[feature]! > featureLimits[bin]!)
        bin++;
      bins[index * width + feature] = bin;
    }
  });
  return { count: rows.length, width, bins, edges };
}
