import type { TimeOfDay } from '../types/ayurveda';

export interface DailyReminder {
  moment: TimeOfDay;
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  /** Prompts when the system still allows it. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Afterwards exactly `reminders` are scheduled. */
  replaceReminders(reminders: readonly DailyReminder[]): Promise<void>;
  /** Also delivers the tap that launched the app. Returns the function that removes `listener`. */
  addPressListener(listener: (moment: TimeOfDay) => void): () => void;
}
