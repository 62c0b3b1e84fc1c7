export const MAX_DURATION_MIN = 120;
export const MAX_INTERVAL_MIN = 30;

/** A null `intervalSec` means that the interval bell is off. */
export function getIntervalBellOffsetsSec(
  durationSec: number,
  intervalSec: number | null,
): number[] {
  if (intervalSec === null) {
    return [];
  }
  if (!(intervalSec > 0)) {
    throw new RangeError(
      `intervalSec must be positive, received ${intervalSec}`,
    );
  }
  // Exclude offsetSec === durationSec: the closing bell plays at that offset.
  const bellCount = Math.ceil(durationSec / intervalSec) - 1;
  return Array.from(
    { length: bellCount },
    (_, index) => (index + 1) * intervalSec,
  );
}
