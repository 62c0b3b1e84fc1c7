import { useEffect, useState, type ReactElement } from 'react';
import { formatDuration } from '../../components/player/formatDuration';
import { SessionComplete } from '../../components/player/SessionComplete';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isRunActive, type TimerRun } from '../../store/slices/timerSlice';
import { logFinishedRun } from '../../store/thunks/timer';
import { endTimer } from '../../store/thunks/timerEngine';
import { getSoundscapeTitle } from '../../store/audio/timerAudio';
import { RunningTimer } from './RunningTimer';
import { TimerBackground } from './TimerBackground';
import { useIsAppVisible } from './useIsAppVisible';

/** How long the full ring shows 0:00 before the summary replaces it. */
const SUMMARY_DELAY_MS = 2000;

function hasReachedEnd({ session, schedule }: TimerRun): boolean {
  return session.durationSec === schedule.durationSec;
}

export function TimerScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const run = useAppSelector(state => state.timer.run);
  const isAppVisible = useIsAppVisible();
  const [hasShownZero, setHasShownZero] = useState(false);
  const isShowingZero = run !== null && hasReachedEnd(run) && !hasShownZero;

  useEffect(() => {
    if (isShowingZero && isAppVisible) {
      const timeout = setTimeout(() => setHasShownZero(true), SUMMARY_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [isShowingZero, isAppVisible]);

  // Android can destroy the activity, and its players, while JavaScript keeps running.
  useEffect(() => () => dispatch(endTimer()), [dispatch]);

  if (run === null) {
    return null;
  }
  if (isRunActive(run) || isShowingZero) {
    return <RunningTimer run={run} />;
  }
  const { session, soundscapeId, hasLogFailed } = run;
  return (
    <SessionComplete
      title="Timer"
      message="Let your eyes open slowly, and take one more breath before you move."
      facts={[
        formatDuration(session.durationSec),
        getSoundscapeTitle(soundscapeId),
      ]}
      session={session}
      onRetrySave={
        hasLogFailed ? () => dispatch(logFinishedRun(session)) : undefined
      }
      background={<TimerBackground />}
    />
  );
}
