import type { TimerSettings } from '../../types/records';
import { FIXED_KEYS } from '../persistence/keys';
import { timerSettingsChanged } from '../slices/timerSlice';
import type { AppThunk } from '../store';

/** Applies `changes` before the write, so that the timer stays usable when storage fails. */
export function updateTimerSettings(changes: Partial<TimerSettings>): AppThunk {
  return (dispatch, getState, { database }) => {
    dispatch(timerSettingsChanged(changes));
    return database.runExclusive(({ writeRecords }) =>
      writeRecords({ [FIXED_KEYS.timerSettings]: getState().timer.settings }),
    );
  };
}
