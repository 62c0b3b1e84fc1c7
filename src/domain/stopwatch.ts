export interface Stopwatch {
  /** The active time before `resumedAtMs`. */
  accumulatedMs: number;
  /** null while paused. */
  resumedAtMs: number | null;
}

/** Excludes pauses. A clock that was set back adds no negative time. */
export function getElapsedMs(
  { accumulatedMs, resumedAtMs }: Stopwatch,
  nowMs: number,
): number {
  return resumedAtMs === null
    ? accumulatedMs
    : accumulatedMs + Math.max(0, nowMs - resumedAtMs);
}

export function pauseStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, nowMs), resumedAtMs: null };
}
