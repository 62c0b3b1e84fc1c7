import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { BreathPlan, PlannedPhase } from '../../../domain/breathPlan';
import type { ActiveBreathRun } from './useBreathRun';

interface PacerAnimation {
  /** Lung fullness, 0-1. */
  fullness: SharedValue<number>;
  /** Elapsed fraction of the plan, 0-1. */
  progress: SharedValue<number>;
}

/** Starts one UI-thread animation per phase, timed to end with it. */
export function usePacerAnimation(
  plan: BreathPlan,
  { phase, phaseRemainingMs, isPaused }: ActiveBreathRun,
): PacerAnimation {
  const fullness = useSharedValue(0);
  const progress = useSharedValue(0);

  const animatePhase = useEffectEvent(
    ({ startMs, durationMs, endFullness }: PlannedPhase) => {
      // By default Reduce Motion skips to the end value. PetalLayer fades instead of moving.
      const timing = {
        duration: phaseRemainingMs,
        reduceMotion: ReduceMotion.Never,
      };
      const endProgress = Math.min(1, (startMs + durationMs) / plan.durationMs);
      fullness.set(
        withTiming(endFullness, {
          ...timing,
          easing: Easing.inOut(Easing.sin),
        }),
      );
      progress.set(
        withTiming(endProgress, { ...timing, easing: Easing.linear }),
      );
    },
  );

  useEffect(() => {
    if (isPaused) {
      return undefined;
    }
    animatePhase(phase);
    return () => {
      cancelAnimation(fullness);
      cancelAnimation(progress);
    };
  }, [phase, isPaused, fullness, progress]);

  return { fullness, progress };
}
