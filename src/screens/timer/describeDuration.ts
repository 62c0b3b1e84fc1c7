import { formatCount, formatList } from '../../domain/format';

/** "45 seconds", "10 minutes", "1 minute and 5 seconds". */
export function describeDuration(durationSec: number): string {
  const minutes = formatCount(Math.floor(durationSec / 60), 'minute');
  const seconds = formatCount(durationSec % 60, 'second');
  if (durationSec < 60) {
    return seconds;
  }
  return durationSec % 60 === 0 ? minutes : formatList([minutes, seconds]);
}
