import {
  SEASONS,
  type Hemisphere,
  type LocalDate,
  type Season,
} from '../types/ayurveda';
import { getCyclicItem } from './cyclicItem';
import { addCalendarDays, createLocalDate, parseLocalDate } from './localDate';

const SEASON_START_DAY = 15;
const MONTHS_PER_SEASON = 2;
const SOUTHERN_SEASON_OFFSET = 3;
const JUNCTION_DAYS_PER_SEASON = 7;

export interface SeasonSpan {
  season: Season;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Ritusandhi: the last week of one season and the first week of the next. */
interface SeasonJunction {
  outgoingSeason: Season;
  incomingSeason: Season;
  /** The first date of `incomingSeason`. */
  changeDate: LocalDate;
}

/** The occurrence of a season that contains `localDate`. */
export function getSeasonSpan(
  localDate: LocalDate,
  hemisphere: Hemisphere,
): SeasonSpan {
  const { year, month, day } = parseLocalDate(localDate);
  const monthsSinceMidJanuary = month - (day < SEASON_START_DAY ? 2 : 1);
  // -1 from 1 to 14 January: that season started in the previous year.
  const northernIndex = Math.floor(monthsSinceMidJanuary / MONTHS_PER_SEASON);
  const startMonth = 1 + northernIndex * MONTHS_PER_SEASON;
  const offset = hemisphere === 'south' ? SOUTHERN_SEASON_OFFSET : 0;
  return {
    season: getCyclicItem(SEASONS, northernIndex + offset),
    firstDate: createLocalDate(year, startMonth, SEASON_START_DAY),
    lastDate: createLocalDate(
      year,
      startMonth + MONTHS_PER_SEASON,
      SEASON_START_DAY - 1,
    ),
  };
}

/** Every occurrence of a season that overlaps the period, in date order. */
export function listSeasonSpans(
  firstDate: LocalDate,
  lastDate: LocalDate,
  hemisphere: Hemisphere,
): SeasonSpan[] {
  const spans: SeasonSpan[] = [];
  let localDate = firstDate;
  while (localDate <= lastDate) {
    const span = getSeasonSpan(localDate, hemisphere);
    spans.push(span);
    localDate = addCalendarDays(span.lastDate, 1);
  }
  return spans;
}

export function getSeason(
  localDate: LocalDate,
  hemisphere: Hemisphere,
): Season {
  return getSeasonSpan(localDate, hemisphere).season;
}

export function getSeasonJunction(
  localDate: LocalDate,
  hemisphere: Hemisphere,
): SeasonJunction | null {
  const outgoingSeason = getSeason(
    addCalendarDays(localDate, -JUNCTION_DAYS_PER_SEASON),
    hemisphere,
  );
  const incoming = getSeasonSpan(
    addCalendarDays(localDate, JUNCTION_DAYS_PER_SEASON),
    hemisphere,
  );
  if (incoming.season === outgoingSeason) {
    return null;
  }
  return {
    outgoingSeason,
    incomingSeason: incoming.season,
    changeDate: incoming.firstDate,
  };
}
