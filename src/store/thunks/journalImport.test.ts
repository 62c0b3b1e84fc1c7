import {
  createEntries,
  createEntry,
  createJournalFileText,
  toEntryRecords,
} from '../../../test/helpers/journalEntries';
import { launchStore } from '../../../test/helpers/launchStore';
import { listStoredRecords } from '../../../test/helpers/storedRecords';
import { getJournalKey } from '../persistence/keys';
import { toRitualRecord } from '../persistence/ritual';
import { loadJournal, saveJournalEntry } from './journal';
import { importJournal } from './journalImport';

const LATER_TIMESTAMP = '2026-12-22T07:00:00.000Z';
const EARLIER_TIMESTAMP = '2026-12-20T07:00:00.000Z';

function importEntries({ store, services }, entries, sizeBytes = 1000) {
  services.fileSharing.pickedFile = {
    text: createJournalFileText(entries),
    sizeBytes,
  };
  return store.dispatch(importJournal());
}

function launchWithEntry() {
  return launchStore({ records: toEntryRecords([createEntry()]) });
}

function failSecondWrite({ storage }) {
  const { setMany } = storage;
  jest
    .spyOn(storage, 'setMany')
    .mockImplementationOnce(setMany)
    .mockRejectedValueOnce(new Error('ENOSPC'));
}

describe('importJournal', () => {
  it('counts added, updated and unchanged entries', async () => {
    const app = await launchStore({
      records: toEntryRecords(createEntries(3)),
    });
    const [firstEntry, ...otherEntries] = createEntries(6);

    const result = await importEntries(app, [
      { ...firstEntry, updatedAt: LATER_TIMESTAMP },
      ...otherEntries,
    ]);

    expect(result).toMatchObject({
      addedCount: 3,
      updatedCount: 1,
      unchangedCount: 2,
      unsavedCount: 0,
    });
  });

  it.each([
    [LATER_TIMESTAMP, 'Imported.'],
    [EARLIER_TIMESTAMP, 'Rain on the skylight.'],
    ['2026-12-21T12:00:00+05:30', 'Rain on the skylight.'],
  ])(
    'keeps the later edit when the file has updatedAt %s',
    async (updatedAt, expectedBody) => {
      const app = await launchWithEntry();

      await importEntries(app, [createEntry({ body: 'Imported.', updatedAt })]);

      expect(listStoredRecords(app.services, 'journal:')).toMatchObject([
        { body: expectedBody },
      ]);
    },
  );

  it('stores one entry when a known id has another createdAt', async () => {
    const app = await launchWithEntry();

    await importEntries(app, [
      createEntry({ createdAt: EARLIER_TIMESTAMP, updatedAt: LATER_TIMESTAMP }),
    ]);

    expect(listStoredRecords(app.services, 'journal:')).toEqual([
      createEntry({ updatedAt: LATER_TIMESTAMP }),
    ]);
  });

  it("adds an imported intention to today's ritual", async () => {
    const ritual = {
      date: '2026-12-21',
      middayDone: true,
      intention: null,
      reflection: null,
    };
    const app = await launchStore({ records: toRitualRecord(ritual) });
    const intention = createEntry({ type: 'intention' });

    await importEntries(app, [intention]);

    expect(app.store.getState().ritual).toEqual({ ...ritual, intention });
  });

  it("keeps a date's second intention as a reflection", async () => {
    const app = await launchStore();
    await app.store.dispatch(
      saveJournalEntry(createEntry({ id: 'a', type: 'intention' })),
    );

    await importEntries(app, [createEntry({ id: 'b', type: 'intention' })]);

    expect(listStoredRecords(app.services, 'journal:')).toMatchObject([
      { id: 'a', type: 'intention' },
      { id: 'b', type: 'reflection' },
    ]);
  });

  it('does not complete the night card with a converted intention', async () => {
    const app = await launchStore();

    await importEntries(app, createEntries(2, { type: 'intention' }));

    expect(app.store.getState().ritual.reflection).toBeNull();
  });

  it('restores an entry whose stored record is corrupt', async () => {
    const app = await launchStore({
      records: { [getJournalKey(createEntry())]: 'corrupt' },
    });
    await app.store.dispatch(loadJournal());

    await importEntries(app, [createEntry()]);

    expect(app.store.getState().journal).toMatchObject({
      records: [createEntry()],
      invalidCount: 0,
    });
  });

  it('writes nothing when the last entry is invalid', async () => {
    const app = await launchStore();

    await importEntries(app, [
      ...createEntries(150),
      createEntry({ id: 'last', body: '' }),
    ]);

    expect(listStoredRecords(app.services, 'journal:')).toEqual([]);
  });

  it('refuses a file above 50 MB', async () => {
    const result = await importEntries(
      await launchStore(),
      [createEntry()],
      52_428_801,
    );

    expect(result).toEqual({ status: 'refused', error: { cause: 'tooLarge' } });
  });

  it('reports how many entries were saved before a write failed', async () => {
    const app = await launchStore();
    failSecondWrite(app.services);

    const result = await importEntries(app, createEntries(250));

    expect(result).toMatchObject({ addedCount: 100, unsavedCount: 150 });
    expect(listStoredRecords(app.services, 'journal:')).toHaveLength(100);
  });

  it('completes an interrupted import when it is repeated', async () => {
    const app = await launchStore();
    failSecondWrite(app.services);
    await importEntries(app, createEntries(250));

    const result = await importEntries(app, createEntries(250));

    expect(result).toMatchObject({ addedCount: 150, unchangedCount: 100 });
  });
});
