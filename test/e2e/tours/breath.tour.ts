import { completeTeaching } from '../helpers/breath';
import {
  advanceFrozenClock,
  configureService,
  freezeClock,
} from '../helpers/device';
import { test } from '../helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../helpers/interactions';

test('Learning and practising Nadi Shodhana', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'free' });
  await freezeClock(page);
  await openTab(page, 'Practice');
  await checkScreen('breath-list');

  await pressButton(page, /Nadi Shodhana/);
  await checkScreen('breath-overview');
  await pressButton(page, 'Learn the steps');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await checkScreen('breath-teaching');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pressButton(page, "I'm ready");
  await expectVisibleText(page, 'Begin');
  await checkScreen('breath-setup');

  await pressButton(page, 'Begin');
  await checkScreen('breath-lead-in');
  await advanceFrozenClock(page, 54_500);
  await expectVisibleText(page, 'Round 4 of 10');
  await checkScreen('breath-inhale');
  await pressButton(page, 'Sounds and haptics');
  await checkScreen('breath-cues');
  await pressButton(page, 'Done');
  await pressButton(page, 'Steps and cautions');
  await checkScreen('breath-steps');
  await pressButton(page, 'Done');
  await checkScreen('breath-paused');

  await pressButton(page, 'End');
  await checkScreen('breath-end');
  await pressButton(page, 'End session');
  await advanceFrozenClock(page, 3000);
  await expectVisibleText(page, 'Session complete');
  await checkScreen('breath-complete');
  await pressButton(page, 'Done');
  await pressButton(page, /Nadi Shodhana/);
  await checkScreen('breath-overview-taught');
});

test('The cautions and strokes of Kapalabhati', async ({
  page,
  checkScreen,
}) => {
  await openApp(page, { scenario: 'free' });
  await freezeClock(page);
  await openTab(page, 'Practice');
  await pressButton(page, /Kapalabhati/);
  await completeTeaching(page, 'kapalabhati');
  await expectVisibleText(page, 'Begin');
  await checkScreen('breath-acknowledge');

  await page.getByRole('checkbox').click();
  await pressButton(page, 'Begin');
  await expectVisibleText(page, 'Get ready');
  await advanceFrozenClock(page, 62_900);
  await expectVisibleText(page, 'Sharp exhales');
  await checkScreen('breath-strokes');

  await configureService(page, 'storage', { condition: 'writesFail' });
  await advanceFrozenClock(page, 61_000);
  await expectVisibleText(page, 'Try again');
  await checkScreen('breath-save-failed');
});
