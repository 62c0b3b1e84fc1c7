import { createZonedClock } from '../../dev/fakes/zonedClock';

const MAX_ANDROID_TRIGGER_COUNT = 50;
const EVENT_NAME = 'app.notifee.notification-event';

function createNotifeeNativeModule() {
  const triggers = new Map();
  const displayedNotifications = new Map();
  const settings = { authorizationStatus: 1 };
  return {
    triggers,
    displayedNotifications,
    settings,
    ANDROID_API_LEVEL: 36,
    createChannel: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(async () => {}),
    getNotificationSettings: async () => settings,
    requestPermission: async () => settings,
    getTriggerNotificationIds: async () => [...triggers.keys()],
    getDisplayedNotifications: async () =>
      [...displayedNotifications].map(([id, notification]) => ({
        id,
        notification,
      })),
    async createTriggerNotification(notification, trigger) {
      triggers.set(notification.id, { notification, trigger });
      if (triggers.size > MAX_ANDROID_TRIGGER_COUNT) {
        throw new RangeError(
          `At most ${MAX_ANDROID_TRIGGER_COUNT} triggers can be pending, received ${triggers.size}`,
        );
      }
    },
    async cancelAllNotificationsWithIds(ids) {
      for (const id of ids) {
        triggers.delete(id);
        displayedNotifications.delete(id);
      }
    },
  };
}

/**
 * Loads the adapter on Notifee's real JavaScript layer, validators included, over
 * a mock native module. Notifee reads the platform on import, so modules are reset.
 * `now` is an ISO timestamp; the clock is in New York.
 */
export function loadNativeReminderScheduler(
  platform,
  now = '2027-01-08T11:00Z',
) {
  jest.useFakeTimers({ now: new Date(now) });
  jest.resetModules();
  const clock = createZonedClock('America/New_York');
  const nativeModule = createNotifeeNativeModule();
  const listenersByEventName = new Map();
  const headlessTasksByName = new Map();
  const openSettings = jest.fn(async () => {});
  jest.doMock('react-native', () => ({
    Platform: { OS: platform },
    Linking: { openSettings },
    NativeModules: { NotifeeApiModule: nativeModule },
    NativeEventEmitter: jest.fn(() => ({
      addListener: (name, listener) => listenersByEventName.set(name, listener),
    })),
    AppRegistry: {
      registerHeadlessTask: (name, getTask) =>
        headlessTasksByName.set(name, getTask),
    },
  }));
  const { EventType } = require('@notifee/react-native');
  const {
    createNativeReminderScheduler,
  } = require('../../src/services/native/reminders/createNativeReminderScheduler');

  /** Android runs a headless task; iOS emits to the running app. */
  function emitEvent(type, notification) {
    const handleEvent =
      platform === 'android'
        ? headlessTasksByName.get(EVENT_NAME)()
        : listenersByEventName.get(EVENT_NAME);
    return handleEvent({ type, detail: { notification } });
  }

  return {
    scheduler: createNativeReminderScheduler(clock),
    clock,
    nativeModule,
    openSettings,
    /** In creation order. */
    listTriggers: () => [...nativeModule.triggers.values()],
    pressNotification: notification => emitEvent(EventType.PRESS, notification),
    /** Moves the clock to a one-shot trigger and displays its notification. */
    fireTrigger({ notification, trigger }) {
      jest.setSystemTime(trigger.timestamp);
      nativeModule.triggers.delete(notification.id);
      nativeModule.displayedNotifications.set(notification.id, notification);
      return emitEvent(EventType.DELIVERED, notification);
    },
  };
}
