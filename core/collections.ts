export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export const distinct = <Item>(items: Item[]) => [...new Set(items)];

/** From `first` to `last` inclusive. */
export const range = (first: number, last: number, step = 1) =>
  Array.from(
    { length: Math.max(0, Math.floor((last - first) / step) + 1) },
    (_, index) => first + index * step,
  );

export const clamp = (
  value: number,
  { min, max }: { min: number; max: number },
) => Math.min(max, Math.max(min, value));

/** Replaces the record that has the same id, or adds it at the end. */
export const upsert = <Item extends { id: string }>(
  items: Item[],
  item: Item,
) =>
  items.some(other => other.id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];

/** The same order on every device, which `localeCompare` doesn't promise. */
export const byId = (a: { id: string }, b: { id: string }) =>
  Number(a.id > b.id) - Number(a.id < b.id);

export const byTime = (a: { at: number }, b: { at: number }) => a.at - b.at;
