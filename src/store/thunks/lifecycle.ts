import { launchRecordsLoaded } from '../actions';
import { readLaunchRecords } from '../persistence/launchRecords';
import { readRitual } from '../persistence/ritual';
import { selectRitualDate } from '../selectors/calendar';
import { clockRead } from '../slices/calendarSlice';
import { launchFailed } from '../slices/launchSlice';
import { ritualDateChanged } from '../slices/ritualSlice';
import type { AppThunk } from '../store';
import { reconcileDownloads } from './downloads';
import { syncReminders } from './reminders';
import { logTimerSession } from './timer';

/** Never rejects: `launch.status` reports a failure. */
export function launchApp(): AppThunk {
  return async (dispatch, getState, { clock, database }) => {
    dispatch(clockRead(clock.toLocalTime(clock.getNowMs())));
    const records = await readLaunchRecords(
      database,
      selectRitualDate(getState()),
    ).catch(() => 'readFailed' as const);
    if (records === 'readFailed' || records === 'newerSchema') {
      dispatch(launchFailed(records));
      return;
    }
    dispatch(launchRecordsLoaded(records));
    // The next launch repeats whichever of these fails.
    await Promise.allSettled([
      records.unfinishedTimerSession &&
        dispatch(logTimerSession(records.unfinishedTimerSession)),
      dispatch(reconcileDownloads()),
    ]);
  };
}

/** Never rejects: `launch.status` reports a failed read of the new date's ritual. */
export function refreshCalendar(): AppThunk {
  return (dispatch, getState, { clock, database }) => {
    dispatch(clockRead(clock.toLocalTime(clock.getNowMs())));
    const ritualDate = selectRitualDate(getState());
    if (ritualDate === getState().ritual.date) {
      return Promise.resolve();
    }
    return database
      .runExclusive(async () => {
        dispatch(ritualDateChanged(await readRitual(database, ritualDate)));
      })
      .catch(() => {
        // "Delete all my data" aborts the read and resets the status to 'loading'.
        if (getState().launch.status === 'ready') {
          dispatch(launchFailed('readFailed'));
        }
      });
  };
}

/**
 * Catches up with the clock, the store and the notification permission. Never
 * rejects: the next call repeats whichever step fails.
 */
export function syncWithDevice(): AppThunk {
  return async (dispatch, _getState, { billing }) => {
    await Promise.allSettled([
      dispatch(refreshCalendar()),
      billing.reconcileOwnership(),
      dispatch(syncReminders()),
    ]);
  };
}
