import { useEffect, useEffectEvent } from 'react';
import { getRoundEndMs, type BreathPlan } from '../../../domain/breathPlan';
import type { RunPosition } from '../../../domain/breathRun';
import { useAppDispatch } from '../../../store/hooks';
import { logSession } from '../../../store/thunks/sessions';
import type { Session } from '../../../types/records';

interface RoundLoggingOptions {
  session: Session;
  plan: BreathPlan;
  run: RunPosition;
  /** Makes the final write, and reports its failure. */
  onFinish(session: Session): void;
}

/** Logs the session after each complete round, so that a killed process loses none. */
export function useRoundLogging({
  session,
  plan,
  run: { completedRoundCount, isFinished },
  onFinish,
}: RoundLoggingOptions): void {
  const dispatch = useAppDispatch();
  const finishSession = useEffectEvent(onFinish);

  useEffect(() => {
    const updatedSession = {
      ...session,
      rounds: completedRoundCount,
      durationSec: Math.round(getRoundEndMs(plan, completedRoundCount) / 1000),
    };
    if (isFinished) {
      finishSession(updatedSession);
    } else if (completedRoundCount > 0) {
      // A failure must not interrupt the session: the next write includes this round.
      Promise.allSettled([dispatch(logSession(updatedSession))]);
    }
  }, [dispatch, session, plan, completedRoundCount, isFinished]);
}
