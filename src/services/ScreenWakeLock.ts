/** Keeps the display on. It has no reference count: one `release` undoes every `acquire`. */
export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}
