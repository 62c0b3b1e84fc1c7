import { isAtEnd } from '../../domain/listening';
import type { Track } from '../../types/content';
import {
  selectEpisodePositionSec,
  selectPlaybackStatus,
} from '../selectors/playback';
import { selectCanAccess } from '../selectors/profile';
import { trackOpened } from '../slices/playbackSlice';
import type { AppThunk } from '../store';
import { resumeTrack } from './playback';
import { createSession } from './sessions';
import { stopAllAudio } from './stopAllAudio';

/** Starts a new playback of `track`, unless one is already in progress. */
export function startTrack(track: Track): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const status = selectPlaybackStatus(getState(), track.id);
    if (
      (status !== null && status !== 'ended') ||
      !selectCanAccess(getState(), track)
    ) {
      return;
    }
    const savedSec = selectEpisodePositionSec(getState(), track.id);
    const isReplay = status === 'ended' || isAtEnd(savedSec, track.durationSec);
    dispatch(stopAllAudio());
    dispatch(
      trackOpened({
        track,
        positionSec: isReplay ? 0 : savedSec,
        session: createSession(clock, 'guided', track.id),
      }),
    );
    dispatch(resumeTrack());
  };
}
