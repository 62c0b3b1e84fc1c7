import {
  clampPositionSec,
  getPlayedSec,
  isSessionComplete,
} from '../../domain/listening';
import { FIXED_KEYS } from '../persistence/keys';
import { selectPlayback } from '../selectors/playback';
import {
  episodePositionsSaved,
  playbackChanged,
} from '../slices/playbackSlice';
import type { AppThunk } from '../store';
import { logSession } from './sessions';

/** A killed process loses at most this much of an episode's position. */
const POSITION_SAVE_INTERVAL_SEC = 10;

function saveEpisodePosition(trackId: string, positionSec: number): AppThunk {
  return (dispatch, getState, { database }) =>
    database.runExclusive(async ({ writeRecords }) => {
      const positions = {
        ...getState().playback.episodePositions,
        [trackId]: Math.floor(positionSec),
      };
      await writeRecords({ [FIXED_KEYS.episodePositions]: positions });
      dispatch(episodePositionsSaved(positions));
    });
}

/**
 * Stores an episode's position or a completed meditation's session. It queues
 * the write before it returns. Never rejects: `hasSaveFailed` reports a failure.
 */
export function savePlayback(): AppThunk {
  return async (dispatch, getState) => {
    const playback = selectPlayback(getState());
    if (playback === null) {
      return;
    }
    const { track, session, positionSec, playedSec } = playback;
    let hasSaveFailed = false;
    try {
      if (track.type === 'episode') {
        await dispatch(saveEpisodePosition(track.id, positionSec));
      } else if (isSessionComplete(track, playedSec)) {
        await dispatch(
          logSession({ ...session, durationSec: Math.round(playedSec) }),
        );
      }
    } catch {
      hasSaveFailed = true;
    }
    if (selectPlayback(getState())?.session.id === session.id) {
      dispatch(playbackChanged({ hasSaveFailed }));
    }
  };
}

/** Takes a position from the audio player, and saves whatever has become due. */
export function reportPosition(reportedSec: number): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const previous = selectPlayback(getState());
    if (previous === null) {
      return;
    }
    const { track } = previous;
    const nowMs = clock.getNowMs();
    const positionSec = clampPositionSec(reportedSec, track.durationSec);
    const playingMs = Math.max(0, nowMs - (previous.reportedAtMs ?? nowMs));
    const playedSec =
      previous.playedSec +
      getPlayedSec(previous.positionSec, positionSec, playingMs / 1000);
    dispatch(
      playbackChanged({
        positionSec,
        playedSec,
        reportedAtMs: previous.status === 'playing' ? nowMs : null,
        advancedAtMs:
          positionSec === previous.positionSec ? previous.advancedAtMs : nowMs,
      }),
    );

    const isSaveDue =
      track.type === 'episode'
        ? Math.floor(positionSec / POSITION_SAVE_INTERVAL_SEC) !==
          Math.floor(previous.positionSec / POSITION_SAVE_INTERVAL_SEC)
        : isSessionComplete(track, playedSec) &&
          !isSessionComplete(track, previous.playedSec);
    if (isSaveDue) {
      dispatch(savePlayback());
    }
  };
}
