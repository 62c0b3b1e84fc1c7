import { createSlice } from '@reduxjs/toolkit';
import type { Download } from '../../types/records';
import { launchRecordsLoaded } from '../actions';

interface DownloadsState {
  records: Download[];
}

const initialState: DownloadsState = { records: [] };

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(launchRecordsLoaded, (state, { payload }) => {
      // No download survives the process, so an unfinished one has failed.
      state.records = (payload.downloads ?? []).map(download =>
        download.status === 'done'
          ? download
          : { ...download, status: 'failed' },
      );
    }),
  selectors: {
    selectDownloadedBytes: state =>
      state.records
        .filter(download => download.status === 'done')
        .reduce((total, download) => total + download.bytes, 0),
  },
});

export const { selectDownloadedBytes } = downloadsSlice.selectors;
