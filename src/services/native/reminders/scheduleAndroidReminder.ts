import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import type { DailyReminder } from '../../../domain/reminders';
import { lightTheme } from '../../../theme/colors';
import type { Clock } from '../../Clock';
import { listOccurrences } from './listOccurrences';
import { getReminderId, toNotification } from './reminderNotification';

export const CHANNEL_ID = 'reminders';

/** Each date has its own notification id, so unopened ones would otherwise accumulate. */
const DISPLAY_TIMEOUT_MS = 6 * millisecondsInHour;

/**
 * Notifee's daily repeat adds 24 hours on Android, which shifts at a
 * daylight-saving change, so each date gets its own trigger. Existing ids are
 * overwritten, because a force stop drops the alarms but keeps their records.
 */
export async function scheduleAndroidReminder(
  clock: Clock,
  reminder: DailyReminder,
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Daily reminders',
    sound: 'default',
  });
  const occurrences = listOccurrences(clock, reminder.time);
  for (const { localDate, timestampMs } of occurrences) {
    await notifee.createTriggerNotification(
      {
        ...toNotification(reminder),
        id: `${getReminderId(reminder)}-${localDate}`,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: lightTheme.colors.primary,
          // Without it, a tap does not open the app.
          pressAction: { id: 'default' },
          timeoutAfter: DISPLAY_TIMEOUT_MS,
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: timestampMs,
        // Inexact. An exact alarm is silently dropped without its special permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}

/** Extends the triggers of a delivered reminder, unless it has since been changed or cancelled. */
export async function refillAndroidReminder(
  clock: Clock,
  reminder: DailyReminder,
): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  if (pendingIds.some(id => id.startsWith(getReminderId(reminder)))) {
    await scheduleAndroidReminder(clock, reminder);
  }
}
