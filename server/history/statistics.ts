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

/** For a few dozen values, where sorting by insertion is far quicker than the built-in sorts. */
export function quantile(values: readonly number[], share: number): number {
  const sorted = values.slice();
  for (let next = 1; next < sorted.length; next++) {
    const value = sorted[next]!;
    let place = next;
    for (; place > 0 && sorted[place - 1]! > value; place--)
      sorted[place] = sorted[place - 1]!;
    sorted[place] = value;
  }
  return quantileOfSorted(sorted, share);
}
