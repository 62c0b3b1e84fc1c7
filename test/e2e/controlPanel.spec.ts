import { expect, test } from './helpers/fixtures';
import { expectVisibleText, pressButton } from './helpers/interactions';

test.use({ viewport: { width: 1280, height: 720 } });

function selectOption(page, name, label) {
  return page.getByRole('combobox', { name }).selectOption({ label });
}

async function openFreeScenario(page) {
  const phone = page.frameLocator('iframe');
  const lockedCheckin = phone.getByRole('button', { name: 'Check-in, locked' });
  await page.goto('/?scenario=free&now=2026-12-21T07:40');
  await expect(lockedCheckin).toBeVisible();
  return { phone, lockedCheckin };
}

test('the panel resets the scenario', async ({ page }) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/');
  await pressButton(phone, 'Skip for now');
  await expectVisibleText(phone, 'Find your dosha');

  await pressButton(page, 'Reset this scenario');

  await expectVisibleText(phone, 'Three quiet moments a day');
});

test('the panel changes the scenario', async ({ page }) => {
  await page.goto('/');

  await selectOption(page, 'Scenario', 'Free, quiz taken');

  await expectVisibleText(page.frameLocator('iframe'), 'Picked for you');
});

test('the panel fits a 720-pixel window', async ({ page }) => {
  await openFreeScenario(page);

  await expect(page.getByRole('complementary')).toBeInViewport({ ratio: 1 });
});

test("the panel sets the running app's clock", async ({ page }) => {
  const { phone } = await openFreeScenario(page);

  await page.getByLabel('Date and time').fill('2027-06-12T21:00');

  await expectVisibleText(phone, 'Grishma');
});

test('the panel changes ownership of the purchase', async ({ page }) => {
  const { lockedCheckin } = await openFreeScenario(page);

  await pressButton(page, 'Approve purchase');
  await expect(lockedCheckin).toBeHidden();
  await pressButton(page, 'Refund purchase');

  await expect(lockedCheckin).toBeVisible();
});

test('the panel taps a reminder', async ({ page }) => {
  const { phone } = await openFreeScenario(page);

  await pressButton(page, 'Tap night');

  await expect(phone.getByLabel('Your entry')).toBeVisible();
});

test("the panel sets each service's failure mode", async ({ page }) => {
  const { phone } = await openFreeScenario(page);

  await selectOption(page, 'Network', 'Offline');
  await selectOption(page, 'Storage', 'Writes fail');
  await selectOption(page, 'Outcome', 'Payment declined');
  await selectOption(page, 'Permission', 'Denied');

  const serviceStates = await phone.locator('body').evaluate(() => {
    const { billing, network, reminderScheduler, storage } =
      window.previewServices;
    return [
      network.condition,
      storage.condition,
      billing.outcome,
      reminderScheduler.allowsNotifications,
    ];
  });
  expect(serviceStates).toEqual(['offline', 'writesFail', 'refused', false]);
});
