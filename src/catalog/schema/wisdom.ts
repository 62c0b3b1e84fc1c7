import * as v from 'valibot';
import { contentItemEntries, textSchema } from './common';

export const wisdomSchema = v.strictObject({
  ...contentItemEntries,
  type: v.literal('wisdom'),
  /** Such as "After Ashtanga Hridaya 1.14"; null for an original line. */
  attribution: v.nullable(v.pipe(textSchema, v.startsWith('After '))),
});
