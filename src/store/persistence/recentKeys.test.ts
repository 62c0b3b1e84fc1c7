import * as v from 'valibot';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import {
  createEntry,
  toEntryRecords,
} from '../../../test/helpers/journalEntries';
import { launchStore } from '../../../test/helpers/launchStore';
import {
  deleteJournalEntry,
  loadJournal,
  saveJournalEntry,
} from '../thunks/journal';
import { createDatabase } from './database';
import { filterRecentKeys } from './recentKeys';

describe('filterRecentKeys', () => {
  it('keeps the newest 20 keys of each collection', () => {
    const journalKeys = Array.from(
      { length: 25 },
      (_, index) => `journal:${2001 + index}`,
    );

    expect(
      filterRecentKeys(['session:1999', ...journalKeys]).slice(18),
    ).toEqual(['journal:2007', 'journal:2006', 'session:1999']);
  });

  it('lists an edited record once', () => {
    expect(filterRecentKeys(['journal:1', 'journal:1'])).toEqual(['journal:1']);
  });

  it('omits keys that no screen lists', () => {
    expect(filterRecentKeys(['profile', 'ritual:2026-12-21'])).toEqual([]);
  });
});

describe('the recent keys', () => {
  it('accumulate over separate writes', async () => {
    const database = createDatabase(createFakeStorage());
    await database.runExclusive(async ({ writeRecords }) => {
      await writeRecords({ 'journal:1': 1 });
      await writeRecords({ 'journal:2': 2, 'session:3': 3 });
    });

    expect(await database.readRecentRecords('journal:', v.number())).toEqual([
      2, 1,
    ]);
  });

  it('deliver the newest entry without listing keys', async () => {
    const { store, services } = await launchStore();
    await store.dispatch(saveJournalEntry(createEntry()));
    services.storage.getAllKeys = () =>
      Promise.reject(new Error('getAllKeys failed'));

    await store.dispatch(loadJournal());

    expect(store.getState().journal.records).toMatchObject([{ id: 'entry-1' }]);
  });

  it('do not report a deleted entry as invalid', async () => {
    const { store } = await launchStore();
    await store.dispatch(saveJournalEntry(createEntry()));
    await store.dispatch(deleteJournalEntry(createEntry()));

    await store.dispatch(loadJournal());

    expect(store.getState().journal).toEqual({
      status: 'loaded',
      records: [],
      invalidCount: 0,
    });
  });

  it('hide no entry when they are invalid', async () => {
    const { store } = await launchStore({
      records: { recentKeys: 7, ...toEntryRecords([createEntry()]) },
    });

    await store.dispatch(loadJournal());

    expect(store.getState().journal.records).toMatchObject([{ id: 'entry-1' }]);
  });
});
