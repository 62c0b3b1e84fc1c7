import {
  createEntry,
  toEntryRecords,
} from '../../../test/helpers/journalEntries';
import { launchStore } from '../../../test/helpers/launchStore';
import { updateDraft } from './drafts';
import { deleteJournalEntry, saveJournalEntry } from './journal';

const ENTRY = createEntry();
const NEW_DRAFT = {
  target: { type: 'gratitude', localDate: '2026-12-21' },
  body: 'Tea',
};
const EDIT_DRAFT = { target: { entry: ENTRY }, body: 'Snow' };

async function launchWithDrafts() {
  const app = await launchStore({ records: toEntryRecords([ENTRY]) });
  await app.store.dispatch(updateDraft(NEW_DRAFT));
  await app.store.dispatch(updateDraft(EDIT_DRAFT));
  return app;
}

async function readDraftsAfterRelaunch(services) {
  const { store } = await launchStore({}, services);
  return store.getState().drafts;
}

describe('journal drafts', () => {
  it('survive a relaunch', async () => {
    const { services } = await launchWithDrafts();

    expect(await readDraftsAfterRelaunch(services)).toEqual([
      EDIT_DRAFT,
      NEW_DRAFT,
    ]);
  });

  it.each([
    [
      'saving a new entry',
      saveJournalEntry(createEntry({ id: 'new' })),
      EDIT_DRAFT,
    ],
    ['saving an edit', saveJournalEntry({ ...ENTRY, body: 'Snow' }), NEW_DRAFT],
    ['deleting an entry', deleteJournalEntry(ENTRY), NEW_DRAFT],
    [
      'restoring the saved text',
      updateDraft({ ...EDIT_DRAFT, body: ENTRY.body }),
      NEW_DRAFT,
    ],
  ])(
    'lose only the matching draft after %s',
    async (_name, thunk, remainingDraft) => {
      const { store, services } = await launchWithDrafts();

      await store.dispatch(thunk);

      expect(await readDraftsAfterRelaunch(services)).toEqual([remainingDraft]);
    },
  );

  it('are not restored when blank', async () => {
    const { store, services } = await launchWithDrafts();

    await store.dispatch(updateDraft({ ...EDIT_DRAFT, body: '' }));

    expect(await readDraftsAfterRelaunch(services)).toEqual([NEW_DRAFT]);
  });

  it('stay in memory when the write fails', async () => {
    const { store, services } = await launchStore();
    services.storage.failsWrites = true;

    await expect(store.dispatch(updateDraft(NEW_DRAFT))).rejects.toThrow(
      'failsWrites',
    );

    expect(store.getState().drafts).toEqual([NEW_DRAFT]);
  });

  it('stay stored when another draft is too large to store', async () => {
    const { store, services } = await launchWithDrafts();

    await expect(
      store.dispatch(updateDraft({ ...NEW_DRAFT, body: 'a'.repeat(500_000) })),
    ).rejects.toThrow('Only 1 of 2 drafts fit');

    expect(await readDraftsAfterRelaunch(services)).toEqual([EDIT_DRAFT]);
  });
});
