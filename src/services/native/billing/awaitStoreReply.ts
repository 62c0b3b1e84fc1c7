export type StoreReply<Value> = { isOk: true; value: Value } | { isOk: false };

/** Resolves to a failed reply when `request` rejects or exceeds `timeoutMs`. */
export function awaitStoreReply<Value>(
  request: Promise<Value>,
  timeoutMs: number,
): Promise<StoreReply<Value>> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(() => resolve({ isOk: false }), timeoutMs);
    request
      .then(value => resolve({ isOk: true, value }))
      .catch(() => resolve({ isOk: false }))
      .finally(() => clearTimeout(timeoutId));
  });
}
