import type { Hemisphere, LocalDate } from '../types/ayurveda';
import type { VikritiCheckin } from '../types/records';
import { CHECKIN_INTERVAL_DAYS } from './checkinSchedule';
import { addCalendarDays } from './localDate';
import { getSeasonSpan, type SeasonSpan } from './season';

export interface CheckinTimeline {
  weekCount: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** Oldest first; never empty. */
  checkins: VikritiCheckin[];
  /** The first and last can extend beyond the timeline. */
  seasonSpans: SeasonSpan[];
}

function listSeasonSpans(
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

/**
 * A period that fits `weekCount` weekly check-ins. It ends at the newest one, or
 * starts at the oldest when the history is shorter, so that neither a pause nor
 * a new history looks like missed weeks. `checkins` is newest first.
 */
export function getCheckinTimeline(
  checkins: readonly VikritiCheckin[],
  weekCount: number,
  hemisphere: Hemisphere,
): CheckinTimeline | null {
  const [newestCheckin] = checkins;
  if (newestCheckin === undefined) {
    return null;
  }
  const dayCount = (weekCount - 1) * CHECKIN_INTERVAL_DAYS;
  const earliestDate = addCalendarDays(newestCheckin.localDate, -dayCount);
  const includedCheckins = checkins
    .filter(({ localDate }) => localDate >= earliestDate)
    .reverse();
  const firstDate = (includedCheckins[0] ?? newestCheckin).localDate;
  const lastDate = addCalendarDays(firstDate, dayCount);
  return {
    weekCount,
    firstDate,
    lastDate,
    checkins: includedCheckins,
    seasonSpans: listSeasonSpans(firstDate, lastDate, hemisphere),
  };
}
