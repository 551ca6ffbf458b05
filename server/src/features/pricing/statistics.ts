export interface WeightedValue {
  value: number;
  weight: number;
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function getWeightedMean(values: WeightedValue[]): number {
  return (
    sumBy(values, ({ value, weight }) => value * weight) /
    sumBy(values, ({ weight }) => weight)
  );
}

/** Nearest-rank quantile; NaN for an empty list. */
export function getQuantile(values: number[], probability: number): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.round(probability * (values.length - 1))] ?? NaN;
}

export function roundCoefficient(value: number): number {
  return Number(value.toFixed(4));
}

/** Returns the nearest non-decreasing sequence by weighted least squares (pool adjacent violators). */
export function fitIsotonic(values: WeightedValue[]): number[] {
  const blocks: (WeightedValue & { length: number })[] = [];
  for (const { value, weight } of values) {
    let block = { value, weight, length: 1 };
    let previous = blocks.at(-1);
    while (previous && previous.value > block.value) {
      block = {
        value: getWeightedMean([previous, block]),
        weight: previous.weight + block.weight,
        length: previous.length + block.length,
      };
      blocks.pop();
      previous = blocks.at(-1);
    }
    blocks.push(block);
  }
  return blocks.flatMap(({ value, length }) =>
    Array<number>(length).fill(value),
  );
}
