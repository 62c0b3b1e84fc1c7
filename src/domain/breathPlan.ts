import type { Technique } from '../types/content';

type PatternPhase = Technique['pattern'][number];
type StrokeSet = Extract<PatternPhase, { kind: 'strokes' }>;
type TimedPhase = Exclude<PatternPhase, StrokeSet>;

type BreathRoute = Extract<PatternPhase, { kind: 'inhale' }>['route'];
export type BreathPhaseKind =
  TimedPhase['kind'] | 'strokeExhale' | 'strokeInhale';

export interface PlannedPhase {
  kind: BreathPhaseKind;
  label: string;
  instruction: string;
  /** Null unless `kind` is 'inhale' or 'exhale'. */
  route: BreathRoute | null;
  /** The 1-based stroke and the size of its set; null outside a set. */
  stroke: { number: number; count: number } | null;
  /** 1-based. A rest belongs to the round before it. */
  roundNumber: number;
  startMs: number;
  durationMs: number;
  /** Lung fullness, from 0 (exhaled) to 1 (full). */
  startFullness: number;
  endFullness: number;
}

export interface BreathPlan {
  phases: PlannedPhase[];
  roundCount: number;
  durationMs: number;
}

interface BreathPosition {
  phase: PlannedPhase;
  completedRoundCount: number;
}

type UnscheduledPhase = Omit<
  PlannedPhase,
  'roundNumber' | 'startMs' | 'startFullness'
>;

// A stroke is too quick to empty the lungs.
const STROKE_EXHALE_FULLNESS = 0.3;

function getEndFullness(phase: TimedPhase, startFullness: number): number {
  switch (phase.kind) {
    case 'inhale':
      return phase.endFullness;
    case 'exhale':
    case 'hum':
      return 0;
    case 'hold':
    case 'rest':
      return startFullness;
  }
}

function expandStrokeSet(
  strokeSet: StrokeSet,
  startFullness: number,
): UnscheduledPhase[] {
  const { label, instruction, strokeCount, exhaleMs, inhaleMs } = strokeSet;
  const phases: UnscheduledPhase[] = [];
  for (let strokeNumber = 1; strokeNumber <= strokeCount; strokeNumber++) {
    const stroke = { number: strokeNumber, count: strokeCount };
    const sharedFields = { label, instruction, route: null, stroke };
    phases.push(
      {
        ...sharedFields,
        kind: 'strokeExhale',
        durationMs: exhaleMs,
        endFullness: STROKE_EXHALE_FULLNESS,
      },
      {
        ...sharedFields,
        kind: 'strokeInhale',
        durationMs: inhaleMs,
        endFullness: startFullness,
      },
    );
  }
  return phases;
}

function expandPhase(
  phase: PatternPhase,
  startFullness: number,
): UnscheduledPhase[] {
  if (phase.kind === 'strokes') {
    return expandStrokeSet(phase, startFullness);
  }
  return [
    {
      kind: phase.kind,
      label: phase.label,
      instruction: phase.instruction,
      route: 'route' in phase ? phase.route : null,
      stroke: null,
      durationMs: phase.durationSec * 1000,
      endFullness: getEndFullness(phase, startFullness),
    },
  ];
}

export function hasHolds(technique: Technique): boolean {
  return technique.pattern.some(phase => phase.kind === 'hold');
}

export function buildBreathPlan(
  technique: Technique,
  roundCount: number,
  includesHolds: boolean,
): BreathPlan {
  if (!Number.isInteger(roundCount) || roundCount < 1) {
    throw new RangeError(
      `roundCount must be a positive integer, received ${roundCount}`,
    );
  }
  const pattern = technique.pattern.filter(
    phase => includesHolds || phase.kind !== 'hold',
  );
  // Rests only separate rounds, so that the plan ends on an exhale.
  const lastRoundPattern = pattern.filter(phase => phase.kind !== 'rest');

  const phases: PlannedPhase[] = [];
  let startMs = 0;
  let startFullness = 0;
  for (let roundNumber = 1; roundNumber <= roundCount; roundNumber++) {
    const roundPattern = roundNumber < roundCount ? pattern : lastRoundPattern;
    for (const patternPhase of roundPattern) {
      for (const phase of expandPhase(patternPhase, startFullness)) {
        phases.push({ ...phase, roundNumber, startMs, startFullness });
        startMs += phase.durationMs;
        startFullness = phase.endFullness;
      }
    }
  }
  return { phases, roundCount, durationMs: startMs };
}

/** The time at which round `roundNumber` ends, before any rest; 0 for round 0. */
export function getRoundEndMs(plan: BreathPlan, roundNumber: number): number {
  const lastPhase = plan.phases
    .filter(phase => phase.roundNumber === roundNumber && phase.kind !== 'rest')
    .at(-1);
  return lastPhase ? lastPhase.startMs + lastPhase.durationMs : 0;
}

/** An `elapsedMs` outside the plan gives its first or last phase. */
export function getBreathPosition(
  plan: BreathPlan,
  elapsedMs: number,
): BreathPosition {
  const isComplete = elapsedMs >= plan.durationMs;
  const phase = isComplete
    ? plan.phases.at(-1)
    : plan.phases.find(
        ({ startMs, durationMs }) => elapsedMs < startMs + durationMs,
      );
  if (!phase) {
    throw new RangeError(`plan has no phase at elapsedMs ${elapsedMs}`);
  }
  const { roundNumber } = phase;
  const isRoundComplete = isComplete || phase.kind === 'rest';
  return {
    phase,
    completedRoundCount: isRoundComplete ? roundNumber : roundNumber - 1,
  };
}
