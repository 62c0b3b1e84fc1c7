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

export interface BellSchedule {
  durationSec: number;
  intervalOffsetsSec: number[];
  hasClosingBell: boolean;
}

/** A busy thread delays a bell by less than this. A longer delay is a suspension. */
const MAX_BELL_DELAY_SEC = 5;

export function createBellSchedule(settings: {
  durationMin: number;
  intervalMin: number | null;
  hasClosingBell: boolean;
}): BellSchedule {
  const { durationMin, intervalMin, hasClosingBell } = settings;
  const durationSec = durationMin * 60;
  const intervalSec = intervalMin === null ? null : intervalMin * 60;
  return {
    durationSec,
    intervalOffsetsSec: getIntervalBellOffsetsSec(durationSec, intervalSec),
    hasClosingBell,
  };
}

export function isBellDue(offsetSec: number, elapsedSec: number): boolean {
  return (
    elapsedSec >= offsetSec && elapsedSec <= offsetSec + MAX_BELL_DELAY_SEC
  );
}

export function countElapsedIntervals(
  { intervalOffsetsSec }: BellSchedule,
  elapsedSec: number,
): number {
  return intervalOffsetsSec.filter(offsetSec => offsetSec <= elapsedSec).length;
}

/** null when no bell remains. */
export function findNextBellOffsetSec(
  { durationSec, intervalOffsetsSec, hasClosingBell }: BellSchedule,
  elapsedSec: number,
): number | null {
  const offsetsSec = hasClosingBell
    ? [...intervalOffsetsSec, durationSec]
    : intervalOffsetsSec;
  return offsetsSec.find(offsetSec => offsetSec > elapsedSec) ?? null;
}
