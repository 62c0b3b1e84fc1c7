import * as v from 'valibot';
import { DOSHAS } from '../../../types/ayurveda';
import { CHECKIN_ANSWERS, CHECKIN_DOMAINS } from '../../../types/checkin';
import {
  doshaScoresSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './common';

export const checkinSchema = v.object({
  id: idSchema,
  takenAt: timestampSchema,
  localDate: localDateSchema,
  /** Identifies the quiz result that the answers were scored against. */
  quizTakenAt: v.nullable(timestampSchema),
  answers: v.pipe(
    v.array(v.picklist(CHECKIN_ANSWERS)),
    v.length(CHECKIN_DOMAINS.length),
  ),
  scores: doshaScoresSchema,
  /** `scores` as whole percentages. Stored because the rounding depends on the quiz result. */
  levels: doshaScoresSchema,
  drift: v.nullable(v.picklist(DOSHAS)),
  suggestionIds: v.array(idSchema),
});
