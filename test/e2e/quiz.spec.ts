import { listAnswerTitles } from '../helpers/quizAnswers';
import { answerQuestions } from './helpers/answerQuestions';
import { test } from './helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  pressButton,
} from './helpers/interactions';

test('Acceptance check 1: the quiz result survives a reload', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Take the quiz');
  await answerQuestions(page, listAnswerTitles({ pitta: 10, vata: 5 }));
  await pressButton(page, 'Save');
  await expectVisibleText(page, 'Picked for you');

  await page.reload();

  await pressButton(page, 'Why these today?');
  await expectVisibleText(
    page,
    'Every pick suits Pitta, the dosha that leads in you.',
  );
});
