import { screen } from '@testing-library/react-native';
import { createProfile } from '../../dev/scenarios/profile';
import { completeTeaching } from '../helpers/completeTeaching';
import {
  advanceClock,
  expectNoText,
  openTab,
  pressButton,
} from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';
import { suspendProcess } from '../helpers/suspendProcess';

async function openUntaughtNadiShodhana() {
  await renderApp({ records: { profile: createProfile() } });
  await openTab('Practice');
  await pressButton(/Nadi Shodhana/);
}

describe('Acceptance check 7: teaching once', () => {
  it('offers "Skip teaching" on the open after a finished session', async () => {
    await openUntaughtNadiShodhana();
    await completeTeaching();
    await pressButton('Begin');
    suspendProcess(162);
    await advanceClock(1000);
    await pressButton('Done');

    await pressButton(/Nadi Shodhana/);

    expect(
      screen.getByRole('button', { name: 'Skip teaching' }),
    ).toBeOnTheScreen();
  });

  it('does not offer it after the steps were left unfinished', async () => {
    await openUntaughtNadiShodhana();
    await pressButton('Learn the steps');
    await pressButton('Go back');

    await pressButton(/Nadi Shodhana/);

    expectNoText('Skip teaching');
  });
});
