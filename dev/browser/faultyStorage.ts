import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export const STORAGE_CONDITIONS = [
  'working',
  'readsFail',
  'writesFail',
] as const;
type StorageCondition = (typeof STORAGE_CONDITIONS)[number];

export interface FaultyStorage extends KeyValueStorage {
  condition: StorageCondition;
}

/** Passes each call to `baseStorage`, unless `condition` makes it reject. */
export function createFaultyStorage(
  baseStorage: KeyValueStorage,
): FaultyStorage {
  async function checkFault(condition: StorageCondition): Promise<void> {
    if (storage.condition === condition) {
      throw new Error(`storage.condition is "${condition}"`);
    }
  }

  const storage: FaultyStorage = {
    condition: 'working',
    getMany: keys =>
      checkFault('readsFail').then(() => baseStorage.getMany(keys)),
    getAllKeys: () =>
      checkFault('readsFail').then(() => baseStorage.getAllKeys()),
    setMany: entries =>
      checkFault('writesFail').then(() => baseStorage.setMany(entries)),
    removeMany: keys =>
      checkFault('writesFail').then(() => baseStorage.removeMany(keys)),
    clear: () => checkFault('writesFail').then(() => baseStorage.clear()),
  };
  return storage;
}
