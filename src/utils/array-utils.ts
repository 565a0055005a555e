/** Equivalent to Map.groupBy, which Hermes lacks. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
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

/** Compares the elements by identity. */
export function areArraysEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
): boolean {
  return (
    first === second ||
    (first.length === second.length &&
      first.every((item, index) => item === second[index]))
  );
}
