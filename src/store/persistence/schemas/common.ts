import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const localDateSchema = v.pipe(v.string(), v.isoDate());
/** UTC, as `Date.prototype.toISOString` writes it, so text order is time order. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const doshaScoresSchema = v.object({
  vata: countSchema,
  pitta: countSchema,
  kapha: countSchema,
});
