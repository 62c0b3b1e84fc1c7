import type { Session } from '../../types/records';
import { FIXED_KEYS } from '../persistence/keys';
import type { AppThunk } from '../store';
import { logSession } from './sessions';

/** Logs `session` and clears its stored progress in the same write. */
export function logTimerSession(session: Session): AppThunk {
  return logSession(session, { [FIXED_KEYS.unfinishedTimerSession]: null });
}

/** Ends any timer and releases its audio and the background timer before it returns. */
export function stopTimer(): AppThunk<void> {
  return (_dispatch, _getState, { backgroundTimer }) => backgroundTimer.stop();
}
