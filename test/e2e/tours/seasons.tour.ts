import { expect, test } from '../helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  openTab,
  pressButton,
  pressControl,
} from '../helpers/interactions';

function scrollToDiagram(page, name) {
  return page
    .getByRole('img', { name })
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function typeQuery(page, query) {
  return page.getByLabel('Search name or ingredient').fill(query);
}

test('Seasons and a practice', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'free' });
  await openTab(page, 'Seasons');
  await expectVisibleText(page, 'For Pitta in Hemanta');
  await checkScreen('seasons-current');
  await scrollToDiagram(page, /^Year wheel/);
  await checkScreen('seasons-year-wheel');

  await pressButton(page, /^Warm oil before bathing/);
  await expectVisibleText(page, 'How to do it');
  await checkScreen('seasons-practice');
  await pressButton(page, 'Go back');

  await pressControl(page, 'radio', 'Vasanta');
  await pressControl(page, 'radio', 'Herbs');
  await expectVisibleText(page, 'Triphala');
  await expect(page.getByRole('radio', { name: 'Hemanta, now' })).toBeVisible();
  await checkScreen('seasons-herbs');
  await pressControl(page, 'radio', 'Grishma');
  await pressControl(page, 'radio', 'Foods');
  await expectVisibleText(page, 'Recipes for Pitta in Grishma');
  await checkScreen('seasons-foods');
});

test('Seasons and recipes without a dosha', async ({ page, checkScreen }) => {
  await openApp(page, { now: '2027-09-12T21:00' });
  await pressButton(page, 'Skip for now');
  await pressButton(page, 'Recipes');
  await expectVisibleText(page, 'Narrow this list');
  await checkScreen('recipes-no-dosha');
  await pressButton(page, 'Go back');
  await openTab(page, 'Seasons');
  await expectVisibleText(page, 'About Varsha');
  await checkScreen('seasons-junction-no-dosha');
});

test('Herbs & Recipes, a herb and its sources', async ({
  page,
  checkScreen,
}) => {
  await openApp(page, { scenario: 'free' });
  await pressButton(page, 'Recipes');
  await expectVisibleText(page, 'Triphala');
  await checkScreen('recipes-list');

  await typeQuery(page, 'pizza');
  await expectVisibleText(page, 'Nothing found');
  await checkScreen('recipes-no-result');
  await typeQuery(page, 'tulsi');
  await expectVisibleText(page, 'Nothing with these filters');
  await checkScreen('recipes-filtered-out');
  await pressButton(page, 'Look through everything');
  await expectVisibleText(page, '2 results');
  await checkScreen('recipes-search');

  await pressButton(page, /Holy basil, warm/);
  await expectVisibleText(page, 'Take care');
  await checkScreen('herb');
  await pressButton(page, /^Sources/);
  await expectVisibleText(page, 'Classical texts');
  await pressButton(page, /^FDA warns/);
  await checkScreen('sources');
});

test('The Guide and its diagrams', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'lifetime' });
  await pressButton(page, 'Guide');
  await expectVisibleText(page, 'Foundations');
  await checkScreen('guide');

  await pressButton(page, /Ayurveda and the elements/);
  await expectVisibleText(page, 'The knowledge of life');
  await checkScreen('guide-chapter');
  await scrollToDiagram(page, /^From finest/);
  await checkScreen('guide-elements');

  for (const [chapterName, diagramName, stateName] of [
    [/The rhythm of the day/, /^A 24-hour clock/, 'guide-dosha-clock'],
    [/The six seasons/, /^The six seasons/, 'guide-seasonal-cycle'],
    [/The six tastes/, /^Vata is calmed/, 'guide-six-tastes'],
  ]) {
    await pressButton(page, 'Go back');
    await pressButton(page, chapterName);
    await scrollToDiagram(page, diagramName);
    await checkScreen(stateName);
  }
});
