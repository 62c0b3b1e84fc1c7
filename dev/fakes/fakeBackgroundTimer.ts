import type { BackgroundTimer } from '../../src/services/BackgroundTimer';

export interface FakeBackgroundTimer extends BackgroundTimer {
  isRunning: boolean;
  /** The extra delay of the next tick. Assign another function to add jitter. */
  getJitterMs(): number;
}

/** Chains timeouts, as the native library does, so each delay shifts every later tick. */
export function createFakeBackgroundTimer(): FakeBackgroundTimer {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const timer: FakeBackgroundTimer = {
    isRunning: false,
    getJitterMs: () => 0,
    start(onTick, intervalMs) {
      clearTimeout(timeout);
      timeout = setTimeout(() => {
        timer.start(onTick, intervalMs);
        onTick();
      }, intervalMs + timer.getJitterMs());
      timer.isRunning = true;
    },
    stop() {
      clearTimeout(timeout);
      timer.isRunning = false;
    },
  };
  return timer;
}
