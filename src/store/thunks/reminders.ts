import { permissionChecked } from '../slices/remindersSlice';
import type { AppThunk } from '../store';

export function syncReminders(): AppThunk {
  return async (dispatch, _getState, { reminderScheduler }) => {
    dispatch(permissionChecked(await reminderScheduler.hasPermission()));
  };
}
