/** Moves the clock without running any timer. */
export function suspendProcess(durationSec) {
  jest.setSystemTime(Date.now() + durationSec * 1000);
}
