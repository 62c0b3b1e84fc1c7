import { getElapsedMs, pauseStopwatch } from '../../domain/stopwatch';
import type { Session } from '../../types/records';
import { releaseTimerAudio } from '../audio/timerAudio';
import { FIXED_KEYS } from '../persistence/keys';
import {
  isRunActive,
  previewChanged,
  timerRunChanged,
  type TimerRun,
} from '../slices/timerSlice';
import type { AppThunk } from '../store';
import { logSession } from './sessions';

function getSessionAt(run: TimerRun, nowMs: number): Session {
  const elapsedSec = Math.floor(getElapsedMs(run.stopwatch, nowMs) / 1000);
  return {
    ...run.session,
    durationSec: Math.min(elapsedSec, run.schedule.durationSec),
  };
}

/** Logs `session` and clears its stored progress in the same write. */
export function logTimerSession(session: Session): AppThunk {
  return logSession(session, { [FIXED_KEYS.unfinishedTimerSession]: null });
}

/**
 * Stores the active time, which the next launch logs if the process is killed.
 * Never rejects: the next checkpoint replaces a failed one.
 */
export function saveTimerCheckpoint(run: TimerRun): AppThunk {
  return async (_dispatch, _getState, { clock, database }) => {
    const session = getSessionAt(run, clock.getNowMs());
    await Promise.allSettled([
      database.runExclusive(({ writeRecords }) =>
        writeRecords({ [FIXED_KEYS.unfinishedTimerSession]: session }),
      ),
    ]);
  };
}

/** Never rejects: `run.hasLogFailed` reports a failure. */
export function logFinishedRun(session: Session): AppThunk {
  return async (dispatch, getState) => {
    const [result] = await Promise.allSettled([
      dispatch(logTimerSession(session)),
    ]);
    if (getState().timer.run?.session.id === session.id) {
      dispatch(timerRunChanged({ hasLogFailed: result.status === 'rejected' }));
    }
  };
}

/** Stops the stopwatch and logs the active time. The audio plays on until `stopTimer`. */
export function finishRun(run: TimerRun): AppThunk<void> {
  return (dispatch, _getState, { clock }) => {
    const nowMs = clock.getNowMs();
    const session = getSessionAt(run, nowMs);
    const stopwatch = pauseStopwatch(run.stopwatch, nowMs);
    dispatch(timerRunChanged({ status: 'finishing', session, stopwatch }));
    dispatch(logFinishedRun(session));
  };
}

export function stopSoundscapePreview(): AppThunk<void> {
  return (dispatch, getState, { audioPlayer, backgroundTimer }) => {
    if (getState().timer.previewSoundscapeId !== null) {
      releaseTimerAudio(audioPlayer);
      backgroundTimer.stop();
      dispatch(previewChanged(null));
    }
  };
}

/** Ends any timer or preview, and releases its audio and the background timer before it returns. */
export function stopTimer(): AppThunk<void> {
  return (dispatch, getState, { audioPlayer, backgroundTimer }) => {
    dispatch(stopSoundscapePreview());
    const { run } = getState().timer;
    if (run === null || run.status === 'finished') {
      return;
    }
    if (isRunActive(run)) {
      dispatch(finishRun(run));
    }
    releaseTimerAudio(audioPlayer);
    backgroundTimer.stop();
    dispatch(timerRunChanged({ status: 'finished' }));
  };
}
