import { launchStore } from '../../../test/helpers/launchStore';
import { getStoredRecord } from '../../../test/helpers/storedRecords';
import {
  advanceSeconds,
  completeDownload,
  EPISODE,
  LOCKED_MEDITATION,
  MEDITATION,
} from '../../../test/helpers/tracks';
import {
  selectDownload,
  selectDownloadedBytes,
  selectDownloadPercent,
  selectDownloads,
} from '../selectors/downloads';
import { downloadTrack, removeAllDownloads, removeDownload } from './downloads';

const FILE_PATH = 'meditations-still-water.m4a';
const FAULTS = [
  'notFound',
  'serverError',
  'htmlPage',
  'truncatedBody',
  'stalledConnection',
  'fullDisk',
];

function listStatuses(store) {
  return selectDownloads(store.getState()).map(({ status }) => status);
}

function listFiles({ fileDownloader }) {
  return [...fileDownloader.files.keys()];
}

function removeTrackDownload(store, track) {
  return store.dispatch(
    removeDownload(selectDownload(store.getState(), track.id)),
  );
}

async function launchAndDownload(tracks, durationSec, fault = null) {
  const { store, services } = await launchStore();
  services.fileDownloader.fault = fault;
  tracks.forEach(track => store.dispatch(downloadTrack(track)));
  await advanceSeconds(durationSec);
  return { store, services };
}

async function relaunchStore(services) {
  jest.clearAllTimers();
  return (await launchStore({}, services)).store;
}

describe('downloadTrack', () => {
  it('stores the finished record', async () => {
    const { services } = await launchAndDownload([MEDITATION], 1);

    expect(getStoredRecord(services, 'downloads')).toEqual([
      {
        contentId: 'still-water',
        localUri: FILE_PATH,
        bytes: MEDITATION.audioBytes,
        status: 'done',
      },
    ]);
    expect(listFiles(services)).toEqual([FILE_PATH]);
  });

  it.each([
    [0.5, ['downloading', 'queued']],
    [1.5, ['done', 'downloading']],
    [2, ['done', 'done']],
  ])(
    'runs one download at a time: after %d s, %j',
    async (durationSec, expectedStatuses) => {
      const { store } = await launchAndDownload(
        [MEDITATION, EPISODE],
        durationSec,
      );

      expect(listStatuses(store)).toEqual(expectedStatuses);
    },
  );

  it('reports progress', async () => {
    const { store } = await launchAndDownload([MEDITATION], 0.5);

    const state = store.getState();
    expect(
      selectDownloadPercent(state, selectDownload(state, MEDITATION.id)),
    ).toBe(50);
  });

  it('counts only finished downloads as used space', async () => {
    const { store } = await launchAndDownload([MEDITATION, EPISODE], 1.5);

    expect(selectDownloadedBytes(store.getState())).toBe(MEDITATION.audioBytes);
  });

  it('makes one request for a double tap', async () => {
    const { services } = await launchAndDownload([MEDITATION, MEDITATION], 2);

    expect(services.fileDownloader.requestedPaths).toHaveLength(1);
  });

  it('ignores a locked track', async () => {
    const { store } = await launchAndDownload([LOCKED_MEDITATION], 1);

    expect(listStatuses(store)).toEqual([]);
  });

  it('has no timeout while a slow network delivers bytes', async () => {
    const { store, services } = await launchStore();
    services.network.condition = 'slow';

    store.dispatch(downloadTrack(MEDITATION));
    await advanceSeconds(60);

    expect(listStatuses(store)).toEqual(['done']);
  });

  it.each(FAULTS)('fails and leaves no file after %s', async fault => {
    const { store, services } = await launchAndDownload(
      [MEDITATION],
      21,
      fault,
    );

    expect(listStatuses(store)).toEqual(['failed']);
    expect(listFiles(services)).toEqual([]);
  });

  it.each(FAULTS)('succeeds on a retry after %s', async fault => {
    const { store, services } = await launchAndDownload(
      [MEDITATION],
      21,
      fault,
    );
    services.fileDownloader.fault = null;

    await completeDownload(store, MEDITATION);

    expect(listStatuses(store)).toEqual(['done']);
  });

  it('fails and leaves no file when its record cannot be stored', async () => {
    const { store, services } = await launchStore();
    services.storage.failsWrites = true;

    await completeDownload(store, MEDITATION);

    expect(listStatuses(store)).toEqual(['failed']);
    expect(listFiles(services)).toEqual([]);
  });
});

describe('removeDownload', () => {
  it.each([
    ['running', 0.5],
    ['finished', 1],
  ])(
    'leaves no record or file of a %s download',
    async (_name, durationSec) => {
      const { store, services } = await launchAndDownload(
        [MEDITATION],
        durationSec,
      );

      await removeTrackDownload(store, MEDITATION);
      await advanceSeconds(1);

      expect(getStoredRecord(services, 'downloads')).toEqual([]);
      expect(listFiles(services)).toEqual([]);
    },
  );

  it('never requests a cancelled queued download', async () => {
    const { store, services } = await launchAndDownload(
      [MEDITATION, EPISODE],
      0.5,
    );

    await removeTrackDownload(store, EPISODE);
    await advanceSeconds(2);

    expect(services.fileDownloader.requestedPaths).toEqual([
      'meditations/still-water.m4a',
    ]);
  });

  it('allows a restart straight after a cancellation', async () => {
    const { store, services } = await launchAndDownload([MEDITATION], 0.5);

    removeTrackDownload(store, MEDITATION);
    await completeDownload(store, MEDITATION);

    expect(listStatuses(store)).toEqual(['done']);
    expect(listFiles(services)).toEqual([FILE_PATH]);
  });
});

describe('removeAllDownloads', () => {
  it.each([0, 0.5, 1.5, 2])(
    'leaves no file and no later write when called after %d s',
    async durationSec => {
      const { store, services } = await launchAndDownload(
        [MEDITATION, EPISODE],
        durationSec,
      );

      await store.dispatch(removeAllDownloads());
      services.storage.entries.clear();
      await advanceSeconds(30);

      expect(listFiles(services)).toEqual([]);
      expect(services.storage.entries.size).toBe(0);
    },
  );

  it('discards a download whose file is being renamed', async () => {
    const { store, services } = await launchAndDownload([MEDITATION], 0.5);
    const { moveFile } = services.fileDownloader;
    services.fileDownloader.moveFile = (...paths) => {
      store.dispatch(removeAllDownloads());
      return moveFile(...paths);
    };

    await advanceSeconds(1);

    expect(listStatuses(store)).toEqual([]);
    expect(listFiles(services)).toEqual([]);
  });
});

describe('reconcileDownloads at launch', () => {
  it('keeps a finished download', async () => {
    const { services } = await launchAndDownload([MEDITATION], 1);

    expect(listStatuses(await relaunchStore(services))).toEqual(['done']);
    expect(listFiles(services)).toEqual([FILE_PATH]);
  });

  it('fails a killed download and deletes its partial file', async () => {
    const { services } = await launchAndDownload([MEDITATION], 0.5);

    expect(listStatuses(await relaunchStore(services))).toEqual(['failed']);
    expect(listFiles(services)).toEqual([]);
  });

  it('allows a retry of a killed download', async () => {
    const { services } = await launchAndDownload([MEDITATION], 0.5);
    const store = await relaunchStore(services);

    await completeDownload(store, MEDITATION);

    expect(listStatuses(store)).toEqual(['done']);
  });

  it('fails a download whose file has vanished', async () => {
    const { services } = await launchAndDownload([MEDITATION], 1);
    services.fileDownloader.files.clear();

    expect(listStatuses(await relaunchStore(services))).toEqual(['failed']);
  });

  it.each([
    ['a replaced recording', 'still-water', ['failed']],
    ['a track that left the catalog', 'retired-track', []],
  ])('deletes the file of %s', async (_name, contentId, expectedStatuses) => {
    const { services } = await launchStore({
      records: {
        downloads: [
          { contentId, localUri: FILE_PATH, bytes: 7, status: 'done' },
        ],
      },
    });
    services.fileDownloader.files.set(FILE_PATH, 7);

    expect(listStatuses(await relaunchStore(services))).toEqual(
      expectedStatuses,
    );
    expect(listFiles(services)).toEqual([]);
  });
});
