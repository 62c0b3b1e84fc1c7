import * as v from 'valibot';
import { parseLocalDate } from '../../../domain/localDate';

/** Valibot's ISO patterns accept 31 February. Days up to 28 exist in every month. */
function startsWithCalendarDate(isoText: string): boolean {
  const { year, month, day } = parseLocalDate(isoText);
  return (
    day <= 28 || new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day
  );
}

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(startsWithCalendarDate),
);
/** UTC, as `Date.prototype.toISOString` writes it, so text order is time order. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.endsWith('Z'),
  v.check(startsWithCalendarDate),
);
export const doshaScoresSchema = v.object({
  vata: countSchema,
  pitta: countSchema,
  kapha: countSchema,
});
