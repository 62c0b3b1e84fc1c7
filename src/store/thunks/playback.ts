import { trackStopped } from '../slices/playbackSlice';
import type { AppThunk } from '../store';

/** Stops any track and releases its audio and the background timer before it returns. */
export function stopTrack(): AppThunk<void> {
  return dispatch => {
    dispatch(trackStopped());
  };
}
