import type { Clock } from '../../src/services/Clock';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `timestampMs`. */
  setNowMs(timestampMs: number): void;
}

export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  let offsetMs = 0;
  return {
    ...baseClock,
    getNowMs: () => baseClock.getNowMs() + offsetMs,
    setNowMs(timestampMs) {
      offsetMs = timestampMs - baseClock.getNowMs();
    },
  };
}
