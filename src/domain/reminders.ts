import { TIMES_OF_DAY, type TimeOfDay } from '../types/ayurveda';

export interface DailyReminder {
  moment: TimeOfDay;
  /** Wall-clock "HH:mm". */
  time: string;
  title: string;
  body: string;
}

/** The time that a reminder takes when it is switched on. */
export const DEFAULT_REMINDER_TIMES: Record<TimeOfDay, string> = {
  morning: '07:00',
  midday: '12:00',
  night: '21:00',
};

/** A lock screen shows these, so they contain nothing from the user's records. */
const REMINDER_TEXTS: Record<TimeOfDay, { title: string; body: string }> = {
  morning: {
    title: 'Morning intention',
    body: 'When you are ready, choose a few words for the day.',
  },
  midday: {
    title: 'Midday breath',
    body: 'A few slow breaths, if you have a moment.',
  },
  night: {
    title: 'Night reflection',
    body: 'There is a page here for whatever today brought.',
  },
};

/** `time` is "HH:mm". */
export function parseWallTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

/** A moment whose time is null has no reminder. */
export function listDailyReminders(
  reminderTimes: Record<TimeOfDay, string | null>,
): DailyReminder[] {
  return TIMES_OF_DAY.flatMap(moment => {
    const time = reminderTimes[moment];
    return time === null ? [] : { moment, time, ...REMINDER_TEXTS[moment] };
  });
}
