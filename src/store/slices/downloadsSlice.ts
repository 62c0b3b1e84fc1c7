import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { findTrack } from '../../catalog/trackQueries';
import type { Download } from '../../types/records';
import { launchRecordsLoaded } from '../actions';

interface DownloadsState {
  /** In the order in which they were first requested. */
  records: Download[];
  /** Of the one record whose status is 'downloading'. */
  receivedBytes: number;
}

const initialState: DownloadsState = { records: [], receivedBytes: 0 };

export function upsertDownload(
  records: readonly Download[],
  download: Download,
): Download[] {
  return records.some(record => record.contentId === download.contentId)
    ? records.map(record =>
        record.contentId === download.contentId ? download : record,
      )
    : [...records, download];
}

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadChanged(state, { payload }: PayloadAction<Download>) {
      state.records = upsertDownload(state.records, payload);
      if (payload.status === 'downloading') {
        state.receivedBytes = 0;
      }
    },
    bytesReceived(state, { payload }: PayloadAction<number>) {
      state.receivedBytes = payload;
    },
    downloadRemoved(state, { payload }: PayloadAction<string>) {
      state.records = state.records.filter(
        download => download.contentId !== payload,
      );
    },
    allDownloadsRemoved: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(launchRecordsLoaded, (state, { payload }) => {
      const knownDownloads = (payload.downloads ?? []).filter(download =>
        findTrack(download.contentId),
      );
      // No download survives the process, so an unfinished one has failed.
      state.records = knownDownloads.map(download =>
        download.status === 'done'
          ? download
          : { ...download, status: 'failed' },
      );
    }),
});

export const {
  allDownloadsRemoved,
  bytesReceived,
  downloadChanged,
  downloadRemoved,
} = downloadsSlice.actions;
