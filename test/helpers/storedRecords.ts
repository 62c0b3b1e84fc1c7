export function getStoredRecord({ storage }, key) {
  return JSON.parse(storage.entries.get(key) ?? 'null');
}

/** Oldest first. */
export function listStoredRecords(services, keyPrefix) {
  return [...services.storage.entries.keys()]
    .filter(key => key.startsWith(keyPrefix))
    .sort()
    .map(key => getStoredRecord(services, key));
}
