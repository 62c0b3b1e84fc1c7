import { loadNativeReminderScheduler } from '../../../../test/helpers/loadNativeReminderScheduler';
import { listDailyReminders } from '../../../domain/reminders';

async function loadWithNightReminder(platform) {
  const device = loadNativeReminderScheduler(platform);
  await device.scheduler.replaceReminders(
    listDailyReminders({ morning: null, midday: null, night: '21:00' }),
  );
  return { ...device, notification: device.listTriggers()[0].notification };
}

/** Subscribes, waits for the initial notification, and unsubscribes. */
async function collectLaunchPresses({ scheduler }) {
  const moments = [];
  const removeListener = scheduler.addPressListener(moment =>
    moments.push(moment),
  );
  await jest.advanceTimersByTimeAsync(0);
  removeListener();
  return moments;
}

describe('permission', () => {
  it.each([
    ['not determined', -1, false],
    ['denied', 0, false],
    ['authorised', 1, true],
    ['provisional', 2, true],
  ])('maps %s (%d) to %s', async (_name, authorizationStatus, expected) => {
    const { scheduler, nativeModule } = loadNativeReminderScheduler('ios');
    nativeModule.settings.authorizationStatus = authorizationStatus;

    expect(await scheduler.hasPermission()).toBe(expected);
  });

  it('is refused while the Android channel is blocked', async () => {
    const { scheduler, nativeModule } = loadNativeReminderScheduler('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await scheduler.requestPermission()).toBe(false);
  });
});

describe('openSystemSettings', () => {
  it('opens the notification settings on Android', async () => {
    const { scheduler, nativeModule } = loadNativeReminderScheduler('android');

    await scheduler.openSystemSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the app's settings on iOS", async () => {
    const { scheduler, openSettings } = loadNativeReminderScheduler('ios');

    await scheduler.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('addPressListener', () => {
  it.each(['android', 'ios'])(
    'delivers an earlier press to the first listener only on %s',
    async platform => {
      const device = await loadWithNightReminder(platform);

      await device.pressNotification(device.notification);

      expect(await collectLaunchPresses(device)).toEqual(['night']);
      expect(await collectLaunchPresses(device)).toEqual([]);
    },
  );

  it("delivers Android's initial notification", async () => {
    const device = await loadWithNightReminder('android');
    device.nativeModule.getInitialNotification.mockResolvedValue({
      notification: device.notification,
    });

    expect(await collectLaunchPresses(device)).toEqual(['night']);
  });

  it('delivers a press once when it is also the initial notification', async () => {
    const device = await loadWithNightReminder('android');
    device.nativeModule.getInitialNotification.mockResolvedValue({
      notification: device.notification,
    });

    await device.pressNotification(device.notification);

    expect(await collectLaunchPresses(device)).toEqual(['night']);
  });

  it('delivers every press of a repeating iOS notification', async () => {
    const device = await loadWithNightReminder('ios');
    const listener = jest.fn();
    device.scheduler.addPressListener(listener);

    await device.pressNotification(device.notification);
    await device.pressNotification(device.notification);

    expect(listener.mock.calls).toEqual([['night'], ['night']]);
  });

  it('ignores a notification that is not a reminder', async () => {
    const device = loadNativeReminderScheduler('android');

    await device.pressNotification({ id: 'player', title: 'Timer' });

    expect(await collectLaunchPresses(device)).toEqual([]);
  });
});
