import type { DailyReminder } from '../domain/reminders';
import type { TimeOfDay } from '../types/ayurveda';

export type ReminderPressListener = (moment: TimeOfDay) => void;

export interface ReminderScheduler {
  /** Also false before the first prompt, which Android cannot tell from a denial. */
  hasPermission(): Promise<boolean>;
  /** Prompts when the system still allows it. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Afterwards exactly `reminders` are scheduled. Overlapping calls apply in call order. */
  replaceReminders(reminders: readonly DailyReminder[]): Promise<void>;
  /** Also delivers the tap that launched the app. Returns the function that removes `listener`. */
  addPressListener(listener: ReminderPressListener): () => void;
}
