import { launchStore } from '../../../test/helpers/launchStore';
import {
  getStoredRecord,
  listStoredRecords,
} from '../../../test/helpers/storedRecords';
import { suspendProcess } from '../../../test/helpers/suspendProcess';
import {
  advanceSeconds,
  expectResourcesReleased,
  launchTimer,
  listPlayedBells,
} from '../../../test/helpers/timer';
import { startTimer } from './startTimer';
import { stopTimer } from './timer';
import { endTimer, pauseTimer, resumeTimer } from './timerEngine';

function listLoggedDurationsSec(services) {
  return listStoredRecords(services, 'session:').map(
    session => session.durationSec,
  );
}

function killAndRelaunch(services) {
  services.backgroundTimer.stop();
  return launchStore(undefined, services);
}

describe('logging', () => {
  it('stores the kind, soundscape, start and duration', async () => {
    const { services } = await launchTimer({ soundscapeId: 'rain' });

    await advanceSeconds(600);

    expect(listStoredRecords(services, 'session:')).toMatchObject([
      {
        kind: 'timer',
        contentId: 'rain',
        startedAt: '2026-12-21T07:40:00.000Z',
        durationSec: 600,
      },
    ]);
  });

  it('excludes pauses from an early end', async () => {
    const { store, services } = await launchTimer();
    await advanceSeconds(40);
    store.dispatch(pauseTimer());
    await advanceSeconds(900);
    store.dispatch(resumeTimer());
    await advanceSeconds(25);

    store.dispatch(endTimer());
    await advanceSeconds(0);

    expect(listLoggedDurationsSec(services)).toEqual([65]);
  });

  it('logs the set duration after a suspension past the end', async () => {
    const { services } = await launchTimer();

    suspendProcess(3600);
    await advanceSeconds(1);

    expect(listLoggedDurationsSec(services)).toEqual([600]);
  });

  it('retries a failed log when the next timer starts', async () => {
    const { store, services } = await launchTimer();
    services.storage.failsWrites = true;
    await advanceSeconds(700);
    services.storage.failsWrites = false;

    store.dispatch(startTimer());
    await advanceSeconds(0);

    expect(listLoggedDurationsSec(services)).toEqual([600]);
  });

  it('plays every bell while storage fails', async () => {
    const { services } = await launchTimer();
    services.storage.failsWrites = true;

    await advanceSeconds(600);

    expect(listPlayedBells(services)).toEqual([
      ['interval', 300],
      ['closing', 600],
    ]);
  });
});

describe('a killed process', () => {
  it('logs its last checkpoint at the next launch', async () => {
    const { services } = await launchTimer();
    await advanceSeconds(100);

    await killAndRelaunch(services);

    expect(listLoggedDurationsSec(services)).toEqual([90]);
  });

  it('logs the exact time of a paused timer', async () => {
    const { store, services } = await launchTimer();
    await advanceSeconds(100);
    store.dispatch(pauseTimer());
    await advanceSeconds(500);

    await killAndRelaunch(services);

    expect(listLoggedDurationsSec(services)).toEqual([100]);
  });

  it.each([100, 605])(
    'counts once over two launches when killed at %d s of 600',
    async killedAtSec => {
      const { services } = await launchTimer();
      await advanceSeconds(killedAtSec);

      await killAndRelaunch(services);
      await killAndRelaunch(services);

      expect(getStoredRecord(services, 'profile').sessionCount).toBe(1);
    },
  );
});

describe('releasing the players and the background timer', () => {
  it.each([
    ['the closing bell', true, 618],
    ['the fade-out, without a closing bell', false, 606],
  ])('follows %s', async (_name, hasClosingBell, releasedAtSec) => {
    const { services } = await launchTimer({
      soundscapeId: 'ocean',
      hasClosingBell,
    });

    await advanceSeconds(releasedAtSec);

    expectResourcesReleased(services);
  });

  it('follows a suspension past the end', async () => {
    const { services } = await launchTimer();

    suspendProcess(3600);
    await advanceSeconds(0.25);

    expectResourcesReleased(services);
  });

  it('follows an early end by 1 s', async () => {
    const { store, services } = await launchTimer({ soundscapeId: 'ocean' });

    store.dispatch(endTimer());
    await advanceSeconds(1);

    expectResourcesReleased(services);
  });

  it.each([30, 605])(
    'is immediate for stopTimer at %d s of 600',
    async elapsedSec => {
      const { store, services } = await launchTimer({ soundscapeId: 'ocean' });
      await advanceSeconds(elapsedSec);

      store.dispatch(stopTimer());

      expectResourcesReleased(services);
    },
  );

  it('spares a background timer that has another owner', async () => {
    const { store, services } = await launchTimer();
    await advanceSeconds(700);
    services.backgroundTimer.start(jest.fn(), 1000);

    store.dispatch(stopTimer());

    expect(services.backgroundTimer.isRunning).toBe(true);
  });
});
