import type { TimeOfDay } from '../../types/ayurveda';
import type { RootState } from '../store';

/** null while the reminder is off. Without permission every reminder is off. */
export function selectReminderTime(
  { profile, reminders }: RootState,
  moment: TimeOfDay,
): string | null {
  return reminders.hasPermission ? profile.reminderTimes[moment] : null;
}

export function selectHasStoredReminder({ profile }: RootState): boolean {
  return Object.values(profile.reminderTimes).some(time => time !== null);
}

/** A missing permission counts as denied only once the user has asked for a reminder. */
export function selectIsPermissionDenied(state: RootState): boolean {
  const { hasPermission, hasRequestedPermission } = state.reminders;
  return (
    !hasPermission && (hasRequestedPermission || selectHasStoredReminder(state))
  );
}
