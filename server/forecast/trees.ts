const TREE_DEPTH = 6;
const LEAF_MASK = 2 ** TREE_DEPTH - 1;
export const SPLITS_PER_TREE = 2 ** TREE_DEPTH - 1;

/** A full binary tree in heap order. A row goes right when its feature is above the threshold. */
export interface Tree {
  features: number[];
  thresholds: number[];
  leaves: number[];
}

export interface Ensemble {
  base: number;
  trees: Tree[];
}

export type Scorer = (row: Float32Array) => number;

interface FlatTrees {
  /** Nodes count from 1. Each holds its threshold's rank in the high byte and its feature in the low. */
  splits: Uint16Array;
  leaves: Float32Array;
  /** The row being scored, by feature. */
  ranks: Uint8Array;
  /** Where that row has got to, by tree. */
  nodes: Uint8Array;
}

/** By feature: the distinct thresholds of its splits, ascending. */
function thresholdsByFeature(trees: readonly Tree[]): Float32Array[] {
  const found: Set<number>[] = [];
  for (const { features, thresholds } of trees) {
    features.forEach((feature, node) =>
      (found[feature] ??= new Set()).add(Math.fround(thresholds[node]!)),
    );
  }
  return Array.from(found, (values) => Float32Array.from(values ?? []).sort());
}

/** How many of the thresholds are below `value`. */
function rankOf(value: number, thresholds: Float32Array): number {
  let low = 0;
  for (let high = thresholds.length; low < high;) {
    const middle = (low + high) >> 1;
    if (thresholds[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Walks a level of every tree at a time, so that no step waits for the one before it. */
function sumOfLeaves(
  base: number,
  { splits, leaves, ranks, nodes }: FlatTrees,
): number {
  const count = nodes.length;
  nodes.fill(1);
  for (let depth = 0; depth < TREE_DEPTH; depth++) {
    for (let tree = 0; tree < count; tree++) {
      const node = nodes[tree]!;
      const split = splits[(tree << TREE_DEPTH) | node]!;
      nodes[tree] =
        (node << 1) | (((split >> 8) - ranks[split & 0xff]!) >>> 31);
    }
  }
  let score = base;
  for (let tree = 0; tree < count; tree++)
    score += leaves[(tree << TREE_DEPTH) | (nodes[tree]! & LEAF_MASK)]!;
  return score;
}

/**
 * Lays the trees out flat and compares whole-number ranks in place of values. The sign of a
 * difference then picks the child with no branch, which the processor would often guess wrong.
 */
export function scorerOf({ base, trees }: Ensemble): Scorer {
  const thresholds = thresholdsByFeature(trees);
  const splits = Uint16Array.from(
    trees.flatMap((tree) => [
      0,
      ...tree.features.map(
        (feature, node) =>
          (rankOf(Math.fround(tree.thresholds[node]!), thresholds[feature]!) <<
            8) |
          feature,
      ),
    ]),
  );
  const leaves = Float32Array.from(trees.flatMap((tree) => tree.leaves));
  const ranks = new Uint8Array(thresholds.length);
  const flat = { splits, leaves, ranks, nodes: new Uint8Array(trees.length) };
  return (row) => {
    for (let feature = 0; feature < ranks.length; feature++)
      ranks[feature] = rankOf(row[feature]!, thresholds[feature]!);
    return sumOfLeaves(base, flat);
  };
}
