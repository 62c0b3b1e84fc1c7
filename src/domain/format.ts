import { format } from 'date-fns/format';
import type { LocalDate } from '../types/ayurveda';
import { parseLocalDate } from './localDate';

/** `pattern` is a date-fns format string. */
export function formatLocalDate(
  localDate: LocalDate,
  pattern = 'd MMMM',
): string {
  const { year, month, day } = parseLocalDate(localDate);
  return format(new Date(year, month - 1, day), pattern);
}

/** Rounds to whole minutes, at least one: "4 min", "1 h 30 min". */
export function formatMinutes(durationSec: number): string {
  const totalMinutes = Math.max(1, Math.round(durationSec / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Rounds down to whole seconds: "0:07", "12:38", "1:05:00". */
export function formatTimecode(durationSec: number): string {
  const totalSeconds = Math.floor(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0
    ? `${minutes}:${seconds}`
    : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

/** "9:00 pm", or "9 pm" without `minute`. */
export function formatWallTime(hour: number, minute?: number): string {
  const minuteText = minute === undefined ? '' : `:${padTwoDigits(minute)}`;
  return `${hour % 12 || 12}${minuteText} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "1 round", "9 rounds". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Decimal units, as both systems' storage settings use: "0 MB", "40 KB", "2.2 MB". */
export function formatBytes(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes > 0 && kilobytes < 100) {
    return `${kilobytes} KB`;
  }
  return `${Math.round(byteCount / 100_000) / 10} MB`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
