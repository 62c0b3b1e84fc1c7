import { createBellSchedule } from '../../domain/bellSchedule';
import type { AudioEvent } from '../../services/AudioPlayer';
import { loadTimerAudio } from '../audio/timerAudio';
import { selectSoundscapeId } from '../selectors/timer';
import {
  isRunActive,
  timerRunChanged,
  timerRunCreated,
  type TimerRun,
} from '../slices/timerSlice';
import type { AppThunk } from '../store';
import { createSession } from './sessions';
import { stopAllAudio } from './stopAllAudio';
import { logFinishedRun } from './timer';
import { pauseTimer, resumeTimer } from './timerEngine';

function handleAudioEvent(event: AudioEvent): AppThunk<void> {
  return dispatch => {
    if (event.type === 'pausedBySystem') {
      dispatch(pauseTimer());
    } else if (event.type === 'resumedBySystem') {
      dispatch(resumeTimer());
    } else if (event.type === 'failed') {
      dispatch(timerRunChanged({ hasAudioFailed: true }));
    }
  };
}

/** Ignored while a run is active, so a double tap starts one session. */
export function startTimer(): AppThunk<void> {
  return (dispatch, getState, { audioPlayer, clock }) => {
    const { settings, run: previousRun } = getState().timer;
    if (previousRun && isRunActive(previousRun)) {
      return;
    }
    dispatch(stopAllAudio());
    if (previousRun?.hasLogFailed) {
      // The new run's first checkpoint overwrites the previous run's.
      dispatch(logFinishedRun(previousRun.session));
    }

    const soundscapeId = selectSoundscapeId(getState());
    const run: TimerRun = {
      status: 'paused',
      session: createSession(clock, 'timer', soundscapeId),
      soundscapeId,
      schedule: createBellSchedule(settings),
      stopwatch: { accumulatedMs: 0, resumedAtMs: null },
      nextBellIndex: 0,
      hasAudioFailed: false,
      hasLogFailed: false,
    };
    dispatch(timerRunCreated(run));
    loadTimerAudio(audioPlayer, run, event =>
      dispatch(handleAudioEvent(event)),
    );
    dispatch(resumeTimer());
  };
}
