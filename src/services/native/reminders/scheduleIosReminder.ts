import notifee, { RepeatFrequency, TriggerType } from '@notifee/react-native';
import { parseWallTime, type DailyReminder } from '../../../domain/reminders';
import type { Clock } from '../../Clock';
import { listOccurrences } from './listOccurrences';
import { getReminderId, toNotification } from './reminderNotification';

/** Skips a date on which daylight saving omits `time`: its shifted hour would repeat every day. */
function getTriggerTimestampMs(clock: Clock, time: string): number {
  const { hour, minute } = parseWallTime(time);
  const occurrence = listOccurrences(clock, time).find(({ timestampMs }) => {
    const localTime = clock.toLocalTime(timestampMs);
    return localTime.hour === hour && localTime.minute === minute;
  });
  if (occurrence === undefined) {
    throw new RangeError(`time must be a valid "HH:mm", received "${time}"`);
  }
  return occurrence.timestampMs;
}

/** iOS repeats the timestamp's local hour and minute, in whichever time zone applies. */
export async function scheduleIosReminder(
  clock: Clock,
  reminder: DailyReminder,
): Promise<void> {
  // Hermes keeps the old time zone after travel, so a new timestamp could shift a correct trigger.
  const pendingIds = await notifee.getTriggerNotificationIds();
  if (pendingIds.includes(getReminderId(reminder))) {
    return;
  }
  await notifee.createTriggerNotification(
    { ...toNotification(reminder), ios: { sound: 'default' } },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getTriggerTimestampMs(clock, reminder.time),
      repeatFrequency: RepeatFrequency.DAILY,
    },
  );
}
