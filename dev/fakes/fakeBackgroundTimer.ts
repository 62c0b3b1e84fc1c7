import type { BackgroundTimer } from '../../src/services/BackgroundTimer';

export interface FakeBackgroundTimer extends BackgroundTimer {
  isRunning: boolean;
}

export function createFakeBackgroundTimer(): FakeBackgroundTimer {
  let interval: ReturnType<typeof setInterval> | undefined;
  const timer: FakeBackgroundTimer = {
    isRunning: false,
    start(onTick, intervalMs) {
      clearInterval(interval);
      interval = setInterval(onTick, intervalMs);
      timer.isRunning = true;
    },
    stop() {
      clearInterval(interval);
      timer.isRunning = false;
    },
  };
  return timer;
}
