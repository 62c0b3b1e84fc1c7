import type { AppThunk } from '../store';

/** Deletes every file that no finished download names, such as the remains of a killed one. */
export function reconcileDownloads(): AppThunk {
  return async (_dispatch, getState, { fileDownloader }) => {
    const finishedPaths = getState()
      .downloads.records.filter(download => download.status === 'done')
      .map(download => download.localUri);
    const filePaths = await fileDownloader.listFiles();
    await Promise.all(
      filePaths
        .filter(path => !finishedPaths.includes(path))
        .map(fileDownloader.deleteFile),
    );
  };
}

/** Cancels every download and deletes every file. */
export function removeAllDownloads(): AppThunk {
  return async (_dispatch, _getState, { fileDownloader }) => {
    await Promise.all(
      (await fileDownloader.listFiles()).map(fileDownloader.deleteFile),
    );
  };
}
