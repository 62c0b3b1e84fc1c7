import { createProfile } from '../../../dev/scenarios/profile';
import { delayMethod } from '../../../test/helpers/delayMethod';
import { launchStore } from '../../../test/helpers/launchStore';
import {
  createProfileWithReminder,
  listScheduledReminders,
} from '../../../test/helpers/reminders';
import { getStoredRecord } from '../../../test/helpers/storedRecords';
import { selectIsPermissionDenied } from '../selectors/reminders';
import { enableReminder, setReminderTime, syncReminders } from './reminders';

async function launchAndSync(profile = createProfile()) {
  const { store, services } = await launchStore({ records: { profile } });
  await store.dispatch(syncReminders());
  return { store, services, scheduler: services.reminderScheduler };
}

describe('syncReminders', () => {
  it('schedules nothing until a reminder is set', async () => {
    const { services } = await launchAndSync();

    expect(listScheduledReminders(services)).toEqual([]);
  });

  it('never prompts for permission', async () => {
    const { scheduler } = await launchAndSync(createProfileWithReminder());

    expect(scheduler.permissionRequestCount).toBe(0);
  });

  it('reports no denial before the first prompt', async () => {
    const { store, scheduler } = await launchAndSync();
    scheduler.allowsNotifications = false;

    await store.dispatch(syncReminders());

    expect(selectIsPermissionDenied(store.getState())).toBe(false);
  });

  it('cancels the reminders when the permission is revoked', async () => {
    const { store, services, scheduler } = await launchAndSync(
      createProfileWithReminder(),
    );
    scheduler.allowsNotifications = false;

    await store.dispatch(syncReminders());

    expect(listScheduledReminders(services)).toEqual([]);
  });

  it('restores the stored times when the permission returns', async () => {
    const { store, services, scheduler } = await launchAndSync(
      createProfileWithReminder(),
    );
    scheduler.allowsNotifications = false;
    await store.dispatch(syncReminders());
    scheduler.allowsNotifications = true;

    await store.dispatch(syncReminders());

    expect(listScheduledReminders(services)).toEqual(['morning 06:15']);
  });

  it('applies a time that changed during its permission check', async () => {
    const { store, services, scheduler } = await launchAndSync(
      createProfileWithReminder(),
    );
    delayMethod(scheduler, 'hasPermission', 1000);

    store.dispatch(syncReminders());
    await store.dispatch(setReminderTime('morning', '08:00'));
    await jest.advanceTimersByTimeAsync(1000);

    expect(listScheduledReminders(services)).toEqual(['morning 08:00']);
  });
});

describe('enableReminder', () => {
  it.each([
    ['morning', 'morning 07:00'],
    ['midday', 'midday 12:00'],
    ['night', 'night 21:00'],
  ])('schedules %s at its default time', async (moment, expected) => {
    const { store, services } = await launchAndSync();

    await store.dispatch(enableReminder(moment));

    expect(listScheduledReminders(services)).toEqual([expected]);
  });

  it('stores no time when the prompt is denied', async () => {
    const { store, services, scheduler } = await launchAndSync();
    scheduler.allowsNotifications = false;

    await store.dispatch(enableReminder('night'));

    expect(getStoredRecord(services, 'profile').reminderTimes.night).toBeNull();
  });
});

describe('setReminderTime', () => {
  it('cancels the reminder when the time is null', async () => {
    const { store, services } = await launchAndSync(
      createProfileWithReminder(),
    );

    await store.dispatch(setReminderTime('morning', null));

    expect(listScheduledReminders(services)).toEqual([]);
  });

  it('keeps the last concurrent change of each moment', async () => {
    const { store, services } = await launchAndSync();

    await Promise.all([
      store.dispatch(setReminderTime('morning', '06:00')),
      store.dispatch(setReminderTime('night', '22:00')),
      store.dispatch(setReminderTime('morning', '06:45')),
    ]);

    expect(listScheduledReminders(services)).toEqual([
      'morning 06:45',
      'night 22:00',
    ]);
  });

  it('rejects and keeps the schedule when the write fails', async () => {
    const { store, services } = await launchAndSync(
      createProfileWithReminder(),
    );
    services.storage.failsWrites = true;

    await expect(
      store.dispatch(setReminderTime('morning', '08:00')),
    ).rejects.toThrow('failsWrites');

    expect(listScheduledReminders(services)).toEqual(['morning 06:15']);
  });
});
