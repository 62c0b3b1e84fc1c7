/** Keeps the display on. */
export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}
