import { formatLocalDate } from '../../domain/format';
import type { SeasonSpan } from '../../domain/season';

/** "15 Jan to 14 Mar". */
export function formatSeasonDates({ firstDate, lastDate }: SeasonSpan): string {
  return `${formatLocalDate(firstDate, 'd MMM')} to ${formatLocalDate(lastDate, 'd MMM')}`;
}
