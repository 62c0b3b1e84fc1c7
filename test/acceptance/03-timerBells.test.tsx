import { createProfile } from '../../dev/scenarios/profile';
import {
  advanceClock,
  expectVisibleText,
  pressButton,
  pressControl,
} from '../helpers/interactions';
import { openTimerSetup } from '../helpers/openTimerSetup';
import { renderApp, setAppState } from '../helpers/renderApp';
import { getStoredRecord } from '../helpers/storedRecords';
import { listPlayedBells } from '../helpers/timer';

async function runTimerWithScreenLocked() {
  const services = await renderApp({
    records: { profile: createProfile({ sessionCount: 7 }) },
  });
  await openTimerSetup();
  await pressControl('radio', '10 minutes');
  await pressControl('switch', /^Interval bell/);
  expectVisibleText('Every 5 minutes');
  await pressButton('Start');
  await setAppState('background');
  services.audioPlayer.isScreenLocked = true;
  await advanceClock(620_000);
  return services;
}

describe('Acceptance check 3: timer bells', () => {
  it('plays one interval bell at 5:00 and the closing bell at 10:00', async () => {
    const services = await runTimerWithScreenLocked();

    expect(listPlayedBells(services)).toEqual([
      ['interval', 300],
      ['closing', 600],
    ]);
  });

  it('adds 1 to sessionCount', async () => {
    const services = await runTimerWithScreenLocked();

    expect(getStoredRecord(services, 'profile').sessionCount).toBe(8);
  });
});
