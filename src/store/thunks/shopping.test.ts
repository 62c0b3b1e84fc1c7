import { launchStore } from '../../../test/helpers/launchStore';
import { selectShoppingTicks } from '../selectors/shopping';
import { toggleShoppingTick } from './shopping';

const DAY_MS = 86_400_000;

it.each([
  [6, [{ name: 'Ghee', localDate: '2026-12-21' }]],
  [7, []],
])(
  'on a launch %i days after a tick, the ticks are %j',
  async (dayCount, expected) => {
    const { store, services } = await launchStore();
    await store.dispatch(toggleShoppingTick('Ghee'));
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);

    const relaunch = await launchStore({}, services);

    expect(selectShoppingTicks(relaunch.store.getState())).toEqual(expected);
  },
);

it('removes a tick that is toggled again', async () => {
  const { store } = await launchStore();
  await store.dispatch(toggleShoppingTick('Ghee'));
  await store.dispatch(toggleShoppingTick('Peas'));

  await store.dispatch(toggleShoppingTick('Ghee'));

  expect(selectShoppingTicks(store.getState())).toMatchObject([
    { name: 'Peas' },
  ]);
});
