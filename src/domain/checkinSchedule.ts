import type { LocalDate } from '../types/ayurveda';
import { addCalendarDays, countDaysBetween } from './localDate';

export const CHECKIN_INTERVAL_DAYS = 7;
/** Time zones span 26 hours, so travel can put a record two dates ahead. */
const MAX_DAYS_AHEAD = 2;

export function getNextCheckinDate(checkinDate: LocalDate): LocalDate {
  return addCalendarDays(checkinDate, CHECKIN_INTERVAL_DAYS);
}

/** True when only a wrong clock can explain `checkinDate`. */
export function isMisdated(checkinDate: LocalDate, today: LocalDate): boolean {
  return countDaysBetween(today, checkinDate) > MAX_DAYS_AHEAD;
}

/** A current check-in is "this week's", and blocks the next one. */
export function isCheckinCurrent(
  checkinDate: LocalDate,
  today: LocalDate,
): boolean {
  return (
    today < getNextCheckinDate(checkinDate) && !isMisdated(checkinDate, today)
  );
}
