import {
  DEFAULT_REMINDER_TIMES,
  listDailyReminders,
} from '../../domain/reminders';
import type { TimeOfDay } from '../../types/ayurveda';
import { FIXED_KEYS } from '../persistence/keys';
import { profileSaved } from '../slices/profileSlice';
import {
  permissionAnswered,
  permissionChecked,
  syncEnded,
} from '../slices/remindersSlice';
import type { AppThunk } from '../store';

/**
 * Makes the scheduled reminders match the profile and the permission. Never
 * rejects: `reminders.hasSyncFailed` reports a failure.
 */
export function syncReminders(): AppThunk {
  return async (dispatch, getState, { reminderScheduler }) => {
    try {
      dispatch(permissionChecked(await reminderScheduler.hasPermission()));
      // No await separates this read from the call, so the last call has the latest times.
      const { profile, reminders } = getState();
      await reminderScheduler.replaceReminders(
        reminders.hasPermission && !reminders.isSuspended
          ? listDailyReminders(profile.reminderTimes)
          : [],
      );
      dispatch(syncEnded('succeeded'));
    } catch {
      dispatch(syncEnded('failed'));
    }
  };
}

/** `time` is "HH:mm", or null to switch the reminder off. */
export function setReminderTime(
  moment: TimeOfDay,
  time: string | null,
): AppThunk {
  return async (dispatch, getState, { database }) => {
    // Merged inside the task, so that concurrent changes to two moments both survive.
    await database.runExclusive(async ({ writeRecords }) => {
      const { profile } = getState();
      const nextProfile = {
        ...profile,
        reminderTimes: { ...profile.reminderTimes, [moment]: time },
      };
      await writeRecords({ [FIXED_KEYS.profile]: nextProfile });
      dispatch(profileSaved(nextProfile));
    });
    await dispatch(syncReminders());
  };
}

/** Asks for permission first. After a denial the reminder stays off. */
export function enableReminder(moment: TimeOfDay): AppThunk {
  return async (dispatch, getState, { reminderScheduler }) => {
    const isGranted = await reminderScheduler.requestPermission();
    dispatch(permissionAnswered(isGranted));
    if (isGranted) {
      const storedTime = getState().profile.reminderTimes[moment];
      await dispatch(
        setReminderTime(moment, storedTime ?? DEFAULT_REMINDER_TIMES[moment]),
      );
    }
  };
}
