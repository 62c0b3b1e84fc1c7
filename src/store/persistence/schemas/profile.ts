import * as v from 'valibot';
import { DOSHAS, HEMISPHERES, TIMES_OF_DAY } from '../../../types/ayurveda';
import {
  countSchema,
  doshaScoresSchema,
  idSchema,
  timestampSchema,
} from './common';

export const profileSchema = v.object({
  id: idSchema,
  /** True after the quiz is saved or skipped. */
  hasCompletedWelcome: v.boolean(),
  primaryDosha: v.nullable(v.picklist(DOSHAS)),
  secondaryDosha: v.nullable(v.picklist(DOSHAS)),
  quizScores: doshaScoresSchema,
  quizTakenAt: v.nullable(timestampSchema),
  hemisphere: v.picklist(HEMISPHERES),
  reminderTimes: v.object(
    v.entriesFromList(
      TIMES_OF_DAY,
      v.nullable(v.pipe(v.string(), v.isoTime())),
    ),
  ),
  sessionCount: countSchema,
  lifetimeUnlocked: v.boolean(),
  purchaseToken: v.nullable(v.string()),
  /** Lets launch read the latest check-in without listing keys. */
  latestCheckinKey: v.nullable(v.string()),
});
