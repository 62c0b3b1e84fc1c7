import { screen } from '@testing-library/react-native';
import { createProfile } from '../../dev/scenarios/profile';
import {
  expectVisibleText,
  pressButton,
  pressControl,
} from '../helpers/interactions';
import { openTimerSetup } from '../helpers/openTimerSetup';
import { renderApp } from '../helpers/renderApp';

async function pressForestAsFreeUser() {
  const services = await renderApp({ records: { profile: createProfile() } });
  await openTimerSetup();
  await pressControl('radio', 'Forest');
  return services;
}

describe('Acceptance check 4: lock', () => {
  it('opens Unlock from the forest soundscape', async () => {
    await pressForestAsFreeUser();

    expectVisibleText('Sandhya Lifetime');
  });

  it('neither plays nor selects the locked soundscape', async () => {
    const services = await pressForestAsFreeUser();

    await pressButton('Go back');

    expect(services.audioPlayer.playCalls).toEqual([]);
    expect(screen.getByRole('radio', { name: 'Silence' })).toBeChecked();
  });
});
