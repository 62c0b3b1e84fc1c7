import { configureService } from '../helpers/device';
import { expect, test } from '../helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  pressButton,
  pressControl,
} from '../helpers/interactions';

test('Settings and reminders', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'free', notifications: 'denied' });
  await pressButton(page, 'Settings');
  await checkScreen('settings');

  await pressControl(page, 'switch', /Morning intention/);
  await expectVisibleText(page, 'Notifications are off');
  await checkScreen('settings-reminders-denied');

  await pressButton(page, 'Open phone settings');
  await pressControl(page, 'switch', /Morning intention/);
  await page.getByLabel('Morning intention time').fill('06:30');
  await pressControl(page, 'switch', /Night reflection/);
  await expect(page.getByLabel('Night reflection time')).toHaveValue('21:00');
  await checkScreen('settings-reminders-on');

  await configureService(page, 'reminderScheduler', { failsScheduling: true });
  await pressControl(page, 'switch', /Night reflection/);
  await page
    .getByRole('button', { name: 'Try again' })
    .scrollIntoViewIfNeeded();
  await checkScreen('settings-reminders-failed');

  await pressButton(page, /^Your result/);
  await checkScreen('settings-constitution');
  await pressButton(page, 'Go back');
  await pressButton(page, /^Privacy/);
  await checkScreen('settings-privacy');
  await pressButton(page, 'Go back');
  await pressButton(page, /^About Sandhya/);
  await checkScreen('settings-about');
  await pressButton(page, /^Licences/);
  await checkScreen('settings-licences');
});

test('Deleting all data', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'eight-weeks' });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all my data');
  await checkScreen('settings-delete');

  await configureService(page, 'reminderScheduler', { failsScheduling: true });
  await pressButton(page, 'Delete everything');
  await expectVisibleText(page, "Deleting didn't finish");
  await checkScreen('settings-delete-failed');

  await configureService(page, 'reminderScheduler', { failsScheduling: false });
  await pressButton(page.getByRole('dialog'), 'Try again');
  await expectVisibleText(page, 'Three quiet moments a day');
  await checkScreen('settings-deleted');
  expect(
    await page.evaluate(() => window.previewServices.storage.getAllKeys()),
  ).toEqual([]);

  await page.reload();
  await pressButton(page, 'Skip for now');
  await pressButton(page, 'Settings');
  await checkScreen('settings-no-dosha');
});
