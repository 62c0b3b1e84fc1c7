import { allDataDeleted } from '../actions';
import { remindersResumed, remindersSuspended } from '../slices/remindersSlice';
import type { AppThunk } from '../store';
import { removeAllDownloads } from './downloads';
import { syncReminders } from './reminders';
import { stopAllAudio } from './stopAllAudio';

/**
 * Rejects at the first step that fails. Every step can be repeated, and the
 * records go last, so an unfinished deletion never looks like a fresh install.
 */
export function deleteAllData(): AppThunk {
  return async (
    dispatch,
    _getState,
    { database, fileSharing, reminderScheduler },
  ) => {
    dispatch(stopAllAudio());
    // Otherwise a sync during the later steps would schedule the reminders again.
    dispatch(remindersSuspended());
    try {
      await dispatch(removeAllDownloads());
      await reminderScheduler.replaceReminders([]);
      await fileSharing.deleteTemporaryFiles();
      await database.deleteAllRecords();
    } catch (error) {
      // The profile still has its reminder times, and Settings shows them as on.
      dispatch(remindersResumed());
      await dispatch(syncReminders());
      throw error;
    }
    dispatch(allDataDeleted());
    // A running export can write its file until `deleteAllRecords` starts.
    await fileSharing.deleteTemporaryFiles();
  };
}
