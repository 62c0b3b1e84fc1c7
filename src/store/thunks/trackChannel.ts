import { isAtEnd } from '../../domain/listening';
import type { AudioEvent } from '../../services/AudioPlayer';
import { selectDownload } from '../selectors/downloads';
import { selectPlayback } from '../selectors/playback';
import { playbackChanged, type Playback } from '../slices/playbackSlice';
import type { AppThunk } from '../store';
import { failDownload } from './downloads';
import { reportPosition, savePlayback } from './playbackProgress';
import { findTrackSource } from './trackSource';

export const TRACK_CHANNEL_ID = 'track';

const POLL_INTERVAL_MS = 1000;
/** Applies to loading and to buffering alike. */
const STALL_TIMEOUT_MS = 15_000;

/** The track owns the background timer exactly while its status is 'playing'. */
export function setPlaybackStatus(status: Playback['status']): AppThunk<void> {
  return (dispatch, getState, { backgroundTimer, clock }) => {
    const playback = selectPlayback(getState());
    if (playback === null || playback.status === status) {
      return;
    }
    if (status === 'playing') {
      const nowMs = clock.getNowMs();
      dispatch(
        playbackChanged({ status, reportedAtMs: nowMs, advancedAtMs: nowMs }),
      );
      backgroundTimer.start(() => dispatch(checkProgress()), POLL_INTERVAL_MS);
      return;
    }
    if (playback.status === 'playing') {
      backgroundTimer.stop();
    }
    dispatch(playbackChanged({ status }));
  };
}

/** Loads the current track at its position, from its download if it has one. */
export function loadChannel(): AppThunk {
  return async (dispatch, getState, { audioPlayer, clock }) => {
    const requested = selectPlayback(getState());
    if (requested === null) {
      return;
    }
    const { track, session } = requested;
    audioPlayer.release(TRACK_CHANNEL_ID);
    dispatch(
      playbackChanged({
        sourceKind: null,
        isBuffering: true,
        advancedAtMs: clock.getNowMs(),
      }),
    );
    const { source, sourceKind } = await dispatch(findTrackSource(track));
    const playback = selectPlayback(getState());
    if (playback?.session.id !== session.id || playback.status === 'ended') {
      return;
    }
    dispatch(playbackChanged({ sourceKind }));
    audioPlayer.load(TRACK_CHANNEL_ID, {
      source,
      nowPlaying: { title: track.title, subtitle: track.subtitle },
      onEvent: event => dispatch(handleAudioEvent(event)),
    });
    if (playback.positionSec > 0) {
      audioPlayer.seek(TRACK_CHANNEL_ID, playback.positionSec);
    }
    if (playback.status === 'playing') {
      audioPlayer.play(TRACK_CHANNEL_ID);
    }
  };
}

/** Frees the audio and saves the playback, which keeps its position and played time. */
export function releaseChannel(
  status: Exclude<Playback['status'], 'playing'>,
): AppThunk<void> {
  return (dispatch, _getState, { audioPlayer }) => {
    audioPlayer.release(TRACK_CHANNEL_ID);
    dispatch(playbackChanged({ sourceKind: null }));
    dispatch(setPlaybackStatus(status));
    dispatch(savePlayback());
  };
}

export function handlePause(): AppThunk {
  return async dispatch => {
    dispatch(setPlaybackStatus('paused'));
    await dispatch(pollPosition());
    await dispatch(savePlayback());
  };
}

/** A locked Android phone can drop progress events, so the position is also polled. */
function pollPosition(): AppThunk {
  return async (dispatch, getState, { audioPlayer }) => {
    const playback = selectPlayback(getState());
    const positionSec = await audioPlayer
      .getPositionSec(TRACK_CHANNEL_ID)
      .catch(() => null);
    // Any change in the meantime, such as a seek, makes the reply stale.
    if (positionSec !== null && selectPlayback(getState()) === playback) {
      dispatch(reportPosition(positionSec));
    }
  };
}

function checkProgress(): AppThunk {
  return async (dispatch, getState, { clock }) => {
    await dispatch(pollPosition());
    const playback = selectPlayback(getState());
    if (
      playback?.status !== 'playing' ||
      clock.getNowMs() - playback.advancedAtMs < STALL_TIMEOUT_MS
    ) {
      return;
    }
    if (isAtEnd(playback.positionSec, playback.track.durationSec)) {
      dispatch(releaseChannel('ended'));
    } else if (playback.sourceKind === 'file') {
      // The file is intact: a locked Android phone loads nothing until it is unlocked.
      dispatch(releaseChannel('paused'));
    } else {
      dispatch(handleFailure(playback));
    }
  };
}

/** A failed file falls back to the stream, and a failed stream to a finished download. */
function handleFailure({ track, sourceKind }: Playback): AppThunk<void> {
  return (dispatch, getState) => {
    const download = selectDownload(getState(), track.id);
    const isDownloaded = download?.status === 'done';
    if (sourceKind === 'file' && isDownloaded) {
      dispatch(failDownload(download));
    }
    if (sourceKind === 'file' || isDownloaded) {
      dispatch(loadChannel());
    } else {
      dispatch(releaseChannel('unavailable'));
    }
  };
}

function handleAudioEvent(event: AudioEvent): AppThunk<void> {
  return (dispatch, getState) => {
    const playback = selectPlayback(getState());
    if (playback === null) {
      return;
    }
    switch (event.type) {
      case 'loaded':
        dispatch(playbackChanged({ isBuffering: false }));
        break;
      case 'buffering':
        dispatch(playbackChanged({ isBuffering: event.isBuffering }));
        break;
      case 'progress':
        dispatch(reportPosition(event.positionSec));
        break;
      case 'ended':
        dispatch(reportPosition(playback.track.durationSec));
        dispatch(releaseChannel('ended'));
        break;
      case 'failed':
        dispatch(handleFailure(playback));
        break;
      case 'pausedBySystem':
        dispatch(handlePause());
        break;
      case 'resumedBySystem':
        dispatch(setPlaybackStatus('playing'));
        break;
    }
  };
}
