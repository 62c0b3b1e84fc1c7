import { getJournalKey } from '../../src/store/persistence/keys';

export function createEntry(fields = {}) {
  return {
    id: 'entry-1',
    type: 'gratitude',
    body: 'Rain on the skylight.',
    localDate: '2026-12-21',
    createdAt: '2026-12-21T07:00:00.000Z',
    updatedAt: '2026-12-21T07:00:00.000Z',
    sessionId: null,
    ...fields,
  };
}

export function createEntries(count, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    createEntry({ id: `entry-${index}`, ...fields }),
  );
}

/** For the `records` option of `createTestServices`. */
export function toEntryRecords(entries) {
  return Object.fromEntries(
    entries.map(entry => [getJournalKey(entry), entry]),
  );
}

export function createJournalFileText(entries, fields = {}) {
  return JSON.stringify(
    { format: 'sandhya-journal', version: 1, entries, ...fields },
    null,
    2,
  );
}
