import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { DailyReminder } from '../../../domain/reminders';
import type { Clock } from '../../Clock';
import { getReminderId, parseReminder } from './reminderNotification';
import { scheduleAndroidReminder } from './scheduleAndroidReminder';
import { scheduleIosReminder } from './scheduleIosReminder';

/** Pending and displayed. `cancelAllNotifications()` without ids would remove the audio player's too. */
async function listReminderNotificationIds(): Promise<string[]> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const displayedIds = (await notifee.getDisplayedNotifications()).flatMap(
    ({ id, notification }) => (id && parseReminder(notification) ? id : []),
  );
  return [...pendingIds, ...displayedIds];
}

/** Calls must not overlap. */
export async function replaceNotifications(
  clock: Clock,
  reminders: readonly DailyReminder[],
): Promise<void> {
  const staleIds = (await listReminderNotificationIds()).filter(
    id => !reminders.some(reminder => id.startsWith(getReminderId(reminder))),
  );
  if (staleIds.length > 0) {
    await notifee.cancelAllNotifications(staleIds);
  }
  const scheduleReminder =
    Platform.OS === 'android' ? scheduleAndroidReminder : scheduleIosReminder;
  for (const reminder of reminders) {
    await scheduleReminder(clock, reminder);
  }
}
