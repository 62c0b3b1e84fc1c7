import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSessionComplete } from '../../domain/listening';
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
  selectors: {
    selectPlayback: state => state.current,
    /** null unless `trackId` is the current track. */
    selectPlaybackStatus: ({ current }, trackId: string) =>
      current?.track.id === trackId ? current.status : null,
    selectIsBuffering: ({ current }) =>
      current?.status === 'playing' && current.isBuffering,
    selectHasSaveFailed: ({ current }) => current?.hasSaveFailed ?? false,
    /** Whole seconds, so that a subscriber renders once a second. */
    selectPositionSec: ({ current }) => Math.floor(current?.positionSec ?? 0),
    /** The session of a meditation that has ended with enough of it played. */
    selectCompletedSession: ({ current }) =>
      current?.status === 'ended' &&
      isSessionComplete(current.track, current.playedSec)
        ? current.session
        : null,
    /** The track that the now-playing bar shows. A completed session stays, to offer its note. */
    selectNowPlayingTrackId: ({ current }) =>
      current !== null &&
      (current.status !== 'ended' ||
        isSessionComplete(current.track, current.playedSec))
        ? current.track.id
        : null,
    selectEpisodePositionSec: (state, trackId: string) =>
      state.episodePositions[trackId] ?? 0,
  },
});

export const {
  episodePositionsSaved,
  playbackChanged,
  trackOpened,
  trackStopped,
} = playbackSlice.actions;
export const {
  selectCompletedSession,
  selectEpisodePositionSec,
  selectHasSaveFailed,
  selectIsBuffering,
  selectNowPlayingTrackId,
  selectPlayback,
  selectPlaybackStatus,
  selectPositionSec,
} = playbackSlice.selectors;
