import { clampPositionSec } from '../../domain/listening';
import { selectPlayback } from '../selectors/playback';
import { selectCanAccess } from '../selectors/profile';
import { playbackChanged, trackStopped } from '../slices/playbackSlice';
import type { AppThunk } from '../store';
import { savePlayback } from './playbackProgress';
import {
  handlePause,
  loadChannel,
  releaseChannel,
  setPlaybackStatus,
  TRACK_CHANNEL_ID,
} from './trackChannel';

/** Plays the current track from its position. It also retries an unavailable one. */
export function resumeTrack(): AppThunk<void> {
  return (dispatch, getState, { audioPlayer }) => {
    const playback = selectPlayback(getState());
    if (playback?.status !== 'paused' && playback?.status !== 'unavailable') {
      return;
    }
    dispatch(setPlaybackStatus('playing'));
    if (playback.sourceKind === null) {
      dispatch(loadChannel());
    } else {
      audioPlayer.play(TRACK_CHANNEL_ID);
    }
  };
}

export function pauseTrack(): AppThunk<void> {
  return (dispatch, getState, { audioPlayer }) => {
    if (selectPlayback(getState())?.status === 'playing') {
      audioPlayer.pause(TRACK_CHANNEL_ID);
      dispatch(handlePause());
    }
  };
}

export function seekTrack(targetSec: number): AppThunk<void> {
  return (dispatch, getState, { audioPlayer, clock }) => {
    const playback = selectPlayback(getState());
    if (playback === null) {
      return;
    }
    const { durationSec } = playback.track;
    const positionSec = clampPositionSec(targetSec, durationSec);
    const nowMs = clock.getNowMs();
    dispatch(
      playbackChanged({
        positionSec,
        reportedAtMs: playback.status === 'playing' ? nowMs : null,
        advancedAtMs: nowMs,
      }),
    );
    if (positionSec === durationSec) {
      dispatch(releaseChannel('ended'));
    } else {
      audioPlayer.seek(TRACK_CHANNEL_ID, positionSec);
      dispatch(savePlayback());
    }
  };
}

/** A negative `offsetSec` skips back. */
export function skipTrack(offsetSec: number): AppThunk<void> {
  return (dispatch, getState) => {
    const positionSec = selectPlayback(getState())?.positionSec ?? 0;
    dispatch(seekTrack(positionSec + offsetSec));
  };
}

/** Stops any track and releases its audio and the background timer before it returns. */
export function stopTrack(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectPlayback(getState()) !== null) {
      dispatch(releaseChannel('paused'));
      dispatch(trackStopped());
    }
  };
}

/** Stops the current track if a refund has locked it. */
export function stopLockedTrack(): AppThunk<void> {
  return (dispatch, getState) => {
    const track = selectPlayback(getState())?.track;
    if (track && !selectCanAccess(getState(), track)) {
      dispatch(stopTrack());
    }
  };
}

/** The track continues after its player closes, unless it has ended or never began. */
export function closeTrackPlayer(trackId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const playback = selectPlayback(getState());
    if (playback?.track.id !== trackId) {
      return;
    }
    const { status, playedSec } = playback;
    if (status === 'ended' || (status !== 'playing' && playedSec === 0)) {
      dispatch(stopTrack());
    }
  };
}
