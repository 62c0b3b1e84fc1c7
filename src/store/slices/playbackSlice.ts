import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Track } from '../../types/content';
import type { EpisodePositions, Session } from '../../types/records';
import { launchRecordsLoaded } from '../actions';
import { downloadChanged } from './downloadsSlice';

export interface Playback {
  track: Track;
  /** 'unavailable' means that the stream failed or timed out. */
  status: 'playing' | 'paused' | 'unavailable' | 'ended';
  /** What the audio channel holds. null while there is no channel. */
  sourceKind: 'file' | 'stream' | null;
  isBuffering: boolean;
  positionSec: number;
  /** Excludes whatever a seek skipped. */
  playedSec: number;
  /** When `positionSec` was reported. null if nothing has played since. */
  reportedAtMs: number | null;
  /** When `positionSec` last changed, or playing last began. */
  advancedAtMs: number;
  /** Its id also identifies the playback. An episode's is never logged. */
  session: Session;
  hasSaveFailed: boolean;
}

interface PlaybackState {
  current: Playback | null;
  episodePositions: EpisodePositions;
}

const initialState: PlaybackState = { current: null, episodePositions: {} };

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    trackOpened(
      state,
      {
        payload,
      }: PayloadAction<Pick<Playback, 'track' | 'positionSec' | 'session'>>,
    ) {
      state.current = {
        ...payload,
        status: 'paused',
        sourceKind: null,
        isBuffering: false,
        playedSec: 0,
        reportedAtMs: null,
        advancedAtMs: 0,
        hasSaveFailed: false,
      };
    },
    playbackChanged(state, { payload }: PayloadAction<Partial<Playback>>) {
      if (state.current !== null) {
        Object.assign(state.current, payload);
      }
    },
    trackStopped(state) {
      state.current = null;
    },
    episodePositionsSaved(state, { payload }: PayloadAction<EpisodePositions>) {
      state.episodePositions = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(launchRecordsLoaded, (state, { payload }) => {
        state.episodePositions = payload.episodePositions ?? {};
      })
      .addCase(downloadChanged, ({ current }, { payload }) => {
        // Paused, because the download can finish long after the user stopped waiting.
        if (
          payload.status === 'done' &&
          current?.track.id === payload.contentId &&
          current.status === 'unavailable'
        ) {
          current.status = 'paused';
        }
      }),
});

export const {
  episodePositionsSaved,
  playbackChanged,
  trackOpened,
  trackStopped,
} = playbackSlice.actions;
