import {
  createCheckinRecords,
  createTestCheckin,
} from '../helpers/checkinRecords';
import {
  advanceClock,
  expectNoText,
  expectVisibleText,
  pressButton,
} from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';

async function openCheckinAt(now) {
  await renderApp({
    now,
    records: createCheckinRecords([createTestCheckin('2026-12-21')]),
  });
  await pressButton('Check-in');
}

describe('Acceptance check 8: Vikriti limit', () => {
  it('shows the next allowed date, seven days ahead, in place of Begin', async () => {
    await openCheckinAt('2026-12-21T19:00');

    expectVisibleText('28 December');
    expectVisibleText('In 7 days, any time on Monday.');
    expectNoText('Begin');
  });

  it('offers the check-in when that date arrives on the open screen', async () => {
    await openCheckinAt('2026-12-27T23:59');

    await advanceClock(60_000);

    expectVisibleText('Begin');
  });
});
