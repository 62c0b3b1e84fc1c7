/** Older Android SQLite binds at most 999 variables, and each key is one. */
const MAX_BATCH_SIZE = 500;

export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize = MAX_BATCH_SIZE,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
