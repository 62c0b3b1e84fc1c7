import { getTrack } from '../../catalog/trackQueries';
import type { Track } from '../../types/content';
import type { Download } from '../../types/records';
import { downloadFile, throwIfAborted } from '../audio/downloadFile';
import { getDownloadQueue } from '../audio/downloadQueue';
import { FIXED_KEYS } from '../persistence/keys';
import { selectDownload, selectDownloads } from '../selectors/downloads';
import { selectCanAccess } from '../selectors/profile';
import {
  allDownloadsRemoved,
  bytesReceived,
  downloadChanged,
  downloadRemoved,
  upsertDownload,
} from '../slices/downloadsSlice';
import type { AppThunk } from '../store';

/**
 * Never rejects, so that a download can fail or be removed on a full disk.
 * `reconcileDownloads` corrects a stale record at the next launch.
 */
function saveDownloads(): AppThunk {
  return async (_dispatch, getState, { database }) => {
    await Promise.allSettled([
      database.runExclusive(({ writeRecords }) =>
        writeRecords({ [FIXED_KEYS.downloads]: selectDownloads(getState()) }),
      ),
    ]);
  };
}

/** This write must succeed: the next launch deletes a file that no finished record names. */
function finishDownload(download: Download, signal: AbortSignal): AppThunk {
  return (dispatch, getState, { database }) =>
    database.runExclusive(async ({ writeRecords }) => {
      const finishedDownload: Download = { ...download, status: 'done' };
      throwIfAborted(signal);
      await writeRecords({
        [FIXED_KEYS.downloads]: upsertDownload(
          selectDownloads(getState()),
          finishedDownload,
        ),
      });
      throwIfAborted(signal);
      dispatch(downloadChanged(finishedDownload));
    });
}

/** Marks `download` as failed and deletes its file. Never rejects. */
export function failDownload(download: Download): AppThunk {
  return async (dispatch, _getState, { fileDownloader }) => {
    dispatch(downloadChanged({ ...download, status: 'failed' }));
    await Promise.allSettled([
      fileDownloader.deleteFile(download.localUri),
      dispatch(saveDownloads()),
    ]);
  };
}

/** Queues `track`, or retries it. Never rejects: the download's status reports a failure. */
export function downloadTrack(track: Track): AppThunk {
  return async (dispatch, getState, context) => {
    const status = selectDownload(getState(), track.id)?.status;
    if (
      (status !== undefined && status !== 'failed') ||
      !selectCanAccess(getState(), track)
    ) {
      return;
    }
    const { fileDownloader } = context;
    const { abortControllers, enqueueTask } = getDownloadQueue(context);
    const abortController = new AbortController();
    const { signal } = abortController;
    const download: Download = {
      contentId: track.id,
      localUri: track.audioPath.replaceAll('/', '-'),
      bytes: track.audioBytes,
      status: 'queued',
    };

    async function runDownload(): Promise<void> {
      try {
        throwIfAborted(signal);
        dispatch(downloadChanged({ ...download, status: 'downloading' }));
        await downloadFile(fileDownloader, {
          audioPath: track.audioPath,
          filePath: download.localUri,
          expectedBytes: download.bytes,
          signal,
          onProgress: byteCount => dispatch(bytesReceived(byteCount)),
        });
        await dispatch(finishDownload(download, signal));
      } catch {
        await Promise.allSettled([
          signal.aborted
            ? fileDownloader.deleteFile(download.localUri)
            : dispatch(failDownload(download)),
        ]);
      }
    }

    abortControllers.set(track.id, abortController);
    dispatch(downloadChanged(download));
    await Promise.all([dispatch(saveDownloads()), enqueueTask(runDownload)]);
  };
}

/** Cancels or deletes `download`. Never rejects: the next launch deletes a file that remains. */
export function removeDownload({ contentId, localUri }: Download): AppThunk {
  return async (dispatch, _getState, context) => {
    getDownloadQueue(context).abortControllers.get(contentId)?.abort();
    dispatch(downloadRemoved(contentId));
    await Promise.allSettled([
      context.fileDownloader.deleteFile(localUri),
      dispatch(saveDownloads()),
    ]);
  };
}

/**
 * Fails each download whose file is gone or is no longer the catalog's recording.
 * Then deletes every file that no finished download names, such as a partial one.
 */
export function reconcileDownloads(): AppThunk {
  return (dispatch, getState, context) =>
    getDownloadQueue(context).enqueueTask(async () => {
      const { fileDownloader } = context;
      const orphanPaths = new Set(await fileDownloader.listFiles());
      const downloads = selectDownloads(getState());
      for (const download of downloads.filter(
        ({ status }) => status === 'done',
      )) {
        if (
          orphanPaths.has(download.localUri) &&
          download.bytes === getTrack(download.contentId).audioBytes
        ) {
          orphanPaths.delete(download.localUri);
        } else {
          dispatch(downloadChanged({ ...download, status: 'failed' }));
        }
      }
      await Promise.all([...orphanPaths].map(fileDownloader.deleteFile));
    });
}

/** Cancels every download and deletes every file. Once it resolves, none writes again. */
export function removeAllDownloads(): AppThunk {
  return async (dispatch, _getState, context) => {
    getDownloadQueue(context).abortControllers.forEach(abortController =>
      abortController.abort(),
    );
    dispatch(allDownloadsRemoved());
    await Promise.all([
      dispatch(reconcileDownloads()),
      dispatch(saveDownloads()),
    ]);
  };
}
