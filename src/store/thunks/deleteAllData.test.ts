import { setLocalTime } from '../../../test/helpers/createTestServices';
import { delayMethod } from '../../../test/helpers/delayMethod';
import { launchStore } from '../../../test/helpers/launchStore';
import { listDeviceData } from '../../../test/helpers/listDeviceData';
import {
  createProfileWithReminder,
  listScheduledReminders,
} from '../../../test/helpers/reminders';
import { getTrack } from '../../catalog/trackQueries';
import { deleteAllData } from './deleteAllData';
import { downloadTrack } from './downloads';
import { updateDraft } from './drafts';
import { createJournalEntry, saveJournalEntry } from './journal';
import { exportJournal } from './journalExport';
import { importJournal } from './journalImport';
import { launchApp, syncWithDevice } from './lifecycle';
import { sendStoreRequest, subscribeToOwnership } from './purchase';
import { setReminderTime, syncReminders } from './reminders';
import { startTimer } from './startTimer';
import { startTrack } from './startTrack';

const EPISODE = getTrack('vata-space-and-air');
/** Longer than every delay, checkpoint interval and download in these tests. */
const SETTLE_MS = 60_000;

async function launchWithData() {
  const { store, services } = await launchStore({
    records: { profile: createProfileWithReminder() },
  });
  const entry = createJournalEntry(services.clock, {
    type: 'gratitude',
    body: 'Warm tea',
    localDate: '2026-12-21',
    sessionId: null,
  });
  store.dispatch(saveJournalEntry(entry));
  store.dispatch(syncReminders());
  store.dispatch(downloadTrack(getTrack('pitta-fire-and-water')));
  store.dispatch(exportJournal());
  store.dispatch(sendStoreRequest('buy'));
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  return { store, services, entry };
}

function deleteAndSettle(store) {
  return Promise.all([
    store.dispatch(deleteAllData()),
    jest.advanceTimersByTimeAsync(SETTLE_MS),
  ]);
}

describe('deleteAllData', () => {
  it('leaves nothing after the relaunch', async () => {
    const { store, services } = await launchWithData();

    await deleteAndSettle(store);
    await store.dispatch(launchApp());
    await store.dispatch(syncWithDevice());

    expect(listDeviceData(services)).toEqual([]);
  });

  it('leaves a purchase locked until it is restored', async () => {
    const { store } = await launchWithData();
    store.dispatch(subscribeToOwnership());

    await deleteAndSettle(store);
    await store.dispatch(syncWithDevice());

    expect(store.getState().profile.lifetimeUnlocked).toBe(false);
    expect(await store.dispatch(sendStoreRequest('restore'))).toBe(true);
  });

  it('succeeds on a full disk', async () => {
    const { store, services } = await launchWithData();
    jest
      .spyOn(services.storage, 'setMany')
      .mockRejectedValue(new Error('ENOSPC'));

    await deleteAndSettle(store);

    expect(listDeviceData(services)).toEqual([]);
  });
});

describe('deleteAllData with work in flight', () => {
  it.each([
    [
      'an entry write',
      'storage',
      'setMany',
      entry => saveJournalEntry({ ...entry, body: 'Edited' }),
    ],
    [
      'a draft write',
      'storage',
      'setMany',
      entry => updateDraft({ target: { entry }, body: 'Edited' }),
    ],
    ['a restore', 'billing', 'restore', () => sendStoreRequest('restore')],
    [
      'a reminder write',
      'storage',
      'setMany',
      () => setReminderTime('night', '22:00'),
    ],
    [
      'a reminder sync',
      'reminderScheduler',
      'hasPermission',
      () => syncReminders(),
    ],
    [
      "a download's rename",
      'fileDownloader',
      'moveFile',
      () => downloadTrack(EPISODE),
    ],
  ])(
    'leaves nothing during %s',
    async (_name, serviceName, methodName, createThunk) => {
      const { store, services, entry } = await launchWithData();
      delayMethod(services[serviceName], methodName, 5000);
      const work = Promise.allSettled([store.dispatch(createThunk(entry))]);
      await jest.advanceTimersByTimeAsync(2000);

      await deleteAndSettle(store);
      await work;

      expect(listDeviceData(services)).toEqual([]);
    },
  );

  it('reports no failed read when the ritual date changes meanwhile', async () => {
    const { store, services } = await launchWithData();
    delayMethod(services.storage, 'clear', 5000);
    store.dispatch(deleteAllData());
    await jest.advanceTimersByTimeAsync(2000);

    setLocalTime(services, '2026-12-22T04:00');
    store.dispatch(syncWithDevice());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(store.getState().launch.status).toBe('loading');
  });

  it('leaves nothing of a partial and a queued download', async () => {
    const { store, services } = await launchWithData();
    store.dispatch(downloadTrack(EPISODE));
    store.dispatch(downloadTrack(getTrack('kapha-earth-and-water')));
    await jest.advanceTimersByTimeAsync(500);

    await deleteAndSettle(store);

    expect(listDeviceData(services)).toEqual([]);
  });

  it('leaves no file of an export that finishes after the temporary files are deleted', async () => {
    const { store, services } = await launchWithData();
    const { fileSharing } = services;
    jest
      .spyOn(fileSharing, 'deleteTemporaryFiles')
      .mockImplementationOnce(async () => {
        fileSharing.temporaryFiles.clear();
        await store.dispatch(exportJournal());
      });

    await deleteAndSettle(store);

    expect(listDeviceData(services)).toEqual([]);
  });

  it('imports nothing from a file that finishes loading afterwards', async () => {
    const { store, services } = await launchWithData();
    const [text] = services.fileSharing.temporaryFiles.values();
    services.fileSharing.pickedFile = { text, sizeBytes: text.length };
    delayMethod(services.fileSharing, 'pickTextFile', 5000);
    store.dispatch(importJournal());

    await deleteAndSettle(store);

    expect(listDeviceData(services)).toEqual([]);
  });

  it('schedules nothing for a sync that starts while the records are being deleted', async () => {
    const { store, services } = await launchWithData();
    delayMethod(services.storage, 'clear', 5000);
    setTimeout(() => store.dispatch(syncReminders()), 2000);

    await deleteAndSettle(store);

    expect(listScheduledReminders(services)).toEqual([]);
  });

  describe.each([
    ['a timer', () => startTimer()],
    ['an episode', () => startTrack(EPISODE)],
  ])('while %s plays', (_name, createThunk) => {
    async function deleteDuringPlayback() {
      const { store, services } = await launchWithData();
      store.dispatch(createThunk());
      await jest.advanceTimersByTimeAsync(20_000);
      await deleteAndSettle(store);
      return services;
    }

    it('stops the audio and the background timer', async () => {
      const { audioPlayer, backgroundTimer } = await deleteDuringPlayback();

      expect(audioPlayer.channels.size).toBe(0);
      expect(backgroundTimer.isRunning).toBe(false);
    });

    it('leaves no session or position', async () => {
      expect(listDeviceData(await deleteDuringPlayback())).toEqual([]);
    });
  });
});

describe.each([
  ['fileDownloader', 'deleteFile'],
  ['reminderScheduler', 'replaceReminders'],
  ['fileSharing', 'deleteTemporaryFiles'],
  ['storage', 'clear'],
])('deleteAllData when %s.%s fails', (serviceName, methodName) => {
  async function failDeletion() {
    const { store, services } = await launchWithData();
    jest
      .spyOn(services[serviceName], methodName)
      .mockRejectedValueOnce(new Error('EIO'));
    await expect(store.dispatch(deleteAllData())).rejects.toThrow('EIO');
    return { store, services };
  }

  it('keeps the profile', async () => {
    const { store } = await failDeletion();

    expect(store.getState().profile.primaryDosha).toBe('pitta');
  });

  it("keeps the profile's reminders scheduled", async () => {
    const { services } = await failDeletion();

    expect(listScheduledReminders(services)).toEqual(['morning 06:15']);
  });

  it('leaves nothing after a retry', async () => {
    const { store, services } = await failDeletion();

    await deleteAndSettle(store);

    expect(listDeviceData(services)).toEqual([]);
  });
});
