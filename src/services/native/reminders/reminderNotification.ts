import type { Notification } from '@notifee/react-native';
import * as v from 'valibot';
import type { DailyReminder } from '../../../domain/reminders';
import { TIMES_OF_DAY } from '../../../types/ayurveda';

const notificationSchema = v.object({
  title: v.string(),
  body: v.string(),
  data: v.object({
    moment: v.picklist(TIMES_OF_DAY),
    time: v.pipe(v.string(), v.isoTime()),
  }),
});

/** Every notification id of the reminder starts with this. */
export function getReminderId({ moment, time }: DailyReminder): string {
  return `${moment}-${time}`;
}

export function toNotification(reminder: DailyReminder): Notification {
  const { moment, time, title, body } = reminder;
  return { id: getReminderId(reminder), title, body, data: { moment, time } };
}

/** null for any other notification, such as the audio player's. */
export function parseReminder(
  notification: Notification | undefined,
): DailyReminder | null {
  if (!v.is(notificationSchema, notification)) {
    return null;
  }
  const { title, body, data } = notification;
  return { moment: data.moment, time: data.time, title, body };
}
