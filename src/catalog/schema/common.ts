import * as v from 'valibot';
import {
  DOSHAS,
  EFFECTS,
  SEASONS,
  TASTES,
  TIMES_OF_DAY,
} from '../../types/ayurveda';

export const textSchema = v.pipe(v.string(), v.nonEmpty());
export const textListSchema = v.pipe(v.array(textSchema), v.nonEmpty());
export const idSchema = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));
export const positiveIntegerSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
);
export const doshaSchema = v.picklist(DOSHAS);
export const tasteListSchema = v.pipe(
  v.array(v.picklist(TASTES)),
  v.nonEmpty(),
);

/** The fields that every content item has, whatever its type. */
export const contentItemEntries = {
  id: idSchema,
  title: textSchema,
  body: textSchema,
  doshas: v.pipe(v.array(doshaSchema), v.nonEmpty()),
  seasons: v.pipe(v.array(v.picklist(SEASONS)), v.nonEmpty()),
  timeOfDay: v.pipe(v.array(v.picklist(TIMES_OF_DAY)), v.nonEmpty()),
  effects: v.array(v.picklist(EFFECTS)),
  locked: v.boolean(),
  audioPath: v.nullable(textSchema),
  durationSec: v.nullable(positiveIntegerSchema),
  steps: v.array(textSchema),
  cautions: v.array(textSchema),
};
