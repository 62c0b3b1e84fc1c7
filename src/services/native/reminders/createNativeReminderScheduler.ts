import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { Clock } from '../../Clock';
import { createReminderPressEmitter } from '../../reminderPressEmitter';
import type { ReminderScheduler } from '../../ReminderScheduler';
import { createTaskQueue } from '../../taskQueue';
import { parseReminder } from './reminderNotification';
import { replaceNotifications } from './replaceNotifications';
import { CHANNEL_ID, refillAndroidReminder } from './scheduleAndroidReminder';

/** An Android user can also block the channel alone. */
async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

async function requestPermission(): Promise<boolean> {
  await notifee.requestPermission({ badge: false, carPlay: false });
  return hasPermission();
}

/** `openNotificationSettings` does nothing on iOS. */
function openSystemSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

/**
 * Call it once, at the entry's module scope: Android delivers events to a
 * headless task in which no component mounts.
 */
export function createNativeReminderScheduler(clock: Clock): ReminderScheduler {
  const enqueueTask = createTaskQueue();
  const pressEmitter = createReminderPressEmitter();
  const isAndroid = Platform.OS === 'android';
  const pressedIds = new Set<string | undefined>();

  function handlePress(notification: Notification | undefined): void {
    const reminder = parseReminder(notification);
    // Android also reports a press as the initial notification. An iOS id recurs daily.
    const isDuplicate = isAndroid && pressedIds.has(notification?.id);
    if (reminder !== null && !isDuplicate) {
      pressedIds.add(notification?.id);
      pressEmitter.emitPress(reminder.moment);
    }
  }

  /** Never rejects: the next delivery or sync repeats a failed refill. */
  async function handleDelivery(
    notification: Notification | undefined,
  ): Promise<void> {
    const reminder = parseReminder(notification);
    if (isAndroid && reminder !== null) {
      await Promise.allSettled([
        enqueueTask(() => refillAndroidReminder(clock, reminder)),
      ]);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    } else if (type === EventType.DELIVERED) {
      await handleDelivery(detail.notification);
    }
  }

  /** After a failed query the app opens as it does from its icon. */
  async function handleInitialNotification(): Promise<void> {
    const initial = await notifee.getInitialNotification().catch(() => null);
    handlePress(initial?.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission,
    requestPermission,
    openSystemSettings,
    replaceReminders: reminders =>
      enqueueTask(() => replaceNotifications(clock, reminders)),
    addPressListener(listener) {
      // It reads the activity, which does not exist yet at module scope.
      if (isAndroid) {
        handleInitialNotification();
      }
      return pressEmitter.addListener(listener);
    },
  };
}
