import {
  createEntry,
  toEntryRecords,
} from '../../../test/helpers/journalEntries';
import { launchStore } from '../../../test/helpers/launchStore';
import { listStoredRecords } from '../../../test/helpers/storedRecords';
import { deleteAllData } from './deleteAllData';
import { exportJournal } from './journalExport';
import { importJournal } from './journalImport';

const ENTRIES = [
  createEntry({ id: 'a', body: '👩‍👩‍👧 🙏🏽\n\n  Two paragraphs. ' }),
  createEntry({ id: 'b', type: 'intention', body: 'ॐ शान्तिः' }),
  createEntry({
    id: 'c',
    type: 'sessionNote',
    sessionId: 's',
    body: '<b>"still"</b> &amp; \\n',
  }),
];

async function exportAndDeleteAllData() {
  const app = await launchStore({ records: toEntryRecords(ENTRIES) });
  const { fileSharing } = app.services;
  await app.store.dispatch(exportJournal());
  const text = fileSharing.temporaryFiles.get(
    'sandhya-journal-2026-12-21.json',
  );
  fileSharing.pickedFile = { text, sizeBytes: Buffer.byteLength(text) };
  await app.store.dispatch(deleteAllData());
  return app;
}

describe('exportJournal', () => {
  it('writes a file that restores identical entries after deleting all data', async () => {
    const { store, services } = await exportAndDeleteAllData();

    await store.dispatch(importJournal());

    expect(listStoredRecords(services, 'journal:')).toEqual(ENTRIES);
  });

  it('writes a file whose second import adds nothing', async () => {
    const { store } = await exportAndDeleteAllData();
    await store.dispatch(importJournal());

    expect(await store.dispatch(importJournal())).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 3,
    });
  });

  it('counts the corrupt records that it omits', async () => {
    const { store } = await launchStore({
      records: { ...toEntryRecords(ENTRIES), 'journal:corrupt': {} },
    });

    expect(await store.dispatch(exportJournal())).toEqual({
      status: 'shared',
      entryCount: 3,
      invalidCount: 1,
      sharedFileCount: 1,
    });
  });

  it('reports a dismissed share sheet', async () => {
    const { store, services } = await launchStore({
      records: toEntryRecords(ENTRIES),
    });
    services.fileSharing.shareOutcome = 'dismissed';

    expect(await store.dispatch(exportJournal())).toMatchObject({
      status: 'dismissed',
      sharedFileCount: 0,
    });
  });

  it('shares no file for an empty journal', async () => {
    const { store, services } = await launchStore();

    await store.dispatch(exportJournal());

    expect(services.fileSharing.temporaryFiles.size).toBe(0);
  });

  it('leaves no file when all data is deleted during the export', async () => {
    const { store, services } = await launchStore({
      records: toEntryRecords(ENTRIES),
    });

    await Promise.allSettled([
      store.dispatch(exportJournal()),
      store.dispatch(deleteAllData()),
    ]);

    expect(services.fileSharing.temporaryFiles.size).toBe(0);
  });
});
