import { takeConsoleMessages } from '../helpers/failOnConsole';
import {
  expectVisibleText,
  openTab,
  pressButton,
  typeText,
} from '../helpers/interactions';
import { createProfileWithReminder } from '../helpers/reminders';
import { renderApp } from '../helpers/renderApp';

function BrokenTimePicker() {
  throw new Error('TimePicker failed to render');
}

async function renderAppWithIntention() {
  const services = await renderApp({
    records: { profile: createProfileWithReminder() },
  });
  await typeText('Your intention', 'Walk slowly.');
  await pressButton('Save intention');
  return services;
}

async function causeRenderError(services) {
  services.TimePicker = BrokenTimePicker;
  await pressButton('Settings');
  expect(takeConsoleMessages()).toEqual([
    expect.stringContaining('TimePicker failed to render'),
  ]);
}

describe('A render error', () => {
  it('shows the recovery screen', async () => {
    const services = await renderAppWithIntention();

    await causeRenderError(services);

    expectVisibleText('Something went wrong');
  });

  it('changes no stored record', async () => {
    const services = await renderAppWithIntention();
    const expectedEntries = new Map(services.storage.entries);

    await causeRenderError(services);
    await pressButton('Start again');

    expect(services.storage.entries).toEqual(expectedEntries);
  });

  it('leaves the saved entry readable after Start again', async () => {
    await causeRenderError(await renderAppWithIntention());

    await pressButton('Start again');
    await openTab('Journal');

    expectVisibleText('Walk slowly.');
  });
});
