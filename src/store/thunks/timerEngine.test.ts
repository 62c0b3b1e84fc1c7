import fc from 'fast-check';
import { listStoredRecords } from '../../../test/helpers/storedRecords';
import { suspendProcess } from '../../../test/helpers/suspendProcess';
import {
  advanceSeconds,
  expectResourcesReleased,
  launchTimer,
  listPlayedBells,
  listPlayingChannelIds,
} from '../../../test/helpers/timer';
import { endTimer, pauseTimer, resumeTimer } from './timerEngine';

function getLoopVolume({ audioPlayer }) {
  return audioPlayer.channels.get('timerLoop').volume;
}

/** `pauses` are consecutive: each follows its own `playSec` of active time. */
function toActiveSec(wallSec, pauses) {
  let activeSec = wallSec;
  let pauseOffsetSec = 0;
  for (const { playSec, pauseSec } of pauses) {
    pauseOffsetSec += playSec;
    activeSec -= Math.min(pauseSec, Math.max(0, activeSec - pauseOffsetSec));
  }
  return activeSec;
}

describe('bells', () => {
  it('plays all 120 once, each within 1 s, despite jitter and pauses', async () => {
    const jitterArbitrary = fc.array(fc.nat(700), { minLength: 5 });
    const pausesArbitrary = fc.array(
      fc.record({
        playSec: fc.integer({ min: 1, max: 700 }),
        pauseSec: fc.integer({ min: 1, max: 600 }),
      }),
      { minLength: 3, maxLength: 10 },
    );
    await fc.assert(
      fc.asyncProperty(
        jitterArbitrary,
        pausesArbitrary,
        async (jittersMs, pauses) => {
          const { store, services } = await launchTimer({
            durationMin: 120,
            intervalMin: 1,
          });
          let tickCount = 0;
          services.backgroundTimer.getJitterMs = () =>
            jittersMs[tickCount++ % jittersMs.length];

          for (const { playSec, pauseSec } of pauses) {
            await advanceSeconds(playSec);
            store.dispatch(pauseTimer());
            await advanceSeconds(pauseSec);
            store.dispatch(resumeTimer());
          }
          await advanceSeconds(7200);

          expect(
            listPlayedBells(services).map(([, wallSec]) =>
              Math.floor(toActiveSec(wallSec, pauses)),
            ),
          ).toEqual(
            Array.from({ length: 120 }, (_, index) => (index + 1) * 60),
          );
        },
      ),
      { seed: 4, numRuns: 3 },
    );
  });

  it('plays no closing bell when it is off', async () => {
    const { services } = await launchTimer({ hasClosingBell: false });

    await advanceSeconds(700);

    expect(listPlayedBells(services)).toEqual([['interval', 300]]);
  });

  it('plays a bell that a busy thread delayed', async () => {
    const { services } = await launchTimer();
    await advanceSeconds(299);

    suspendProcess(3);
    await advanceSeconds(1);

    expect(listPlayedBells(services)).toEqual([['interval', 302.25]]);
  });

  it('keeps the loop playing until the closing bell has finished', async () => {
    const { services } = await launchTimer({ intervalMin: null });

    await advanceSeconds(617);

    expect(listPlayingChannelIds(services)).toEqual([
      'timerLoop',
      'timerClosingBell',
    ]);
    expect(services.backgroundTimer.isRunning).toBe(true);
  });

  it('changes no state between bells', async () => {
    const { store } = await launchTimer();
    const stateAtStart = store.getState();

    await advanceSeconds(299);

    expect(store.getState()).toBe(stateAtStart);
  });
});

describe('a suspension', () => {
  it('skips the bells that it passed and keeps the later ones', async () => {
    const { services } = await launchTimer({ intervalMin: 2 });
    await advanceSeconds(10);

    suspendProcess(400);
    await advanceSeconds(200);

    expect(listPlayedBells(services)).toEqual([
      ['interval', 480],
      ['closing', 600],
    ]);
  });

  it('past the end plays no bell', async () => {
    const { services } = await launchTimer({ intervalMin: 1 });

    suspendProcess(3600);
    await advanceSeconds(1);

    expect(listPlayedBells(services)).toEqual([]);
  });

  it('past the end turns a late pause into a completion', async () => {
    const { store, services } = await launchTimer();

    suspendProcess(3600);
    store.dispatch(pauseTimer());
    await advanceSeconds(0);

    expect(listStoredRecords(services, 'session:')).toMatchObject([
      { durationSec: 600 },
    ]);
  });
});

describe('pauseTimer', () => {
  it('silences the soundscape and a ringing bell', async () => {
    const { store, services } = await launchTimer({ soundscapeId: 'ocean' });
    await advanceSeconds(301);

    store.dispatch(pauseTimer());

    expect(listPlayingChannelIds(services)).toEqual([]);
  });

  it('stops the background timer', async () => {
    const { store, services } = await launchTimer();

    store.dispatch(pauseTimer());

    expect(services.backgroundTimer.isRunning).toBe(false);
  });

  it('defers a bell that fell due since the last tick', async () => {
    const { store, services } = await launchTimer();
    suspendProcess(300);

    store.dispatch(pauseTimer());
    await advanceSeconds(100);
    store.dispatch(resumeTimer());
    await advanceSeconds(1);

    expect(listPlayedBells(services)).toEqual([['interval', 400.05]]);
  });
});

describe('endTimer', () => {
  it('plays no bell that falls due during the fade-out or later', async () => {
    const { store, services } = await launchTimer();
    await advanceSeconds(299.5);

    store.dispatch(endTimer());
    await advanceSeconds(600);

    expect(listPlayedBells(services)).toEqual([]);
  });

  it('releases a paused timer at once', async () => {
    const { store, services } = await launchTimer();
    store.dispatch(pauseTimer());

    store.dispatch(endTimer());

    expectResourcesReleased(services);
  });
});

describe('fades', () => {
  it.each([
    [0, 0],
    [1.5, 0.354],
    [3, 0.707],
    [600, 0.707],
    [603, 0.354],
    [606, 0],
  ])('at %d s of 600, each loop has volume %d', async (elapsedSec, volume) => {
    const { services } = await launchTimer({ soundscapeId: 'ocean' });

    await advanceSeconds(elapsedSec);

    expect(getLoopVolume(services)).toBeCloseTo(volume);
  });

  it('fades out from the volume that the fade-in had reached', async () => {
    const { store, services } = await launchTimer({ soundscapeId: 'ocean' });
    await advanceSeconds(1.5);

    store.dispatch(endTimer());
    await advanceSeconds(0.5);

    expect(getLoopVolume(services)).toBeCloseTo(0.177);
  });
});
