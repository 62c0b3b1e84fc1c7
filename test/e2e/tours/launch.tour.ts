import { configureService } from '../helpers/device';
import { test } from '../helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  pressButton,
  pressControl,
} from '../helpers/interactions';

test('A failed read, and a newer schema', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'free', storage: 'readsFail' });
  await expectVisibleText(page, "Your records didn't open");
  await checkScreen('launch-read-failed');

  await configureService(page, 'storage', { condition: 'working' });
  await pressButton(page, 'Try again');
  await expectVisibleText(page, 'Picked for you');

  await page.evaluate(() =>
    window.previewServices.storage.setMany({ schemaVersion: '999' }),
  );
  await openApp(page, { scenario: 'free' });
  await expectVisibleText(page, 'Please update Sandhya');
  await checkScreen('launch-newer-schema');
});

test.describe('with a render error', () => {
  test.use({ expectedConsoleError: /TimePicker failed to render/ });

  test('The recovery screen', async ({ page, checkScreen }) => {
    await openApp(page, { scenario: 'free' });
    await page.evaluate(() => {
      window.previewServices.TimePicker = () => {
        throw new Error('TimePicker failed to render');
      };
    });
    await pressButton(page, 'Settings');
    await pressControl(page, 'switch', /Morning intention/);
    await expectVisibleText(page, 'Something went wrong');
    await checkScreen('launch-recovery');

    await pressButton(page, 'Start again');
    await expectVisibleText(page, 'Picked for you');
  });
});
