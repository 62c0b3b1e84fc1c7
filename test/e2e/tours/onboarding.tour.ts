import { getTiebreakTitle, listAnswerTitles } from '../../helpers/quizAnswers';
import { answerQuestions } from '../helpers/answerQuestions';
import { test } from '../helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  pressButton,
} from '../helpers/interactions';

test('onboarding with a tied quiz', async ({ page, checkScreen }) => {
  const titles = listAnswerTitles({ pitta: 6, vata: 6, kapha: 3 });
  await openApp(page);
  await checkScreen('onboarding-welcome');

  await pressButton(page, 'Take the quiz');
  await checkScreen('onboarding-quiz-unanswered');
  await answerQuestions(page, titles.slice(0, 8));
  await page.getByRole('radio', { name: titles[8] }).click();
  await checkScreen('onboarding-quiz-answered');
  await pressButton(page, 'Go back');
  await checkScreen('onboarding-quiz-leave');
  await pressButton(page, 'Keep going');

  await answerQuestions(page, titles.slice(8));
  await checkScreen('onboarding-quiz-tiebreak');
  await answerQuestions(page, [getTiebreakTitle('pitta')]);
  await expectVisibleText(page, 'Second: Vata');
  await checkScreen('onboarding-result');
  await pressButton(page, 'Save');
  await expectVisibleText(page, 'Picked for you');
  await checkScreen('today-two-doshas');
});

test('onboarding skipped', async ({ page, checkScreen }) => {
  await openApp(page);
  await pressButton(page, 'Skip for now');
  await expectVisibleText(page, 'Find your dosha');
  await checkScreen('today-no-dosha');
  await pressButton(page, 'Why these today?');
  await checkScreen('today-why-no-dosha');
});
