import { expect, test } from '@playwright/test';
import { listSeriousViolations } from './helpers/accessibility';

test('the audit reports serious and critical violations', async ({ page }) => {
  await page.setContent(
    '<html lang="en"><title>Test</title><button></button><p style="color: #ddd">Faint</p>',
  );

  expect(await listSeriousViolations(page)).toEqual([
    expect.stringMatching(/^button-name: <button>/),
    expect.stringMatching(/^color-contrast: <p/),
  ]);
});
