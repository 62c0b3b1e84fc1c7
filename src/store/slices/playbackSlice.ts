import { createSlice } from '@reduxjs/toolkit';
import type { EpisodePositions } from '../../types/records';
import { launchRecordsLoaded } from '../actions';

interface PlaybackState {
  trackId: string | null;
  episodePositions: EpisodePositions;
}

const initialState: PlaybackState = { trackId: null, episodePositions: {} };

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    trackStopped(state) {
      state.trackId = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(launchRecordsLoaded, (state, { payload }) => {
      state.episodePositions = payload.episodePositions ?? {};
    }),
  selectors: {
    /** The track that the now-playing bar shows. */
    selectNowPlayingTrackId: state => state.trackId,
  },
});

export const { trackStopped } = playbackSlice.actions;
export const { selectNowPlayingTrackId } = playbackSlice.selectors;
