import * as v from 'valibot';
import {
  countSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './common';

export const sessionSchema = v.object({
  id: idSchema,
  kind: v.picklist(['breath', 'timer', 'guided']),
  contentId: v.nullable(idSchema),
  startedAt: timestampSchema,
  localDate: localDateSchema,
  durationSec: countSchema,
  rounds: v.nullable(countSchema),
});
