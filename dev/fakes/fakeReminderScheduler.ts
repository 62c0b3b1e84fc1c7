import type { DailyReminder } from '../../src/domain/reminders';
import { createReminderPressEmitter } from '../../src/services/reminderPressEmitter';
import type { ReminderScheduler } from '../../src/services/ReminderScheduler';
import type { TimeOfDay } from '../../src/types/ayurveda';

export interface FakeReminderScheduler extends ReminderScheduler {
  /** The system's notification setting, and the user's answer to the prompt. */
  allowsNotifications: boolean;
  failsScheduling: boolean;
  permissionRequestCount: number;
  reminders: readonly DailyReminder[];
  /** Before the app has launched, this is the tap that launches it. */
  pressReminder(moment: TimeOfDay): void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const pressEmitter = createReminderPressEmitter();
  const scheduler: FakeReminderScheduler = {
    allowsNotifications: true,
    failsScheduling: false,
    permissionRequestCount: 0,
    reminders: [],
    hasPermission: async () => scheduler.allowsNotifications,
    async requestPermission() {
      scheduler.permissionRequestCount += 1;
      return scheduler.allowsNotifications;
    },
    async openSystemSettings() {
      scheduler.allowsNotifications = true;
    },
    async replaceReminders(reminders) {
      if (scheduler.failsScheduling) {
        throw new Error('The fake reminder scheduler has failsScheduling set');
      }
      scheduler.reminders = reminders;
    },
    addPressListener: pressEmitter.addListener,
    pressReminder: pressEmitter.emitPress,
  };
  return scheduler;
}
