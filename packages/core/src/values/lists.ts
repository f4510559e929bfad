/** A copy in rising order of a key. Keys compare by code unit, which orders ISO dates and times. */
export function sortedBy<Item>(items: readonly Item[], key: (item: Item) => string | number): Item[] {
  return [...items].sort((a, b) => (key(a) < key(b) ? -1 : key(a) > key(b) ? 1 : 0));
}

/** A look-up of the items that share a key. Hermes has no `Map.groupBy`. */
export function groupedBy<Item>(
  items: readonly Item[],
  key: (item: Item) => string,
): (wanted: string) => Item[] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(key(item));
    if (group) group.push(item);
    else groups.set(key(item), [item]);
  }
  return (wanted) => groups.get(wanted) ?? [];
}
