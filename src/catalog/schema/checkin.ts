import * as v from 'valibot';
import {
  CHECKIN_ANSWERS,
  CHECKIN_DOMAINS,
  SUGGESTION_KINDS,
} from '../../types/checkin';
import {
  contentItemEntries,
  doshaSchema,
  idSchema,
  textSchema,
} from './common';

export const checkinQuestionSchema = v.strictObject({
  id: v.picklist(CHECKIN_DOMAINS),
  /** In lower case it completes "It shows in your ...". */
  topic: textSchema,
  prompt: textSchema,
  hint: textSchema,
  /** In display order. */
  options: v.array(
    v.strictObject({
      value: v.picklist(CHECKIN_ANSWERS),
      title: textSchema,
      detail: textSchema,
    }),
  ),
});

export const checkinSuggestionSchema = v.strictObject({
  id: idSchema,
  kind: v.picklist(SUGGESTION_KINDS),
  /** `dosha` and `domain` are both null for seasonal upkeep. */
  dosha: v.nullable(doshaSchema),
  domain: v.nullable(v.picklist(CHECKIN_DOMAINS)),
  seasons: contentItemEntries.seasons,
  title: textSchema,
  body: textSchema,
  /** A recipe for 'food', a technique for 'breath', null for 'routine'. */
  contentId: v.nullable(idSchema),
});
