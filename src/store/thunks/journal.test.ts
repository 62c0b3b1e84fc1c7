import { setLocalTime } from '../../../test/helpers/createTestServices';
import {
  createEntries,
  createEntry,
  toEntryRecords,
} from '../../../test/helpers/journalEntries';
import { launchStore } from '../../../test/helpers/launchStore';
import {
  getStoredRecord,
  listStoredRecords,
} from '../../../test/helpers/storedRecords';
import { deleteJournalEntry, loadJournal, saveJournalEntry } from './journal';

const INTENTION = createEntry({ type: 'intention', body: 'Walk slowly.' });
const FIRST_REFLECTION = createEntry({ id: 'first', type: 'reflection' });
const SECOND_REFLECTION = createEntry({ id: 'second', type: 'reflection' });

async function launchWithSavedEntries(...entries) {
  const app = await launchStore();
  await app.store.dispatch(loadJournal());
  for (const entry of entries) {
    await app.store.dispatch(saveJournalEntry(entry));
  }
  return app;
}

function listStoredBodies(services) {
  return listStoredRecords(services, 'journal:').map(entry => entry.body);
}

describe('saveJournalEntry', () => {
  it.each([
    ['whitespace', 'gratitude', ' \n\t'],
    ['5,001 characters', 'gratitude', 'a'.repeat(5001)],
    ['an intention of 201 characters', 'intention', 'a'.repeat(201)],
  ])('rejects %s', async (_name, type, body) => {
    const { store } = await launchStore();

    await expect(
      store.dispatch(saveJournalEntry(createEntry({ type, body }))),
    ).rejects.toThrow('body must not');
  });

  it('counts an emoji as one character', async () => {
    const body = '🌿'.repeat(200);
    const { services } = await launchWithSavedEntries({ ...INTENTION, body });

    expect(listStoredBodies(services)).toEqual([body]);
  });

  it('changes the ritual when its intention is edited', async () => {
    const { store, services } = await launchWithSavedEntries(INTENTION, {
      ...INTENTION,
      body: 'Listen.',
    });

    expect(store.getState().ritual.intention.body).toBe('Listen.');
    expect(getStoredRecord(services, 'ritual:2026-12-21').intention).toBe(
      'Listen.',
    );
  });

  it('keeps one intention per date', async () => {
    const { services } = await launchWithSavedEntries(INTENTION, {
      ...INTENTION,
      id: 'other',
      body: 'Listen.',
    });

    expect(listStoredBodies(services)).toEqual(['Listen.']);
  });

  it('keeps the first reflection linked when a second is written and edited', async () => {
    const { store } = await launchWithSavedEntries(
      FIRST_REFLECTION,
      SECOND_REFLECTION,
      { ...SECOND_REFLECTION, body: 'Edited.' },
    );

    expect(store.getState().ritual.reflection.id).toBe('first');
  });

  it("leaves today's ritual unchanged by another date's intention", async () => {
    const { store } = await launchWithSavedEntries({
      ...INTENTION,
      localDate: '2026-12-20',
    });

    expect(store.getState().ritual.intention).toBeNull();
  });

  it('increases updatedAt after the clock is set back', async () => {
    const { store, services } = await launchWithSavedEntries(createEntry());
    setLocalTime(services, '2020-01-01T12:00');

    await store.dispatch(saveJournalEntry(createEntry({ body: 'Edited.' })));

    expect(store.getState().journal.records[0].updatedAt).toBe(
      '2026-12-21T07:00:00.001Z',
    );
  });

  it('leaves the state unchanged when the write fails', async () => {
    const { store, services } = await launchWithSavedEntries(INTENTION);
    const stateBefore = store.getState();
    services.storage.failsWrites = true;

    await expect(
      store.dispatch(saveJournalEntry({ ...INTENTION, body: 'Edited.' })),
    ).rejects.toThrow('failsWrites');

    expect(store.getState()).toBe(stateBefore);
  });
});

describe('deleteJournalEntry', () => {
  it.each([INTENTION, FIRST_REFLECTION])(
    'reopens the $type card',
    async entry => {
      const { store } = await launchWithSavedEntries(entry);

      await store.dispatch(deleteJournalEntry(entry));

      expect(store.getState().ritual[entry.type]).toBeNull();
    },
  );

  it("leaves no copy of an intention's text in storage", async () => {
    const { store, services } = await launchWithSavedEntries(INTENTION);

    await store.dispatch(deleteJournalEntry(INTENTION));

    expect([...services.storage.entries.values()].join()).not.toContain(
      'Walk slowly.',
    );
  });

  it('keeps the first reflection linked when a second is deleted', async () => {
    const { store } = await launchWithSavedEntries(
      FIRST_REFLECTION,
      SECOND_REFLECTION,
    );

    await store.dispatch(deleteJournalEntry(SECOND_REFLECTION));

    expect(store.getState().ritual.reflection.id).toBe('first');
  });

  it.each(['setMany', 'removeMany'])(
    'keeps the intention when %s fails',
    async methodName => {
      const { store, services } = await launchWithSavedEntries(INTENTION);
      jest
        .spyOn(services.storage, methodName)
        .mockRejectedValueOnce(new Error('ENOSPC'));

      await expect(
        store.dispatch(deleteJournalEntry(INTENTION)),
      ).rejects.toThrow('ENOSPC');

      const relaunched = await launchStore({}, services);
      expect(relaunched.store.getState().ritual.intention).toEqual(INTENTION);
    },
  );
});

describe('loadJournal', () => {
  it('loads more entries than one storage request allows', async () => {
    const { store } = await launchStore({
      records: toEntryRecords(createEntries(1200)),
    });

    await store.dispatch(loadJournal());

    expect(store.getState().journal.records).toHaveLength(1200);
  });

  it('counts a corrupt record and loads the others', async () => {
    const { store, services } = await launchStore({
      records: toEntryRecords([createEntry()]),
    });
    services.storage.entries.set(
      'journal:2026-12-20T07:00:00.000Z:corrupt',
      '{"id":',
    );

    await store.dispatch(loadJournal());

    expect(store.getState().journal).toEqual({
      status: 'loaded',
      records: [createEntry()],
      invalidCount: 1,
    });
  });

  it('does not count an entry that is deleted during the load', async () => {
    const { store } = await launchStore({
      records: toEntryRecords([createEntry()]),
    });

    await Promise.all([
      store.dispatch(loadJournal()),
      store.dispatch(deleteJournalEntry(createEntry())),
    ]);

    expect(store.getState().journal).toEqual({
      status: 'loaded',
      records: [],
      invalidCount: 0,
    });
  });

  it('completes a save before the older batches have loaded', async () => {
    const { store } = await launchStore({
      records: toEntryRecords(createEntries(1200)),
    });

    store.dispatch(loadJournal());
    await store.dispatch(saveJournalEntry(createEntry({ id: 'new' })));

    expect(store.getState().journal.status).toBe('loading');
  });

  it('loads on a retry after a failed read', async () => {
    const { store, services } = await launchStore({
      records: toEntryRecords([createEntry()]),
    });
    services.storage.failsReads = true;
    await store.dispatch(loadJournal());
    services.storage.failsReads = false;

    await store.dispatch(loadJournal());

    expect(store.getState().journal.records).toEqual([createEntry()]);
  });
});
