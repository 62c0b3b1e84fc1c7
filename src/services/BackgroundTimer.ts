/** An interval that continues while the screen is locked. It has one owner at a time. */
export interface BackgroundTimer {
  /** Replaces any running interval. Ticks drift: derive time from the clock. */
  start(onTick: () => void, intervalMs: number): void;
  stop(): void;
}
