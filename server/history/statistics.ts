/** NaN for no values, as is `quantile`. */
export function mean(values: readonly number[]): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

export function quantileOfSorted(
  sorted: ArrayLike<number>,
  share: number,
): number {
  const position = (sorted.length - 1) * share;
  const below = sorted[Math.floor(position)] ?? NaN;
  return (
    below + ((sorted[Math.ceil(position)] ?? NaN) - below) * (position % 1)
  );
}

export function quantile(values: readonly number[], share: number): number {
  return quantileOfSorted(Float64Array.from(values).sort(), share);
}
