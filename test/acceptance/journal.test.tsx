import { screen } from '@testing-library/react-native';
import { createProfile } from '../../dev/scenarios/profile';
import { getSessionKey } from '../../src/store/persistence/keys';
import {
  advanceClock,
  expectNoText,
  expectVisibleText,
  openTab,
  pressButton,
  typeText,
} from '../helpers/interactions';
import { renderApp, restartApp } from '../helpers/renderApp';
import { listStoredRecords } from '../helpers/storedRecords';

function renderToday({ records = {}, ...options } = {}) {
  return renderApp({
    records: { profile: createProfile(), ...records },
    ...options,
  });
}

async function typeReflection(text) {
  await pressButton(/^Night reflection/);
  await typeText('Your entry', text);
}

function expectEditorText(text) {
  expect(screen.getByLabelText('Your entry')).toHaveDisplayValue(text);
}

describe('the ritual', () => {
  it("shows the morning's intention in the night reflection", async () => {
    await renderToday({ now: '2026-12-21T21:15' });
    await typeText('Your intention', 'Walk slowly.');
    await pressButton('Save intention');

    await pressButton('Write a few lines');

    expectVisibleText('Your morning intention');
    expectVisibleText('Walk slowly.');
  });

  it('saves an intention under the date on which it was typed', async () => {
    const services = await renderToday({ now: '2026-12-22T03:59' });
    await typeText('Your intention', 'Sleep.');

    await advanceClock(120_000);
    await pressButton('Save intention');

    expect(listStoredRecords(services, 'journal:')).toMatchObject([
      { body: 'Sleep.', localDate: '2026-12-21' },
    ]);
  });

  it('restores a typed intention after the app is killed', async () => {
    const services = await renderToday();
    await typeText('Your intention', 'Walk');

    await restartApp(services);

    expect(screen.getByLabelText('Your intention')).toHaveDisplayValue('Walk');
  });
});

describe('the editor', () => {
  it('is offered on Today with its draft after the app is killed', async () => {
    const services = await renderToday();
    await typeReflection('Half a thought');

    await restartApp(services);
    await pressButton(/^Continue your draft/);

    expectEditorText('Half a thought');
  });

  it('keeps the text when discarding is cancelled', async () => {
    await renderToday();
    await typeReflection('Half a thought');

    await pressButton('Go back');
    await pressButton('Keep writing');

    expectEditorText('Half a thought');
  });

  it('leaves no draft after discarding', async () => {
    await renderToday();
    await typeReflection('Half a thought');

    await pressButton('Go back');
    await pressButton('Discard');

    expectVisibleText('Your ritual');
    expectNoText('Continue your draft');
  });

  it('keeps over-long text and explains the limit', async () => {
    await renderToday();

    await typeReflection('a'.repeat(5012));

    expectEditorText('a'.repeat(5012));
    expectVisibleText(/^12 over the limit of 5,000 characters/);
  });

  it('keeps the text when the save fails', async () => {
    const services = await renderToday();
    await typeReflection('A long day.');
    services.storage.failsWrites = true;

    await pressButton('Save');

    expectVisibleText("That didn't save");
    expectEditorText('A long day.');
  });
});

describe('the journal list', () => {
  it.each([
    ['America/Los_Angeles', '2026-12-21T23:30'],
    ['Asia/Kolkata', '2026-12-21T00:30'],
  ])('uses the local date in %s at %s', async (timeZone, now) => {
    await renderToday({ timeZone, now });
    await openTab('Journal');

    await pressButton('New entry');
    await pressButton(/^Gratitude/);
    await typeText('Your entry', 'Tea.');
    await pressButton('Save');

    expect(
      screen.getByRole('heading', { name: 'Monday 21 December 2026' }),
    ).toBeOnTheScreen();
  });
});

describe('past sessions', () => {
  it('shows a note under its session', async () => {
    const session = {
      id: 'session-1',
      kind: 'breath',
      contentId: 'bhramari',
      startedAt: '2026-12-20T12:00:00.000Z',
      localDate: '2026-12-20',
      durationSec: 180,
      rounds: 9,
    };
    await renderToday({ records: { [getSessionKey(session)]: session } });
    await openTab('Practice');
    await pressButton('Past sessions');

    await pressButton(/Add a note/);
    await typeText('Your entry', 'Very still.');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Bhramari/ })).toHaveTextContent(
      /Very still\./,
    );
  });
});
