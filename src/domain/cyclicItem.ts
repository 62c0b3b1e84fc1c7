/** Wraps `index` in both directions: -1 is the last item. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new RangeError(`items is empty, so index ${index} selects nothing`);
  }
  return item;
}
