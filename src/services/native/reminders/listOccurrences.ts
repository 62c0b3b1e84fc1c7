import { listDates } from '../../../domain/localDate';
import { parseWallTime } from '../../../domain/reminders';
import type { LocalDate } from '../../../types/ayurveda';
import type { Clock } from '../../Clock';

/** Android allows 50 pending triggers, and three reminders take 42. */
const OCCURRENCE_COUNT = 14;
/** Notifee throws on a timestamp that has passed by the time it validates the trigger. */
const MIN_LEAD_MS = 5000;

interface Occurrence {
  localDate: LocalDate;
  timestampMs: number;
}

/** The next occurrences of the wall-clock `time` ("HH:mm"), one per local date. */
export function listOccurrences(clock: Clock, time: string): Occurrence[] {
  const earliestMs = clock.getNowMs() + MIN_LEAD_MS;
  const firstDate = clock.toLocalTime(earliestMs).localDate;
  return listDates(firstDate, OCCURRENCE_COUNT + 1)
    .map(localDate => ({
      localDate,
      timestampMs: clock.toTimestampMs({ localDate, ...parseWallTime(time) }),
    }))
    .filter(({ timestampMs }) => timestampMs >= earliestMs)
    .slice(0, OCCURRENCE_COUNT);
}
