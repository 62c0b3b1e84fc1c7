import type { Track } from '../types/content';

const SESSION_FRACTION = 0.8;
/** Position reports arrive late or out of order by up to this much. */
const REPORT_JITTER_SEC = 1;
const END_MARGIN_SEC = 3;

/**
 * The audio played between two position reports. `playingSec` is the clock time
 * between them without pauses: a larger movement, or a backward one, is a seek.
 */
export function getPlayedSec(
  previousPositionSec: number,
  positionSec: number,
  playingSec: number,
): number {
  const movedSec = positionSec - previousPositionSec;
  if (movedSec < -REPORT_JITTER_SEC) {
    return 0;
  }
  return movedSec > playingSec + REPORT_JITTER_SEC ? playingSec : movedSec;
}

export function isSessionComplete(
  track: Pick<Track, 'type' | 'durationSec'>,
  playedSec: number,
): boolean {
  return (
    track.type === 'meditation' &&
    playedSec >= track.durationSec * SESSION_FRACTION
  );
}

export function isAtEnd(positionSec: number, durationSec: number): boolean {
  return positionSec >= durationSec - END_MARGIN_SEC;
}

export function clampPositionSec(
  positionSec: number,
  durationSec: number,
): number {
  return Math.min(durationSec, Math.max(0, positionSec));
}
