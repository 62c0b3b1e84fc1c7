import { test } from '../helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  pressButton,
} from '../helpers/interactions';

const SEASON_TIMES = {
  Shishira: '2027-01-17T08:00',
  Vasanta: '2027-04-10T07:00',
  Grishma: '2027-06-12T13:00',
  Varsha: '2027-08-10T15:00',
  Sharat: '2027-10-15T21:00',
};

for (const [seasonName, now] of Object.entries(SEASON_TIMES)) {
  test(`Today in ${seasonName}`, async ({ page, checkScreen }) => {
    await openApp(page, { scenario: 'free', now });
    await expectVisibleText(page, seasonName);
    await checkScreen(`today-${seasonName.toLowerCase()}`);
  });
}

test('Today, its reasons and its recipe', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'lifetime' });
  await checkScreen('today-hemanta');

  await pressButton(page, 'Why these today?');
  await checkScreen('today-why');
  await pressButton(page, 'Shopping list');
  await page.getByRole('checkbox').first().click();
  await checkScreen('today-shopping-list');
  await pressButton(page, 'Go back');

  await pressButton(page, /^Today/);
  await expectVisibleText(page, 'Method');
  await checkScreen('recipe');
  await page.getByRole('checkbox').last().click();
  await checkScreen('recipe-scrolled');
});
