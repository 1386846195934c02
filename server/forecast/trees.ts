export const TREE_DEPTH = 6;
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

/** Lays the trees out flat, which scores several times faster than nested arrays. */
export function scorerOf({ base, trees }: Ensemble): Scorer {
  const features = Uint8Array.from(trees.flatMap((tree) => tree.features));
  const thresholds = Float32Array.from(
    trees.flatMap((tree) => tree.thresholds),
  );
  const leaves = Float32Array.from(trees.flatMap((tree) => tree.leaves));
  const count = trees.length;
  return (row) => {
    let score = base;
    for (let tree = 0; tree < count; tree++) {
      const start = tree * SPLITS_PER_TREE;
      let node = 0;
      for (let depth = 0; depth < TREE_DEPTH; depth++) {
        node =
          2 * node +
          1 +
          Number(row[features[start + node]!]! > thresholds[start + node]!);
      }
      score += leaves[start + tree + node - SPLITS_PER_TREE]!;
    }
    return score;
  };
}
