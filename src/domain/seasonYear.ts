import {
  SEASONS,
  type Hemisphere,
  type LocalDate,
  type Season,
} from '../types/ayurveda';
import { addCalendarDays, countDaysBetween } from './localDate';
import { getSeasonSpan, listSeasonSpans, type SeasonSpan } from './season';

const DAYS_PER_YEAR = 365;

/** The occurrence of `season` that contains `localDate`, or else the next one. */
export function getUpcomingSeasonSpan(
  season: Season,
  localDate: LocalDate,
  hemisphere: Hemisphere,
): SeasonSpan {
  let span = getSeasonSpan(localDate, hemisphere);
  while (span.season !== season) {
    span = getSeasonSpan(addCalendarDays(span.lastDate, 1), hemisphere);
  }
  return span;
}

/** All six seasons in date order, starting with the one that contains `localDate`. */
export function listUpcomingSeasonSpans(
  localDate: LocalDate,
  hemisphere: Hemisphere,
): SeasonSpan[] {
  const lastDate = addCalendarDays(localDate, DAYS_PER_YEAR);
  return listSeasonSpans(localDate, lastDate, hemisphere).slice(
    0,
    SEASONS.length,
  );
}

/** `dayOfSeason` is 1 on the season's first date. */
export function getSeasonProgress(
  localDate: LocalDate,
  hemisphere: Hemisphere,
): { dayOfSeason: number; dayCount: number } {
  const { firstDate, lastDate } = getSeasonSpan(localDate, hemisphere);
  return {
    dayOfSeason: countDaysBetween(firstDate, localDate) + 1,
    dayCount: countDaysBetween(firstDate, lastDate) + 1,
  };
}
