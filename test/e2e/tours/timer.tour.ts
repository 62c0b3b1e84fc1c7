import { advanceFrozenClock, configureService } from '../helpers/device';
import { test } from '../helpers/fixtures';
import {
  expectVisibleText,
  pressButton,
  pressControl,
} from '../helpers/interactions';
import { openTimerSetup } from '../helpers/timer';

test('A timer with a soundscape and bells', async ({ page, checkScreen }) => {
  await openTimerSetup(page, { scenario: 'free' });
  await checkScreen('timer-setup');

  await pressControl(page, 'radio', '20 minutes');
  await pressControl(page, 'switch', /^Interval bell/);
  await pressControl(page, 'radio', 'Ocean');
  await checkScreen('timer-setup-preview');

  await pressButton(page, 'Start');
  await advanceFrozenClock(page, 440_000);
  await expectVisibleText(page, '12:40');
  await checkScreen('timer-running');

  await pressButton(page, 'Pause');
  await pressButton(page, 'Volume');
  await checkScreen('timer-paused-volume');

  await pressButton(page, 'End');
  await checkScreen('timer-end-confirmation');

  await pressButton(page, 'End session');
  await expectVisibleText(page, 'Session complete');
  await checkScreen('timer-complete');
});

test('The longest timer, and a failed save', async ({ page, checkScreen }) => {
  await openTimerSetup(page, { scenario: 'lifetime', now: '2027-04-10T21:00' });
  await pressControl(page, 'radio', '5 minutes');
  await pressControl(page, 'switch', /^Interval bell/);
  const slider = page.getByRole('slider', { name: 'Duration' });
  await slider.hover();
  const { y, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(389, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await checkScreen('timer-setup-longest');
  await pressButton(page, 'Start');
  await expectVisibleText(page, 'of 120 minutes');
  await advanceFrozenClock(page, 1_830_000);
  await expectVisibleText(page, '1:29:30');
  await checkScreen('timer-longest');

  await pressButton(page, 'Hide the time');
  await checkScreen('timer-time-hidden');

  await configureService(page, 'storage', { condition: 'writesFail' });
  await pressButton(page, 'End');
  await pressButton(page, 'End session');
  await expectVisibleText(page, "That didn't save");
  await checkScreen('timer-save-failed');
});
