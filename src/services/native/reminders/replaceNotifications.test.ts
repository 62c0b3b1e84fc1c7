import { loadNativeReminderScheduler } from '../../../../test/helpers/loadNativeReminderScheduler';
import { listDailyReminders } from '../../../domain/reminders';

function scheduleTimes({ scheduler }, morning, midday = null, night = null) {
  return scheduler.replaceReminders(
    listDailyReminders({ morning, midday, night }),
  );
}

/** In UTC, to the minute. */
function listTriggerTimes({ listTriggers }) {
  return listTriggers().map(({ trigger }) =>
    new Date(trigger.timestamp).toISOString().slice(0, 16),
  );
}

describe.each([
  ['android', 42],
  ['ios', 3],
])('replaceReminders on %s', (platform, expectedTriggerCount) => {
  it('creates no duplicate when calls overlap', async () => {
    const device = loadNativeReminderScheduler(platform);

    await Promise.all(
      ['07:00', '07:30', '07:30'].map(time =>
        scheduleTimes(device, time, '12:00', '21:00'),
      ),
    );

    expect(device.listTriggers()).toHaveLength(expectedTriggerCount);
  });

  it('cancels the triggers of an unfinished earlier call', async () => {
    const device = loadNativeReminderScheduler(platform);

    await Promise.all([
      scheduleTimes(device, '07:00'),
      scheduleTimes(device, null),
    ]);

    expect(device.listTriggers()).toEqual([]);
  });

  it.each([
    ['2027-01-08T11:59:00Z', '2027-01-08T12:00'],
    ['2027-01-08T11:59:59Z', '2027-01-09T12:00'],
    ['2027-01-08T12:00:00Z', '2027-01-09T12:00'],
  ])('at %s schedules 07:00 for %s UTC', async (now, expected) => {
    const device = loadNativeReminderScheduler(platform, now);

    await scheduleTimes(device, '07:00');

    expect(listTriggerTimes(device)[0]).toBe(expected);
  });
});

describe('Android triggers', () => {
  it.each([
    ['starts', '2027-03-13T06:00Z', ['2027-03-13T12:00', '2027-03-14T11:00']],
    ['ends', '2027-11-06T06:00Z', ['2027-11-06T11:00', '2027-11-07T12:00']],
  ])('stay at 07:00 when daylight saving %s', async (_name, now, expected) => {
    const device = loadNativeReminderScheduler('android', now);

    await scheduleTimes(device, '07:00');

    expect(listTriggerTimes(device).slice(0, 2)).toEqual(expected);
  });

  it.each([
    ['omitted', '02:30', '2027-03-14'],
    ['repeated', '01:30', '2027-11-07'],
  ])('fire once for the %s time %s on %s', async (_name, time, date) => {
    const device = loadNativeReminderScheduler('android', `${date}T00:00Z`);

    await scheduleTimes(device, time);

    expect(
      listTriggerTimes(device).filter(text => text.startsWith(date)),
    ).toHaveLength(1);
  });

  it('are inexact one-shot alarms that open the app', async () => {
    const device = loadNativeReminderScheduler('android');

    await scheduleTimes(device, '07:00');

    expect(device.listTriggers()[0]).toMatchObject({
      notification: {
        android: {
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      },
      // RepeatFrequency.NONE and AlarmType.SET_AND_ALLOW_WHILE_IDLE.
      trigger: { repeatFrequency: -1, alarmManager: { type: 1 } },
    });
  });

  it('continue for 30 days without a launch', async () => {
    const device = loadNativeReminderScheduler('android');
    await scheduleTimes(device, '07:00');

    for (let dayIndex = 0; dayIndex < 30; dayIndex += 1) {
      await device.fireTrigger(device.listTriggers()[0]);
    }

    expect(listTriggerTimes(device)[0]).toBe('2027-02-07T12:00');
    expect(device.listTriggers()).toHaveLength(14);
  });

  it('are not refilled by a delivery during their cancellation', async () => {
    const device = loadNativeReminderScheduler('android');
    await scheduleTimes(device, '07:00');

    await Promise.all([
      scheduleTimes(device, null),
      device.fireTrigger(device.listTriggers()[0]),
    ]);

    expect(device.listTriggers()).toEqual([]);
  });

  it("are cancelled with their displayed notification, but not the audio player's", async () => {
    const device = loadNativeReminderScheduler('android');
    const { displayedNotifications } = device.nativeModule;
    displayedNotifications.set('player', { title: 'Timer', body: 'Rain' });
    await scheduleTimes(device, '07:00');
    await device.fireTrigger(device.listTriggers()[0]);

    await scheduleTimes(device, null);

    expect([...displayedNotifications.keys()]).toEqual(['player']);
  });
});

describe('an iOS trigger', () => {
  it('repeats daily', async () => {
    const device = loadNativeReminderScheduler('ios');

    await scheduleTimes(device, '07:00');

    // RepeatFrequency.DAILY.
    expect(device.listTriggers()[0].trigger.repeatFrequency).toBe(1);
  });

  it('skips the date on which daylight saving omits its time', async () => {
    const device = loadNativeReminderScheduler('ios', '2027-03-14T00:00Z');

    await scheduleTimes(device, '02:30');

    expect(listTriggerTimes(device)).toEqual(['2027-03-15T06:30']);
  });

  it('is not recreated while its time is unchanged', async () => {
    const device = loadNativeReminderScheduler('ios');
    await scheduleTimes(device, '07:00');
    device.clock.timeZone = 'Asia/Kolkata';

    await scheduleTimes(device, '07:00');

    expect(listTriggerTimes(device)).toEqual(['2027-01-08T12:00']);
  });
});
