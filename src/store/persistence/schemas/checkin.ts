import * as v from 'valibot';
import { DOSHAS } from '../../../types/ayurveda';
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
  answers: v.pipe(v.array(v.picklist([...DOSHAS, 'baseline'])), v.length(8)),
  scores: doshaScoresSchema,
  drift: v.nullable(v.picklist(DOSHAS)),
  suggestionIds: v.array(idSchema),
});
