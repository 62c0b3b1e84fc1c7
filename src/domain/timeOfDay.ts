import type { Dosha, LocalDate, TimeOfDay } from '../types/ayurveda';
import { getCyclicItem } from './cyclicItem';
import { addCalendarDays } from './localDate';

const MORNING_START_HOUR = 4;
const MIDDAY_START_HOUR = 11;
const NIGHT_START_HOUR = 17;

export function getTimeOfDay(hour: number): TimeOfDay {
  if (hour < MORNING_START_HOUR || hour >= NIGHT_START_HOUR) {
    return 'night';
  }
  return hour < MIDDAY_START_HOUR ? 'morning' : 'midday';
}

/** The hours before the morning belong to the previous date's ritual. */
export function getRitualDate(localDate: LocalDate, hour: number): LocalDate {
  return hour < MORNING_START_HOUR ? addCalendarDays(localDate, -1) : localDate;
}

interface DoshaPeriod {
  dosha: Dosha;
  startHour: number;
  endHour: number;
}

export const DOSHA_PERIODS: readonly DoshaPeriod[] = [
  { dosha: 'vata', startHour: 2, endHour: 6 },
  { dosha: 'kapha', startHour: 6, endHour: 10 },
  { dosha: 'pitta', startHour: 10, endHour: 14 },
  { dosha: 'vata', startHour: 14, endHour: 18 },
  { dosha: 'kapha', startHour: 18, endHour: 22 },
  { dosha: 'pitta', startHour: 22, endHour: 2 },
];

export function getDoshaPeriod(hour: number): DoshaPeriod {
  return getCyclicItem(DOSHA_PERIODS, Math.floor((hour - 2) / 4));
}
