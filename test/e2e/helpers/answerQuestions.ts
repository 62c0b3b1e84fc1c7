import { pressButton } from './interactions';

export async function answerQuestions(page, optionTitles) {
  for (const title of optionTitles) {
    await page.getByRole('radio', { name: title }).click();
    await pressButton(page, /^(Next|Review)$/);
  }
}
