import { millisecondsInDay } from 'date-fns/constants';
import type { LocalDate } from '../types/ayurveda';

/** `month` is 1-12. */
export function parseLocalDate(localDate: LocalDate): {
  year: number;
  month: number;
  day: number;
} {
  return {
    year: Number(localDate.slice(0, 4)),
    month: Number(localDate.slice(5, 7)),
    day: Number(localDate.slice(8, 10)),
  };
}

// The arithmetic below is in UTC, where every day has the same length, so no
// result depends on the time zone or on daylight saving.

/** `month` and `day` may overflow, as in `Date.UTC`. */
export function createLocalDate(
  year: number,
  month: number,
  day: number,
): LocalDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

/** Days since 1970-01-01. */
export function getDayNumber(localDate: LocalDate): number {
  const { year, month, day } = parseLocalDate(localDate);
  return Date.UTC(year, month - 1, day) / millisecondsInDay;
}

export function addCalendarDays(
  localDate: LocalDate,
  dayCount: number,
): LocalDate {
  const { year, month, day } = parseLocalDate(localDate);
  return createLocalDate(year, month, day + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(firstDate, index),
  );
}
