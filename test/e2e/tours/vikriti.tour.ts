import { listCheckinTitles } from '../../helpers/checkinAnswers';
import { answerQuestions } from '../helpers/answerQuestions';
import { test } from '../helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  pressButton,
  pressControl,
} from '../helpers/interactions';

test('a first check-in', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'lifetime' });
  await pressButton(page, /^How has your week been/);
  await checkScreen('vikriti-ready');
  await pressButton(page, 'See history');
  await expectVisibleText(page, 'No check-ins yet');
  await checkScreen('vikriti-history-empty');
  await pressButton(page, 'Go to the check-in');

  await pressButton(page, 'Begin');
  await page.getByRole('radio').first().click();
  await checkScreen('vikriti-question');
  await pressButton(page, 'Go back');
  await checkScreen('vikriti-leave');
  await pressButton(page, 'Keep going');
  await answerQuestions(
    page,
    listCheckinTitles({ sleep: 'pitta', skin: 'vata', mind: 'pitta' }),
  );
  await checkScreen('vikriti-review');

  await pressButton(page, 'Save and see my result');
  await expectVisibleText(page, 'What you felt still counts');
  await checkScreen('vikriti-result-balanced-with-symptoms');
  await pressButton(page, 'See history');
  await expectVisibleText(page, 'Past check-ins');
  await checkScreen('vikriti-history-one');
});

test('a year of check-ins, then a refund', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'one-year' });
  await page.getByText('Picked for you').scrollIntoViewIfNeeded();
  await checkScreen('vikriti-today');
  await pressButton(page, 'Check-in');
  await expectVisibleText(page, '26 December');
  await checkScreen('vikriti-waiting');
  await pressButton(page, /^Vata is high/);
  await expectVisibleText(page, 'Since 12 December');
  await checkScreen('vikriti-result-drift');

  await pressButton(page, 'See history');
  await expectVisibleText(page, 'Your pattern');
  await checkScreen('vikriti-history-eight-weeks');
  await pressControl(page, 'radio', '6 months');
  await checkScreen('vikriti-history-six-months');
  await pressControl(page, 'radio', 'Year');
  await checkScreen('vikriti-history-year');
  await pressButton(page, /14 November/);
  await checkScreen('vikriti-result-past');

  await page.evaluate(() => window.previewServices.billing.refundPurchase());
  await pressButton(page, 'Go back');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Go back');
  await expectVisibleText(page, 'Part of Lifetime');
  await checkScreen('vikriti-locked');
  await pressButton(page, 'Go back');
  await expectVisibleText(page, 'Your past check-ins');
  await checkScreen('vikriti-today-refunded');
});

test('a check-in without a dosha', async ({ page, checkScreen }) => {
  await openApp(page);
  await pressButton(page, 'Skip for now');
  await page.evaluate(() => window.previewServices.billing.approvePurchase());
  await pressButton(page, 'Check-in');
  await expectVisibleText(page, 'First, find your dosha');
  await checkScreen('vikriti-no-dosha');
});
