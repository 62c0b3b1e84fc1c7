import * as v from 'valibot';
import { findBodyError, JOURNAL_ENTRY_TYPES } from '../../../domain/journal';
import { idSchema, localDateSchema, timestampSchema } from './common';

const entryTypeSchema = v.picklist(JOURNAL_ENTRY_TYPES);

/** Validates stored and imported entries alike, so every exported entry can be imported. */
export const journalEntrySchema = v.pipe(
  v.object({
    id: idSchema,
    type: entryTypeSchema,
    body: v.string(),
    /** The date under which the entry is listed. */
    localDate: localDateSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    sessionId: v.nullish(idSchema, null),
  }),
  v.forward(
    v.check(
      ({ type, body }) => findBodyError(type, body) === null,
      'body must not be blank or exceed the maximum length of its type',
    ),
    ['body'],
  ),
);

export const draftListSchema = v.array(
  v.object({
    target: v.union([
      v.object({ entry: journalEntrySchema }),
      v.object({
        type: entryTypeSchema,
        localDate: localDateSchema,
        sessionId: v.optional(idSchema),
      }),
    ]),
    body: v.string(),
  }),
);

export const ritualDaySchema = v.object({
  date: localDateSchema,
  intention: v.string(),
  middayDone: v.boolean(),
  reflectionEntryId: v.nullable(idSchema),
  /** Storage keys of the day's entries, so that Today reads them without listing keys. */
  intentionEntryKey: v.nullable(v.string()),
  reflectionEntryKey: v.nullable(v.string()),
});
