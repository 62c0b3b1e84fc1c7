import type {
  DailyReminder,
  ReminderScheduler,
} from '../../src/services/ReminderScheduler';
import type { TimeOfDay } from '../../src/types/ayurveda';

export interface FakeReminderScheduler extends ReminderScheduler {
  /** The user's answer to the permission prompt. */
  allowsNotifications: boolean;
  reminders: readonly DailyReminder[];
  pressReminder(moment: TimeOfDay): void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const listeners = new Set<(moment: TimeOfDay) => void>();
  const scheduler: FakeReminderScheduler = {
    allowsNotifications: true,
    reminders: [],
    hasPermission: async () => scheduler.allowsNotifications,
    requestPermission: async () => scheduler.allowsNotifications,
    async openSystemSettings() {
      scheduler.allowsNotifications = true;
    },
    async replaceReminders(reminders) {
      scheduler.reminders = reminders;
    },
    addPressListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressReminder: moment => listeners.forEach(listener => listener(moment)),
  };
  return scheduler;
}
