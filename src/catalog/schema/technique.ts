import * as v from 'valibot';
import {
  contentItemEntries,
  positiveIntegerSchema,
  textListSchema,
  textSchema,
} from './common';

export const techniqueSchema = v.strictObject({
  ...contentItemEntries,
  type: v.literal('technique'),
  subtitle: textSchema,
  category: v.picklist(['balancing', 'cooling', 'calming', 'warming']),
  /** Never the daily pick, and its cautions must be acknowledged. */
  isForceful: v.boolean(),
  /** Duration of the default number of rounds. */
  durationSec: positiveIntegerSchema,
  steps: textListSchema,
  cautions: textListSchema,
});
