import { expect } from '@playwright/test';

/** `settings` are the preview's query parameters. */
export async function openApp(page, settings = {}) {
  await page.goto(
    `/?${new URLSearchParams({ now: '2026-12-21T07:40', insets: 'phone', ...settings })}`,
  );
  await page.getByRole('heading').first().waitFor();
}

/** A string `name` must match whole. Use a pattern for a card, whose name is all of its text. */
export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export function openTab(page, name) {
  return pressControl(page, 'tab', name);
}

export function expectVisibleText(page, text) {
  return expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}
