import {
  getBreathPosition,
  type BreathPlan,
  type PlannedPhase,
} from './breathPlan';

/** A plan in progress. */
export interface BreathRun {
  plan: BreathPlan;
  /** Active time at `updatedAtMs`; negative during the lead-in. */
  elapsedMs: number;
  updatedAtMs: number;
  isPaused: boolean;
  /** Replaces the remainder of the plan once the run is ended early. */
  closingExhale: PlannedPhase | null;
}

export interface RunPosition {
  phase: PlannedPhase;
  phaseRemainingMs: number;
  completedRoundCount: number;
  isFinished: boolean;
}

const LEAD_IN_MS = 3000;
const CLOSING_EXHALE_MS = 3000;

const LEAD_IN: PlannedPhase = {
  kind: 'rest',
  label: 'Get ready',
  instruction: 'sit tall and let the breath go',
  route: null,
  stroke: null,
  roundNumber: 1,
  startMs: -LEAD_IN_MS,
  durationMs: LEAD_IN_MS,
  startFullness: 0,
  endFullness: 0,
};

export function startRun(plan: BreathPlan, nowMs: number): BreathRun {
  return {
    plan,
    elapsedMs: LEAD_IN.startMs,
    updatedAtMs: nowMs,
    isPaused: false,
    closingExhale: null,
  };
}

export function advanceRun(run: BreathRun, nowMs: number): BreathRun {
  // nowMs is below updatedAtMs after the system clock is set back.
  const activeMs = run.isPaused ? 0 : Math.max(0, nowMs - run.updatedAtMs);
  return { ...run, elapsedMs: run.elapsedMs + activeMs, updatedAtMs: nowMs };
}

export function pauseRun(run: BreathRun, nowMs: number): BreathRun {
  return { ...advanceRun(run, nowMs), isPaused: true };
}

export function resumeRun(run: BreathRun, nowMs: number): BreathRun {
  return { ...advanceRun(run, nowMs), isPaused: false };
}

/** Continues with one closing exhale. A rest already follows an exhale, so it finishes at once. */
export function endRun(run: BreathRun, nowMs: number): BreathRun {
  const resumedRun = resumeRun(run, nowMs);
  const { phase } = getRunPosition(resumedRun);
  return {
    ...resumedRun,
    closingExhale: run.closingExhale ?? {
      kind: 'exhale',
      label: 'Exhale',
      instruction: 'one last, easy breath out',
      route: 'nose',
      stroke: null,
      roundNumber: phase.roundNumber,
      startMs: resumedRun.elapsedMs,
      durationMs: phase.kind === 'rest' ? 0 : CLOSING_EXHALE_MS,
      startFullness: phase.startFullness,
      endFullness: 0,
    },
  };
}

export function getRunPosition({
  plan,
  elapsedMs,
  closingExhale,
}: BreathRun): RunPosition {
  const planPosition = getBreathPosition(
    plan,
    closingExhale?.startMs ?? elapsedMs,
  );
  const phase = closingExhale ?? (elapsedMs < 0 ? LEAD_IN : planPosition.phase);
  const phaseRemainingMs = Math.max(
    0,
    phase.startMs + phase.durationMs - elapsedMs,
  );
  return {
    phase,
    phaseRemainingMs,
    completedRoundCount: planPosition.completedRoundCount,
    isFinished: phaseRemainingMs === 0,
  };
}

/** The time after `updatedAtMs` at which the phase or its countdown of seconds next changes. */
export function getNextTickDelayMs(run: BreathRun): number {
  return getRunPosition(run).phaseRemainingMs % 1000 || 1000;
}
