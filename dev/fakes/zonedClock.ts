import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseLocalDate } from '../../src/domain/localDate';
import type { Clock } from '../../src/services/Clock';

export interface ZonedClock extends Clock {
  /** An IANA name. Assign another to simulate travel. */
  timeZone: string;
}

/** Follows `Date.now`, and so Jest's fake timers, in a time zone of the caller's choice. */
export function createZonedClock(timeZone: string): ZonedClock {
  const clock: ZonedClock = {
    timeZone,
    getNowMs: () => Date.now(),
    toLocalTime(timestampMs) {
      const date = new TZDate(timestampMs, clock.timeZone);
      return {
        localDate: format(date, 'yyyy-MM-dd'),
        hour: date.getHours(),
        minute: date.getMinutes(),
      };
    },
    toTimestampMs({ localDate, hour, minute }) {
      const { year, month, day } = parseLocalDate(localDate);
      return new TZDate(
        year,
        month - 1,
        day,
        hour,
        minute,
        clock.timeZone,
      ).getTime();
    },
  };
  return clock;
}
