import fc from 'fast-check';
import { getItem, listItems } from '../catalog/queries';
import { buildBreathPlan } from './breathPlan';
import {
  advanceRun,
  endRun,
  getNextTickDelayMs,
  getRunPosition,
  pauseRun,
  resumeRun,
  startRun,
} from './breathRun';

/** The lead-in ends at timestamp 0. */
function createRun(techniqueId = 'nadi-shodhana') {
  return startRun(
    buildBreathPlan(getItem('technique', techniqueId), 2, false),
    -3000,
  );
}

describe('a breath run', () => {
  it('starts with a three-second lead-in', () => {
    expect(getRunPosition(createRun())).toMatchObject({
      phase: { label: 'Get ready' },
      phaseRemainingMs: 3000,
    });
  });

  it('starts the first inhale when the lead-in ends', () => {
    expect(getRunPosition(advanceRun(createRun(), 0))).toMatchObject({
      phase: { kind: 'inhale' },
      phaseRemainingMs: 4000,
    });
  });

  it('accumulates no drift from irregular ticks', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(30000)), timestamps => {
        const run = timestamps
          .sort((left, right) => left - right)
          .reduce(advanceRun, createRun());

        expect(advanceRun(run, 30000).elapsedMs).toBe(30000);
      }),
      { seed: 1 },
    );
  });

  it('excludes a pause from elapsedMs', () => {
    const resumedRun = resumeRun(pauseRun(createRun(), 1500), 60000);

    expect(advanceRun(resumedRun, 61000).elapsedMs).toBe(2500);
  });

  it('continues after the clock is set back', () => {
    const run = advanceRun(advanceRun(createRun(), 5000), -60000);

    expect(advanceRun(run, -59000).elapsedMs).toBe(6000);
  });

  it.each(listItems('technique'))(
    'ticks through every phase of $id',
    ({ id }) => {
      let run = advanceRun(createRun(id), 0);
      const visitedPhases = new Set();
      while (!getRunPosition(run).isFinished) {
        visitedPhases.add(getRunPosition(run).phase);
        run = advanceRun(run, run.updatedAtMs + getNextTickDelayMs(run));
      }

      expect([...visitedPhases]).toEqual(run.plan.phases);
    },
  );
});

describe('endRun', () => {
  it('replaces an inhale with a closing exhale', () => {
    expect(getRunPosition(endRun(createRun(), 18000))).toMatchObject({
      phase: { kind: 'exhale', endFullness: 0 },
      phaseRemainingMs: 3000,
      isFinished: false,
    });
  });

  it('completes no further round during the closing exhale', () => {
    const run = advanceRun(endRun(createRun(), 31000), 34000);

    expect(getRunPosition(run)).toMatchObject({
      completedRoundCount: 1,
      isFinished: true,
    });
  });

  it('resumes a paused run for the closing exhale', () => {
    expect(endRun(pauseRun(createRun(), 1000), 9000)).toMatchObject({
      isPaused: false,
      closingExhale: { startMs: 1000 },
    });
  });

  it.each([
    ['the lead-in', -1000, 0],
    ['a rest', 25000, 1],
  ])('finishes at once during %s', (_phaseName, nowMs, completedRoundCount) => {
    expect(
      getRunPosition(endRun(createRun('kapalabhati'), nowMs)),
    ).toMatchObject({
      isFinished: true,
      completedRoundCount,
    });
  });
});
