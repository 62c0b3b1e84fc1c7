import { act, screen } from '@testing-library/react-native';
import { createProfile } from '../../dev/scenarios/profile';
import { version } from '../../package.json';
import {
  createTestServices,
  setLocalTime,
} from '../helpers/createTestServices';
import { delayMethod } from '../helpers/delayMethod';
import {
  advanceClock,
  expectNoText,
  expectVisibleText,
  pressButton,
  pressControl,
  typeText,
} from '../helpers/interactions';
import {
  createProfileWithReminder,
  listScheduledReminders,
} from '../helpers/reminders';
import { launchApp, renderApp, setAppState } from '../helpers/renderApp';
import { listStoredRecords } from '../helpers/storedRecords';

async function openSettings(profile = createProfile()) {
  const services = await renderApp({ records: { profile } });
  await pressButton('Settings');
  return services;
}

async function pressReminder({ reminderScheduler }, moment) {
  await act(async () => reminderScheduler.pressReminder(moment));
  await advanceClock(0);
}

describe('Settings', () => {
  it('opens the constitution', async () => {
    await openSettings();

    await pressButton(/^Your result/);

    expectVisibleText('Your three doshas');
  });

  it('invites a user without a dosha to the quiz', async () => {
    await openSettings(createProfile({ primaryDosha: null }));

    await pressButton(/^Take the quiz/);

    expectVisibleText('Question 1 of 15');
  });

  it("shows package.json's version in About", async () => {
    await openSettings();

    await pressButton(/^About Sandhya/);

    expectVisibleText(`Version ${version}`);
  });
});

describe('Reminder settings', () => {
  it('schedules the last of two times picked during one write', async () => {
    const services = await openSettings();
    await pressControl('switch', /Night reflection/);
    delayMethod(services.storage, 'setMany', 100);

    await typeText('Night reflection time', '22:00');
    await typeText('Night reflection time', '22:30');
    await advanceClock(100);

    expect(listScheduledReminders(services)).toEqual(['night 22:30']);
  });

  it('saves the picked time on retry after a failed write', async () => {
    const services = await openSettings(createProfileWithReminder());
    services.storage.failsWrites = true;
    await typeText('Morning intention time', '05:45');
    services.storage.failsWrites = false;

    await pressButton('Try again');

    expect(listScheduledReminders(services)).toEqual(['morning 05:45']);
  });

  it('schedules on retry after the scheduler failed', async () => {
    const services = await openSettings();
    services.reminderScheduler.failsScheduling = true;
    await pressControl('switch', /Midday breath/);
    services.reminderScheduler.failsScheduling = false;

    await pressButton('Try again');

    expect(listScheduledReminders(services)).toEqual(['midday 12:00']);
  });

  it('explains a denial until the system settings allow notifications', async () => {
    const { reminderScheduler } = await openSettings();
    reminderScheduler.allowsNotifications = false;

    await pressControl('switch', /Midday breath/);
    expectVisibleText('Notifications are off');

    await pressButton('Open phone settings');
    await setAppState('active');
    expectNoText('Notifications are off');
  });

  it('shows reminders as off once the permission is revoked', async () => {
    const { reminderScheduler } = await openSettings(
      createProfileWithReminder(),
    );
    reminderScheduler.allowsNotifications = false;

    await setAppState('active');

    expectVisibleText('Notifications are off');
    expect(screen.queryByRole('switch', { checked: true })).toBeNull();
  });
});

describe('A tapped reminder', () => {
  it("opens today's breath from a cold start", async () => {
    const services = createTestServices({
      records: { profile: createProfile() },
    });
    services.reminderScheduler.pressReminder('midday');

    await launchApp(services);

    expect(screen.getByRole('heading', { name: 'Dirga' })).toBeOnTheScreen();
  });

  it('returns to the intention on Today', async () => {
    const services = await openSettings();

    await pressReminder(services, 'morning');

    expect(screen.getByLabelText('Your intention')).toBeOnTheScreen();
  });

  it("writes the new date's reflection after a suspension", async () => {
    const services = await renderApp({ records: { profile: createProfile() } });
    setLocalTime(services, '2026-12-23T21:00');

    await pressReminder(services, 'night');
    await typeText('Your entry', 'A slow evening');
    await pressButton('Save');

    expect(listStoredRecords(services, 'journal:')).toMatchObject([
      { type: 'reflection', localDate: '2026-12-23' },
    ]);
  });

  it('keeps the text of an open editor', async () => {
    const services = await renderApp({ records: { profile: createProfile() } });
    await pressReminder(services, 'night');
    await typeText('Your entry', 'Half a thought');

    await pressReminder(services, 'morning');
    await pressButton('Go back');

    expect(screen.getByLabelText('Your entry')).toHaveDisplayValue(
      'Half a thought',
    );
  });
});
