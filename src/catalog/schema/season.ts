import * as v from 'valibot';
import { DOSHAS, SEASONS } from '../../types/ayurveda';
import {
  contentItemEntries,
  tasteListSchema,
  textListSchema,
  textSchema,
} from './common';

export const seasonPracticeSchema = v.strictObject({
  ...contentItemEntries,
  type: v.literal('seasonPractice'),
  subtitle: textSchema,
  category: v.picklist([
    'bodyCare',
    'sunlight',
    'movement',
    'food',
    'drink',
    'rest',
    'moonlight',
    'home',
    'nature',
    'company',
  ]),
  steps: textListSchema,
});

const doshaInSeasonSchema = v.strictObject({
  trend: v.picklist(['accumulates', 'aggravated', 'subsides', 'steady']),
  /** What the season does to this dosha in everyone. */
  effect: textSchema,
  /** What that means for a user whose constitution includes this dosha. */
  advice: textSchema,
});

const foodListSchema = v.pipe(
  v.array(v.strictObject({ title: textSchema, detail: textSchema })),
  v.nonEmpty(),
);

const seasonTextSchema = v.strictObject({
  name: textSchema,
  /** Such as "Early winter". */
  subtitle: textSchema,
  qualities: textListSchema,
  summary: textSchema,
  /** For users whose weather differs from the season's qualities. */
  otherClimateNote: textSchema,
  /** Shown under a pick that the season selected. */
  pickReason: textSchema,
  doshas: v.strictObject(v.entriesFromList(DOSHAS, doshaInSeasonSchema)),
  favouredTastes: tasteListSchema,
  foodsToFavour: foodListSchema,
  foodsToReduce: foodListSchema,
  /** What to ease out at the junction that ends this season. */
  easeOut: textSchema,
  /** What to bring in at the junction that starts this season. */
  bringIn: textSchema,
});

export const seasonTextsSchema = v.strictObject(
  v.entriesFromList(SEASONS, seasonTextSchema),
);
