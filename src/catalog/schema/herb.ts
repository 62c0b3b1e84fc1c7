import * as v from 'valibot';
import {
  contentItemEntries,
  idSchema,
  tasteListSchema,
  textListSchema,
  textSchema,
} from './common';

export const herbSchema = v.strictObject({
  ...contentItemEntries,
  type: v.literal('herb'),
  subtitle: textSchema,
  latinName: textSchema,
  partUsed: textSchema,
  tastes: tasteListSchema,
  potency: v.picklist(['heating', 'cooling', 'neutral']),
  qualities: textListSchema,
  traditionalUse: textSchema,
  cautions: textListSchema,
  sourceIds: v.pipe(v.array(idSchema), v.nonEmpty()),
});

export const sourceSchema = v.strictObject({
  id: idSchema,
  kind: v.picklist(['classical', 'modern']),
  title: textSchema,
  /** The author of a classical text, or the publisher of a modern source. */
  author: textSchema,
  /** What the app takes from this source. */
  description: textSchema,
  url: v.nullable(v.pipe(v.string(), v.url(), v.startsWith('https://'))),
});
