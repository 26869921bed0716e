/** Returns the integers from 0 to `length - 1`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function repeatItem<const Item>(item: Item, count: number): Item[] {
  return Array.from({ length: count }, () => item);
}

export function countWhere<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length;
}

/** Returns `items[index]`, and throws a RangeError when `index` is out of bounds. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  'worklet';
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be between 0 and ${items.length - 1}, received ${index}`);
  }
  return item;
}

/** Groups `items` by key, keeping their order. Hermes has no `Map.groupBy`. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
