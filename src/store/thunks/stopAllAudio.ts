import type { AppThunk } from '../store';
import { stopTrack } from './playback';
import { stopTimer } from './timer';

/** Every practice starts with this, so that only one plays at a time. */
export function stopAllAudio(): AppThunk<void> {
  return dispatch => {
    dispatch(stopTimer());
    dispatch(stopTrack());
  };
}
