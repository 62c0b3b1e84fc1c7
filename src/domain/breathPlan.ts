import type { Technique } from '../types/content';

type PatternPhase = Technique['pattern'][number];
type StrokeSet = Extract<PatternPhase, { kind: 'strokes' }>;
type TimedPhase = Exclude<PatternPhase, StrokeSet>;

export type BreathRoute = Extract<PatternPhase, { kind: 'inhale' }>['route'];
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

export interface BreathPosition {
  phase: PlannedPhase;
  phaseIndex: number;
  /** Elapsed fraction of `phase`, from 0 to 1. */
  phaseProgress: number;
  roundNumber: number;
  completedRoundCount: number;
  strokeNumber: number | null;
  isComplete: boolean;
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
  includeHolds: boolean,
): BreathPlan {
  if (!Number.isInteger(roundCount) || roundCount < 1) {
    throw new RangeError(
      `roundCount must be a positive integer, received ${roundCount}`,
    );
  }
  const pattern = technique.pattern.filter(
    phase => includeHolds || phase.kind !== 'hold',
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

/** `elapsedMs` is clamped to the range from 0 to `plan.durationMs`. */
export function getBreathPosition(
  plan: BreathPlan,
  elapsedMs: number,
): BreathPosition {
  const clampedMs = Math.min(Math.max(elapsedMs, 0), plan.durationMs);
  const isComplete = clampedMs === plan.durationMs;
  const phaseIndex = isComplete
    ? plan.phases.length - 1
    : plan.phases.findIndex(
        ({ startMs, durationMs }) => clampedMs < startMs + durationMs,
      );
  const phase = plan.phases[phaseIndex];
  if (!phase) {
    throw new RangeError(`plan has no phase at elapsedMs ${elapsedMs}`);
  }
  const { roundNumber } = phase;
  const isRoundComplete = isComplete || phase.kind === 'rest';
  return {
    phase,
    phaseIndex,
    phaseProgress: (clampedMs - phase.startMs) / phase.durationMs,
    roundNumber,
    completedRoundCount: isRoundComplete ? roundNumber : roundNumber - 1,
    strokeNumber: phase.stroke?.number ?? null,
    isComplete,
  };
}
