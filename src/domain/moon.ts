import { millisecondsInDay } from 'date-fns/constants';
import {
  MOON_PHASES,
  type Effect,
  type LocalDate,
  type MoonPhase,
} from '../types/ayurveda';
import { getCyclicItem } from './cyclicItem';
import { addCalendarDays, getDayNumber } from './localDate';

const SYNODIC_MONTH_DAYS = 29.530588;
const REFERENCE_NEW_MOON_DAY = Date.UTC(2000, 0, 6, 18, 14) / millisecondsInDay;

function getFractionalPart(value: number): number {
  return value - Math.floor(value);
}

/** The moon's age at 12:00 UTC as a share of its cycle: 0 is new, 0.5 is full. */
export function getMoonCycleFraction(localDate: LocalDate): number {
  const elapsedDays = getDayNumber(localDate) + 0.5 - REFERENCE_NEW_MOON_DAY;
  return getFractionalPart(elapsedDays / SYNODIC_MONTH_DAYS);
}

export function getMoonPhase(localDate: LocalDate): MoonPhase {
  // Rounding centres each phase on its exact moment.
  return getCyclicItem(
    MOON_PHASES,
    Math.round(getMoonCycleFraction(localDate) * MOON_PHASES.length),
  );
}

export function getFavouredEffect(phase: MoonPhase): Effect | null {
  if (phase === 'full') {
    return 'calming';
  }
  return phase === 'new' ? 'restorative' : null;
}

/** The date of the next exact full or new moon, which can be `localDate` itself. */
export function getNextMoonDate(
  localDate: LocalDate,
  phase: 'full' | 'new',
): LocalDate {
  const targetFraction = phase === 'full' ? 0.5 : 0;
  const fractionAtDayStart =
    getMoonCycleFraction(localDate) - 0.5 / SYNODIC_MONTH_DAYS;
  const remainingDays =
    getFractionalPart(targetFraction - fractionAtDayStart) * SYNODIC_MONTH_DAYS;
  return addCalendarDays(localDate, Math.floor(remainingDays));
}
