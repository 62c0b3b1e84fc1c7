import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** Older Android SQLite rejects a statement with more variables. */
const MAX_SQL_VARIABLES = 999;

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  failsReads: boolean;
  failsWrites: boolean;
}

/** `records` maps each key to a JSON-serialisable value. */
export function createFakeStorage(
  records: Record<string, unknown> = {},
): FakeStorage {
  const entries = new Map(
    Object.entries(records).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );

  function checkRequest(
    flag: 'failsReads' | 'failsWrites',
    keyCount = 0,
  ): void {
    if (storage[flag]) {
      throw new Error(`The fake storage has ${flag} set`);
    }
    if (keyCount > MAX_SQL_VARIABLES) {
      throw new RangeError(
        `keyCount must be at most ${MAX_SQL_VARIABLES}, received ${keyCount}`,
      );
    }
  }

  const storage: FakeStorage = {
    entries,
    failsReads: false,
    failsWrites: false,
    async getMany(keys) {
      checkRequest('failsReads', keys.length);
      return Object.fromEntries(
        keys.map(key => [key, entries.get(key) ?? null]),
      );
    },
    async getAllKeys() {
      checkRequest('failsReads');
      return [...entries.keys()];
    },
    async setMany(newEntries) {
      checkRequest('failsWrites', Object.keys(newEntries).length);
      Object.entries(newEntries).forEach(([key, text]) =>
        entries.set(key, text),
      );
    },
    async removeMany(keys) {
      checkRequest('failsWrites', keys.length);
      keys.forEach(key => entries.delete(key));
    },
    async clear() {
      checkRequest('failsWrites');
      entries.clear();
    },
  };
  return storage;
}
