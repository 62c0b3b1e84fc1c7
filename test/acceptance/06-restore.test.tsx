import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestServices } from '../helpers/createTestServices';
import { pressButton } from '../helpers/interactions';
import { launchApp } from '../helpers/renderApp';
import { getStoredRecord } from '../helpers/storedRecords';

async function restoreAfterReinstall() {
  const services = createTestServices();
  services.billing.ownership = 'finished';
  await launchApp(services);
  await pressButton('Skip for now');
  await pressButton('Settings');
  await pressButton(/^Restore purchase/);
  return services;
}

describe('Acceptance check 6: restore', () => {
  it('sets lifetimeUnlocked', async () => {
    const services = await restoreAfterReinstall();

    expect(getStoredRecord(services, 'profile').lifetimeUnlocked).toBe(true);
  });

  it('unlocks a screen that was already open', async () => {
    await restoreAfterReinstall();

    await pressButton('Go back');

    expect(screen.getByLabelText('Check-in')).toBeOnTheScreen();
  });

  it('announces the unlock once', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await restoreAfterReinstall();

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Sandhya Lifetime is yours'],
    ]);
  });

  it('confirms a restore when the app is already unlocked', async () => {
    await restoreAfterReinstall();

    await pressButton(/^Restore purchase/);

    expect(screen.getByText('Your purchase is restored')).toBeOnTheScreen();
  });
});
