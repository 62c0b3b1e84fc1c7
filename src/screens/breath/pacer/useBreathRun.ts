import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { BreathPlan } from '../../../domain/breathPlan';
import {
  advanceRun,
  endRun,
  getNextTickDelayMs,
  getRunPosition,
  pauseRun,
  resumeRun,
  startRun,
  type BreathRun,
  type RunPosition,
} from '../../../domain/breathRun';
import { useServices } from '../../../services/Services';

export interface ActiveBreathRun extends RunPosition {
  isPaused: boolean;
  /** True during the closing exhale and once the run has finished. */
  isEnding: boolean;
  pauseSession(): void;
  resumeSession(): void;
  endSession(): void;
}

/** Runs `plan` from mounting. It renders only when the phase or its countdown changes. */
export function useBreathRun(plan: BreathPlan): ActiveBreathRun {
  const { clock } = useServices();
  const [run, setRun] = useState(() => startRun(plan, clock.getNowMs()));
  const position = getRunPosition(run);
  const isTicking = !run.isPaused && !position.isFinished;

  const updateRun = useCallback(
    (transition: (run: BreathRun, nowMs: number) => BreathRun) => {
      const nowMs = clock.getNowMs();
      setRun(currentRun => transition(currentRun, nowMs));
    },
    [clock],
  );
  const pauseSession = useCallback(() => updateRun(pauseRun), [updateRun]);

  useEffect(() => {
    if (!isTicking) {
      return undefined;
    }
    const renderMs = Math.max(0, clock.getNowMs() - run.updatedAtMs);
    const timeout = setTimeout(
      () => updateRun(advanceRun),
      getNextTickDelayMs(run) - renderMs,
    );
    return () => clearTimeout(timeout);
  }, [clock, run, isTicking, updateRun]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        pauseSession();
      }
    });
    return () => subscription.remove();
  }, [pauseSession]);

  return {
    ...position,
    isPaused: run.isPaused,
    isEnding: run.closingExhale !== null || position.isFinished,
    pauseSession,
    resumeSession: () => updateRun(resumeRun),
    endSession: () => updateRun(endRun),
  };
}
