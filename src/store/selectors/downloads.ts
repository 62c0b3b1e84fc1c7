import type { Download } from '../../types/records';
import type { RootState } from '../store';

export function selectDownloads(state: RootState): Download[] {
  return state.downloads.records;
}

export function selectDownload(
  state: RootState,
  trackId: string,
): Download | undefined {
  return selectDownloads(state).find(({ contentId }) => contentId === trackId);
}

/** A whole number, 0-100. */
export function selectDownloadPercent(
  { downloads }: RootState,
  download: Download | undefined,
): number {
  return download?.status === 'downloading'
    ? Math.floor(Math.min(1, downloads.receivedBytes / download.bytes) * 100)
    : 0;
}

export function selectDownloadedBytes(state: RootState): number {
  return selectDownloads(state)
    .filter(download => download.status === 'done')
    .reduce((total, download) => total + download.bytes, 0);
}
