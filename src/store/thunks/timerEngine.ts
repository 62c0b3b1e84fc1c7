import { CLOSING_BELL_SEC } from '../../assets/audio/durations';
import { countElapsedIntervals, isBellDue } from '../../domain/bellSchedule';
import { FADE_STEP_MS, getFadeGain } from '../../domain/fade';
import { getElapsedMs, pauseStopwatch } from '../../domain/stopwatch';
import {
  pauseTimerAudio,
  playBell,
  playLoops,
  setLoopVolume,
  TIMER_CHANNELS,
} from '../audio/timerAudio';
import { timerRunChanged, type TimerRun } from '../slices/timerSlice';
import type { AppThunk } from '../store';
import { finishRun, saveTimerCheckpoint, stopTimer } from './timer';

const TICK_INTERVAL_MS = 250;
const CHECKPOINT_INTERVAL_MS = 15_000;
const FADE_IN_MS = 3000;
const CLOSING_FADE_MS = 6000;
const EARLY_END_FADE_MS = 1000;
/** The margin covers the player's start-up and a Bluetooth output's latency. */
const CLOSING_BELL_RELEASE_MS = (CLOSING_BELL_SEC + 2) * 1000;

/** The loop plays on at zero volume until `releaseAfterMs`, because it holds the audio session. */
function fadeOutAndRelease(
  { stopwatch }: TimerRun,
  fadeMs: number,
  releaseAfterMs = fadeMs,
): AppThunk<void> {
  return (dispatch, getState, { audioPlayer, backgroundTimer, clock }) => {
    const startedAtMs = clock.getNowMs();
    // The run can end during its fade-in.
    const playedMs = startedAtMs - (stopwatch.resumedAtMs ?? startedAtMs);
    const volume =
      getState().timer.settings.volume * getFadeGain(playedMs, FADE_IN_MS);

    function releaseWhenDue(): void {
      if (clock.getNowMs() - startedAtMs >= releaseAfterMs) {
        dispatch(stopTimer());
      }
    }

    backgroundTimer.start(() => {
      const remainingMs = startedAtMs + fadeMs - clock.getNowMs();
      setLoopVolume(audioPlayer, volume * getFadeGain(remainingMs, fadeMs));
      if (remainingMs <= 0) {
        backgroundTimer.start(releaseWhenDue, TICK_INTERVAL_MS);
        releaseWhenDue();
      }
    }, FADE_STEP_MS);
  };
}

function completeRun(run: TimerRun, elapsedSec: number): AppThunk<void> {
  return (dispatch, _getState, { audioPlayer }) => {
    const { durationSec, hasClosingBell } = run.schedule;
    dispatch(finishRun(run));
    if (!isBellDue(durationSec, elapsedSec)) {
      dispatch(stopTimer());
    } else if (hasClosingBell) {
      playBell(audioPlayer, 'closing');
      dispatch(
        fadeOutAndRelease(run, CLOSING_FADE_MS, CLOSING_BELL_RELEASE_MS),
      );
    } else {
      dispatch(fadeOutAndRelease(run, CLOSING_FADE_MS));
    }
  };
}

/** Plays the bell that is due, skips those that a suspension passed, and completes the run at its end. */
function syncRunWithClock(): AppThunk<void> {
  return (dispatch, getState, { audioPlayer, clock }) => {
    const { run } = getState().timer;
    if (run?.status !== 'running') {
      return;
    }
    const { schedule, stopwatch, nextBellIndex } = run;
    const elapsedSec = getElapsedMs(stopwatch, clock.getNowMs()) / 1000;
    if (elapsedSec >= schedule.durationSec) {
      dispatch(completeRun(run, elapsedSec));
      return;
    }
    const intervalCount = countElapsedIntervals(schedule, elapsedSec);
    const latestOffsetSec = schedule.intervalOffsetsSec[intervalCount - 1];
    if (latestOffsetSec !== undefined && intervalCount > nextBellIndex) {
      if (isBellDue(latestOffsetSec, elapsedSec)) {
        playBell(audioPlayer, 'interval');
      }
      dispatch(timerRunChanged({ nextBellIndex: intervalCount }));
    }
  };
}

/** Fades the soundscape in, then ticks at the normal interval. */
function startTicking(): AppThunk<void> {
  return (dispatch, getState, { audioPlayer, backgroundTimer, clock }) => {
    const startedAtMs = clock.getNowMs();
    let checkpointAtMs = startedAtMs;

    function handleTick(): void {
      dispatch(syncRunWithClock());
      const { run } = getState().timer;
      const nowMs = clock.getNowMs();
      if (
        run?.status === 'running' &&
        nowMs - checkpointAtMs >= CHECKPOINT_INTERVAL_MS
      ) {
        checkpointAtMs = nowMs;
        dispatch(saveTimerCheckpoint(run));
      }
    }

    backgroundTimer.start(() => {
      const gain = getFadeGain(clock.getNowMs() - startedAtMs, FADE_IN_MS);
      setLoopVolume(audioPlayer, getState().timer.settings.volume * gain);
      if (gain === 1) {
        backgroundTimer.start(handleTick, TICK_INTERVAL_MS);
      }
      handleTick();
    }, FADE_STEP_MS);
  };
}

export function resumeTimer(): AppThunk<void> {
  return (dispatch, getState, { audioPlayer, clock }) => {
    const { run } = getState().timer;
    if (run?.status !== 'paused') {
      return;
    }
    const stopwatch = { ...run.stopwatch, resumedAtMs: clock.getNowMs() };
    dispatch(timerRunChanged({ status: 'running', stopwatch }));
    setLoopVolume(audioPlayer, 0);
    playLoops(audioPlayer);
    dispatch(startTicking());
  };
}

/**
 * A bell that fell due since the last tick plays after `resumeTimer`. A run with
 * no time left cannot resume, so it stops instead.
 */
export function pauseTimer(): AppThunk<void> {
  return (dispatch, getState, { audioPlayer, backgroundTimer, clock }) => {
    const { run } = getState().timer;
    if (run === null || run.status === 'paused') {
      return;
    }
    const stopwatch = pauseStopwatch(run.stopwatch, clock.getNowMs());
    const hasTimeLeft =
      stopwatch.accumulatedMs < run.schedule.durationSec * 1000;
    if (run.status !== 'running' || !hasTimeLeft) {
      dispatch(stopTimer());
      return;
    }
    dispatch(timerRunChanged({ status: 'paused', stopwatch }));
    dispatch(saveTimerCheckpoint(run));
    pauseTimerAudio(audioPlayer);
    backgroundTimer.stop();
  };
}

/** Ends the run early: it logs the active time and plays no closing bell. */
export function endTimer(): AppThunk<void> {
  return (dispatch, getState, { audioPlayer }) => {
    const { run } = getState().timer;
    if (run?.status === 'paused') {
      dispatch(stopTimer());
    } else if (run?.status === 'running') {
      audioPlayer.release(TIMER_CHANNELS.interval);
      dispatch(finishRun(run));
      dispatch(fadeOutAndRelease(run, EARLY_END_FADE_MS));
    }
  };
}
