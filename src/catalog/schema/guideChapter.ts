import * as v from 'valibot';
import {
  contentItemEntries,
  idSchema,
  positiveIntegerSchema,
  textListSchema,
  textSchema,
} from './common';

const blockSchema = v.variant('kind', [
  v.strictObject({ kind: v.literal('heading'), text: textSchema }),
  v.strictObject({ kind: v.literal('paragraph'), text: textSchema }),
  v.strictObject({ kind: v.literal('list'), items: textListSchema }),
  v.strictObject({
    kind: v.literal('callout'),
    title: textSchema,
    text: textSchema,
  }),
  v.strictObject({
    kind: v.literal('diagram'),
    diagram: v.picklist([
      'elements',
      'sixTastes',
      'doshaClock',
      'seasonalCycle',
    ]),
    caption: textSchema,
  }),
  v.strictObject({ kind: v.literal('contentLink'), contentId: idSchema }),
  v.strictObject({
    kind: v.literal('screenLink'),
    screen: v.picklist([
      'quiz',
      'checkin',
      'seasons',
      'recipes',
      'timer',
      'journal',
    ]),
    title: textSchema,
    detail: textSchema,
  }),
]);

export const guideChapterSchema = v.strictObject({
  ...contentItemEntries,
  type: v.literal('guideChapter'),
  /** Reading time at 200 words a minute. */
  durationSec: positiveIntegerSchema,
  blocks: v.pipe(v.array(blockSchema), v.nonEmpty()),
});
