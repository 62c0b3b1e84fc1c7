import { fireEvent, screen } from '@testing-library/react-native';
import { createProfile } from '../../dev/scenarios/profile';
import { listItems } from '../../src/catalog/queries';
import { setLocalTime } from '../helpers/createTestServices';
import {
  advanceClock,
  expectVisibleText,
  pressButton,
} from '../helpers/interactions';
import { renderApp, setAppState } from '../helpers/renderApp';

const MINUTE_MS = 60_000;
const records = { profile: createProfile() };

function findShownRecipe() {
  return listItems('recipe').find(recipe => screen.queryByText(recipe.title));
}

it.each([
  [23, '2027-03-14', 'Sunday 14 March', 'Monday 15 March'],
  [25, '2027-11-07', 'Sunday 7 November', 'Monday 8 November'],
])(
  'changes the date exactly at the end of a %i-hour day',
  async (hourCount, localDate, dateText, nextDateText) => {
    await renderApp({
      records,
      now: `${localDate}T00:00`,
      timeZone: 'America/Los_Angeles',
    });

    await advanceClock((hourCount * 60 - 1) * MINUTE_MS);
    expectVisibleText(dateText);
    await advanceClock(MINUTE_MS);

    expectVisibleText(nextDateText);
  },
);

it('changes the recipe at midnight', async () => {
  await renderApp({ records, now: '2026-12-21T23:59' });
  const previousRecipe = findShownRecipe();

  await advanceClock(MINUTE_MS);

  expect(findShownRecipe().id).not.toBe(previousRecipe.id);
});

it('catches up with the season on return to the foreground', async () => {
  const services = await renderApp({ records, now: '2027-01-02T20:00' });
  await setAppState('background');
  setLocalTime(services, '2027-01-16T08:00');

  await setAppState('active');

  expectVisibleText(/^Shishira began on 15 January/);
});

it("opens the picked recipe's steps", async () => {
  await renderApp({ records });
  const recipe = findShownRecipe();

  await pressButton(new RegExp(recipe.title));

  expectVisibleText(recipe.steps[0]);
});

it.each([
  'Pitta, with Vata second',
  'Pitta settles',
  'Full moon on 24 December',
  'Kapha time, 6 am to 10 am',
  'Sunday 27',
])('explains the picks with "%s"', async expectedText => {
  await renderApp({
    records: { profile: createProfile({ secondaryDosha: 'vata' }) },
  });

  await pressButton('Why these today?');

  expectVisibleText(expectedText);
});

it('keeps open a screen that is tapped straight after a tab', async () => {
  await renderApp({ records });

  fireEvent.press(screen.getByRole('tab', { name: 'Seasons' }));
  await pressButton('Settings');

  expectVisibleText('Delete all my data');
});
