import type { DoshaScores, LocalDate } from '../types/ayurveda';
import type { Profile, VikritiCheckin } from '../types/records';
import { getUsualLevels } from './checkinRecord';
import { CHECKIN_INTERVAL_DAYS } from './checkinSchedule';
import { addCalendarDays } from './localDate';
import { listSeasonSpans, type SeasonSpan } from './season';

/** The part of a timeline that was scored against the current constitution. */
interface ConstitutionSpan {
  levels: DoshaScores;
  firstDate: LocalDate;
  checkins: VikritiCheckin[];
}

export interface CheckinTimeline {
  weekCount: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** Oldest first; never empty. */
  checkins: VikritiCheckin[];
  /** The first and last can extend beyond the timeline. */
  seasonSpans: SeasonSpan[];
  /** null when every check-in precedes a retake. */
  constitution: ConstitutionSpan | null;
}

function getConstitutionSpan(
  timelineCheckins: readonly VikritiCheckin[],
  profile: Profile,
): ConstitutionSpan | null {
  const checkins = timelineCheckins.filter(
    checkin => getUsualLevels(checkin, profile) !== null,
  );
  const [firstCheckin] = checkins;
  const levels = firstCheckin && getUsualLevels(firstCheckin, profile);
  return levels
    ? { levels, firstDate: firstCheckin.localDate, checkins }
    : null;
}

/**
 * A period that fits `weekCount` weekly check-ins. It ends at the newest one, or
 * starts at the oldest when the history is shorter, so that neither a pause nor
 * a new history looks like missed weeks. `checkins` is newest first.
 */
export function getCheckinTimeline(
  checkins: readonly VikritiCheckin[],
  weekCount: number,
  profile: Profile,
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
    seasonSpans: listSeasonSpans(firstDate, lastDate, profile.hemisphere),
    constitution: getConstitutionSpan(includedCheckins, profile),
  };
}
