import { getElapsedMs, pauseStopwatch } from './stopwatch';

const stopwatch = { accumulatedMs: 2000, resumedAtMs: 10_000 };

describe('getElapsedMs', () => {
  it('adds the time since the last resume', () => {
    expect(getElapsedMs(stopwatch, 13_000)).toBe(5000);
  });

  it('is constant during a pause', () => {
    expect(getElapsedMs(pauseStopwatch(stopwatch, 13_000), 99_000)).toBe(5000);
  });

  it('subtracts nothing when the clock is set back', () => {
    expect(getElapsedMs(stopwatch, 0)).toBe(2000);
  });
});
