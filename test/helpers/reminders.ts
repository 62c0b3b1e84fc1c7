import { createProfile } from '../../dev/scenarios/profile';

export function createProfileWithReminder() {
  return createProfile({
    reminderTimes: { morning: '06:15', midday: null, night: null },
  });
}

/** As "<moment> <HH:mm>". */
export function listScheduledReminders({ reminderScheduler }) {
  return reminderScheduler.reminders.map(
    ({ moment, time }) => `${moment} ${time}`,
  );
}
