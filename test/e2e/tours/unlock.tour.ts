import { configureService } from '../helpers/device';
import { test } from '../helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../helpers/interactions';

/** The store never answers `methodName`. */
function stallStore(page, methodName) {
  return page.evaluate(name => {
    window.previewServices.billing[name] = () => new Promise(() => undefined);
  }, methodName);
}

test('every reply of the store', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'free', store: 'unreachable' });
  await pressButton(page, 'Check-in, locked');
  await expectVisibleText(page, "The store didn't answer");
  await checkScreen('unlock-unreachable');

  await configureService(page, 'billing', { outcome: 'refused' });
  await pressButton(page, 'Try again');
  await checkScreen('unlock-offer');
  await pressButton(page, 'Buy for $24.99');
  await expectVisibleText(page, 'The store declined the payment');
  await checkScreen('unlock-refused');
  await pressButton(page, 'Restore purchase');
  await expectVisibleText(page, 'Nothing to restore');
  await checkScreen('unlock-nothing-to-restore');

  await configureService(page, 'billing', { outcome: 'awaitingApproval' });
  await pressButton(page, 'Buy for $24.99');
  await expectVisibleText(page, 'Waiting for approval');
  await checkScreen('unlock-awaiting-approval');

  await stallStore(page, 'buy');
  await pressButton(page, 'Buy for $24.99');
  await checkScreen('unlock-pending');
});

test('Unlock opened from Settings', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'free' });
  await stallStore(page, 'getPrice');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Sandhya Lifetime/);
  await checkScreen('unlock-price-loading');

  await page.evaluate(() => window.previewServices.billing.approvePurchase());
  await expectVisibleText(page, 'It is all yours');
  await checkScreen('unlock-unlocked');
});

test('a refund while a locked item is open', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'lifetime' });
  await openTab(page, 'Practice');
  await pressButton(page, /Ujjayi/);

  await page.evaluate(() => window.previewServices.billing.refundPurchase());

  await expectVisibleText(page, 'Part of Lifetime');
  await checkScreen('unlock-refunded-item');

  await pressButton(page, 'Go back');
  await pressButton(page, /Ujjayi/);
  await expectVisibleText(page, 'Unlock Ujjayi');
  await checkScreen('unlock-item');
});
