import { screen } from '@testing-library/react-native';
import { createProfile } from '../../dev/scenarios/profile';
import { openTab, pressControl } from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';

async function openSeasonsInTheNorth() {
  await renderApp({
    now: '2026-01-20T09:00',
    records: { profile: createProfile({ hemisphere: 'north' }) },
  });
  await openTab('Seasons');
}

describe('Acceptance check 2: southern season', () => {
  it('shows Shishira in the north on 20 January', async () => {
    await openSeasonsInTheNorth();

    expect(screen.getByRole('heading', { name: 'Shishira' })).toBeOnTheScreen();
  });

  it('shows Varsha after a switch to the south', async () => {
    await openSeasonsInTheNorth();

    await pressControl('radio', 'South');
    await openTab('Today');
    await openTab('Seasons');

    expect(screen.getByRole('heading', { name: 'Varsha' })).toBeOnTheScreen();
  });
});
