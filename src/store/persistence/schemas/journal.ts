import * as v from 'valibot';
import { JOURNAL_ENTRY_TYPES } from '../../../domain/journal';
import { idSchema, localDateSchema, timestampSchema } from './common';

export const journalEntrySchema = v.object({
  id: idSchema,
  type: v.picklist(JOURNAL_ENTRY_TYPES),
  body: v.string(),
  /** The date under which the entry is listed. */
  localDate: localDateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  sessionId: v.nullable(idSchema),
});

export const ritualDaySchema = v.object({
  date: localDateSchema,
  intention: v.string(),
  middayDone: v.boolean(),
  reflectionEntryId: v.nullable(idSchema),
  /** Storage keys of the day's entries, so that Today reads them without listing keys. */
  intentionEntryKey: v.nullable(v.string()),
  reflectionEntryKey: v.nullable(v.string()),
});
