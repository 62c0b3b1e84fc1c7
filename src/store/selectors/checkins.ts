import { countDaysBetween } from '../../domain/localDate';
import type { Dosha } from '../../types/ayurveda';
import type { RootState } from '../store';

/** The drift of a check-in from the last seven days. */
export function selectCurrentDrift({
  latestCheckin,
  calendar,
}: RootState): Dosha | null {
  return latestCheckin &&
    countDaysBetween(latestCheckin.localDate, calendar.localDate) < 7
    ? latestCheckin.drift
    : null;
}
