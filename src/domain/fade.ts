/** The time between two volume steps of a fade. */
export const FADE_STEP_MS = 50;

/** The eased gain, 0-1, at `elapsedMs` of a fade-in. For a fade-out, pass the remaining time. */
export function getFadeGain(elapsedMs: number, fadeMs: number): number {
  const fraction = Math.min(1, Math.max(0, elapsedMs / fadeMs));
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}
