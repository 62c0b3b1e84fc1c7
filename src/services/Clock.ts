import type { LocalDate } from '../types/ayurveda';

export interface LocalTime {
  localDate: LocalDate;
  hour: number;
  minute: number;
}

/** The current time, and every conversion that depends on the time zone. */
export interface Clock {
  getNowMs(): number;
  toLocalTime(timestampMs: number): LocalTime;
  toTimestampMs(localTime: LocalTime): number;
}
