import { getItem, listItems } from '../catalog/queries';
import {
  buildBreathPlan,
  getBreathPosition,
  getRoundEndMs,
  hasHolds,
} from './breathPlan';

const nadiShodhana = getItem('technique', 'nadi-shodhana');
const kapalabhati = getItem('technique', 'kapalabhati');
const dirga = getItem('technique', 'dirga');

describe.each(listItems('technique'))('buildBreathPlan for $id', technique => {
  const plans = [1, ...technique.roundChoices].flatMap(roundCount => [
    buildBreathPlan(technique, roundCount, false),
    buildBreathPlan(technique, roundCount, true),
  ]);

  it('ends on a complete exhale for every round count', () => {
    for (const { phases } of plans) {
      expect(phases[phases.length - 1]).toMatchObject({
        kind: expect.stringMatching(/^(exhale|hum)$/),
        endFullness: 0,
      });
    }
  });

  it('starts each phase at the end time of the previous phase', () => {
    for (const { phases, durationMs } of plans) {
      const startTimes = phases.map(phase => phase.startMs);
      const endTimes = phases.map(phase => phase.startMs + phase.durationMs);

      expect([...startTimes, durationMs]).toEqual([0, ...endTimes]);
    }
  });

  it('keeps lung fullness continuous between phases', () => {
    for (const { phases } of plans) {
      const startValues = phases.map(phase => phase.startFullness);
      const endValues = phases.map(phase => phase.endFullness);

      expect([...startValues, 0]).toEqual([0, ...endValues]);
    }
  });

  it('has no hold when includesHolds is false', () => {
    const { phases } = buildBreathPlan(technique, 3, false);

    expect(phases.map(phase => phase.kind)).not.toContain('hold');
  });

  it('lasts durationSec with the default round count and no holds', () => {
    const plan = buildBreathPlan(technique, technique.defaultRoundCount, false);

    expect(plan.durationMs).toBe(technique.durationSec * 1000);
  });
});

describe('buildBreathPlan', () => {
  it.each(nadiShodhana.roundChoices)(
    'finishes both sides in the last of %i Nadi Shodhana rounds',
    roundCount => {
      const { phases } = buildBreathPlan(nadiShodhana, roundCount, false);
      const lastRound = phases.filter(
        phase => phase.roundNumber === roundCount,
      );

      expect(lastRound.map(({ kind, route }) => [kind, route])).toEqual([
        ['inhale', 'leftNostril'],
        ['exhale', 'rightNostril'],
        ['inhale', 'rightNostril'],
        ['exhale', 'leftNostril'],
      ]);
    },
  );

  it('holds on full lungs after each inhale when includesHolds is true', () => {
    const { phases } = buildBreathPlan(nadiShodhana, 1, true);

    expect(phases.map(({ kind, endFullness }) => [kind, endFullness])).toEqual([
      ['inhale', 1],
      ['hold', 1],
      ['exhale', 0],
      ['inhale', 1],
      ['hold', 1],
      ['exhale', 0],
    ]);
  });

  it('fills the lungs in three parts for Dirga', () => {
    const { phases } = buildBreathPlan(dirga, 1, false);

    expect(phases.map(phase => phase.endFullness)).toEqual([0.45, 0.8, 1, 0]);
  });

  it('expands a stroke into an exhale and an inhale', () => {
    const { phases } = buildBreathPlan(kapalabhati, 1, false);

    expect(phases.filter(phase => phase.stroke?.number === 1)).toMatchObject([
      { kind: 'strokeExhale', durationMs: 300, endFullness: 0.3 },
      { kind: 'strokeInhale', durationMs: 700, endFullness: 0.7 },
    ]);
  });

  it('rests after every round except the last', () => {
    const { phases } = buildBreathPlan(kapalabhati, 3, false);
    const rests = phases.filter(phase => phase.kind === 'rest');

    expect(rests.map(phase => phase.roundNumber)).toEqual([1, 2]);
  });

  it.each([0, -1, 1.5, NaN])('rejects roundCount %p', roundCount => {
    expect(() => buildBreathPlan(dirga, roundCount, false)).toThrow(RangeError);
  });
});

describe('getBreathPosition', () => {
  const alternatingPlan = buildBreathPlan(nadiShodhana, 2, false);
  const strokePlan = buildBreathPlan(kapalabhati, 2, false);

  it.each([
    [-500, 0],
    [0, 0],
    [3999, 0],
    [4000, 1],
    [18000, 4],
    [32000, 7],
    [99000, 7],
  ])('at %i ms returns the phase at index %i', (elapsedMs, phaseIndex) => {
    expect(getBreathPosition(alternatingPlan, elapsedMs).phase).toBe(
      alternatingPlan.phases[phaseIndex],
    );
  });

  it.each([
    [15999, 1, 0],
    [16000, 2, 1],
    [31999, 2, 1],
    [32000, 2, 2],
  ])(
    'at %i ms returns roundNumber %i and completedRoundCount %i',
    (elapsedMs, roundNumber, completedRoundCount) => {
      expect(getBreathPosition(alternatingPlan, elapsedMs)).toMatchObject({
        phase: { roundNumber },
        completedRoundCount,
      });
    },
  );

  it.each([
    [3999, null],
    [4000, 1],
    [4999, 1],
    [5000, 2],
    [13999, 10],
    [14000, null],
  ])('at %i ms is in stroke number %p', (elapsedMs, strokeNumber) => {
    const { stroke } = getBreathPosition(strokePlan, elapsedMs).phase;

    expect(stroke?.number ?? null).toBe(strokeNumber);
  });

  it('counts a round as completed during the rest that follows it', () => {
    expect(getBreathPosition(strokePlan, 20000)).toMatchObject({
      phase: { kind: 'rest' },
      completedRoundCount: 1,
    });
  });

  it('rejects an elapsedMs of NaN', () => {
    expect(() => getBreathPosition(strokePlan, NaN)).toThrow(RangeError);
  });
});

describe('getRoundEndMs', () => {
  it.each([
    [0, 0],
    [1, 20000],
    [2, 70000],
  ])('for Kapalabhati round %i returns %i', (roundNumber, expectedMs) => {
    expect(
      getRoundEndMs(buildBreathPlan(kapalabhati, 3, false), roundNumber),
    ).toBe(expectedMs);
  });
});

describe('hasHolds', () => {
  it.each([
    ['nadi-shodhana', true],
    ['bhramari', false],
  ])('for %s returns %p', (id, expected) => {
    expect(hasHolds(getItem('technique', id))).toBe(expected);
  });
});
