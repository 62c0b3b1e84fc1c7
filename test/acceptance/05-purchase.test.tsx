import { act, screen } from '@testing-library/react-native';
import { SLOW_REPLY_MS } from '../../dev/fakes/fakeBilling';
import { createProfile } from '../../dev/scenarios/profile';
import {
  advanceClock,
  expectVisibleText,
  pressButton,
  pressControl,
} from '../helpers/interactions';
import { openTimerSetup } from '../helpers/openTimerSetup';
import { renderApp } from '../helpers/renderApp';
import { getStoredRecord } from '../helpers/storedRecords';

const records = { profile: createProfile() };

async function buyFromCheckin(outcome) {
  const services = await renderApp({ records });
  await pressButton('Check-in, locked');
  services.billing.outcome = outcome;
  await pressButton('Buy for $24.99');
  return services;
}

describe('Acceptance check 5: purchase', () => {
  it('goes from pending to unlocked', async () => {
    const services = await buyFromCheckin('slow');
    expectVisibleText('Waiting for the store');

    await advanceClock(SLOW_REPLY_MS);

    expect(getStoredRecord(services, 'profile').lifetimeUnlocked).toBe(true);
  });

  it('arrives at the check-in', async () => {
    await buyFromCheckin('purchased');

    expectVisibleText('Weekly check-in');
  });

  it('arrives at the forest soundscape', async () => {
    await renderApp({ records });
    await openTimerSetup();
    await pressControl('radio', 'Forest');

    await pressButton('Buy for $24.99');

    expect(screen.getByRole('radio', { name: 'Forest' })).toBeChecked();
  });

  it('unlocks when a purchase is approved later', async () => {
    const { billing } = await buyFromCheckin('awaitingApproval');

    await act(async () => billing.approvePurchase());

    expectVisibleText('Weekly check-in');
  });

  it('announces an approval that arrives on another screen', async () => {
    const { billing } = await buyFromCheckin('awaitingApproval');
    await pressButton('Go back');

    await act(async () => billing.approvePurchase());

    expectVisibleText('Sandhya Lifetime is yours');
  });

  it('shows no error after cancelling', async () => {
    await buyFromCheckin('cancelled');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
