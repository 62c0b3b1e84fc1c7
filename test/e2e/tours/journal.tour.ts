import { configureService } from '../helpers/device';
import { expect, test } from '../helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  openTab,
  pressButton,
  pressControl,
} from '../helpers/interactions';

function fillField(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}

async function importFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import journal/);
  await (await fileChooser).setFiles(file);
}

test('The ritual and the editor', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'free', now: '2026-12-21T21:15' });
  await openTab(page, 'Journal');
  await expectVisibleText(page, 'Your first page');
  await checkScreen('journal-empty');
  await pressButton(page, 'Write an entry');
  await checkScreen('journal-new-entry');
  await pressButton(page, /^Gratitude/);
  await checkScreen('journal-editor-new');
  await fillField(page, 'Your entry', 'Rain on the skylight. '.repeat(230));
  await checkScreen('journal-editor-too-long');
  await pressButton(page, 'Go back');
  await checkScreen('journal-editor-discard');
  await pressButton(page, 'Discard');

  await openTab(page, 'Today');
  await fillField(page, 'Your intention', 'Do one thing at a time.');
  await checkScreen('journal-ritual-typing');
  await pressButton(page, 'Save intention');
  await page.getByRole('img', { name: 'Done' }).waitFor();
  await checkScreen('journal-ritual-night');
  await pressButton(page, 'Write a few lines');
  await fillField(
    page,
    'Your entry',
    'The walk after dinner did more than the whole afternoon of planning.',
  );
  await checkScreen('journal-editor-reflection');

  await page.reload();
  await expectVisibleText(page, 'Continue your draft');
  await checkScreen('journal-ritual-draft');
  await pressButton(page, /^Continue your draft/);
  await configureService(page, 'storage', { condition: 'writesFail' });
  await pressButton(page, 'Save');
  await expectVisibleText(page, "That didn't save");
  await checkScreen('journal-editor-failed');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Discard');

  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(() =>
    window.previewServices.storage.setMany({ 'journal:corrupt': '{' }),
  );
  await openTab(page, 'Journal');
  await expectVisibleText(page, "1 entry can't be read");
  await checkScreen('journal-corrupt-entry');
  await openTab(page, 'Practice');
  await pressButton(page, 'Past sessions');
  await expectVisibleText(page, 'No sessions yet');
  await checkScreen('journal-sessions-empty');
});

test('Eight weeks of entries and sessions', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'eight-weeks' });
  await fillField(page, 'Your intention', 'Leave the evening unplanned.');
  await pressButton(page, 'Save intention');
  await page.getByRole('img', { name: 'Done' }).waitFor();
  await page.reload();
  await openTab(page, 'Journal');
  await expectVisibleText(page, 'December 2026');
  await checkScreen('journal-list');
  await page
    .getByRole('button', { name: /^Reflection/ })
    .first()
    .click();
  await checkScreen('journal-entry');
  await pressButton(page, 'Delete entry');
  await checkScreen('journal-delete');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Go back');

  await fillField(page, 'Search your journal', 'CAFE');
  await expectVisibleText(page, 'café');
  await checkScreen('journal-search');
  await pressControl(page, 'radio', 'Intentions');
  await expectVisibleText(page, 'Nothing matches');
  await checkScreen('journal-no-match');
  await pressButton(page, 'Show all');
  await pressButton(page, 'Go to a month');
  await checkScreen('journal-months');
  await pressButton(page, 'Nov');
  await expectVisibleText(page, '90 entries in November 2026');

  await openTab(page, 'Practice');
  await pressButton(page, 'Past sessions');
  await expectVisibleText(page, 'Add a note');
  await checkScreen('journal-sessions');
  await pressButton(page, 'Go back');

  await openTab(page, 'Today');
  await pressButton(page, 'Settings');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, /^Export journal/);
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('sandhya-journal-2026-12-21.json');
  await expectVisibleText(page, 'The file holds 169 entries.');
  await checkScreen('journal-exported');
  await pressButton(page, 'Done');
  await importFile(page, await download.path());
  await expectVisibleText(page, '169 entries already in your journal.');
  await checkScreen('journal-imported');
  await pressButton(page, 'Done');
  await importFile(page, {
    name: 'other.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{}'),
  });
  await expectVisibleText(page, "It isn't a Sandhya journal");
  await checkScreen('journal-import-refused');

  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await configureService(page, 'storage', { condition: 'readsFail' });
  await openTab(page, 'Journal');
  await expectVisibleText(page, 'Try again');
  await checkScreen('journal-load-failed');
});
