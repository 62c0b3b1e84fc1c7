import type { LocalDate } from '../types/ayurveda';
import type { JournalEntry } from '../types/records';
import type { JournalEntryType } from './journal';

/** A saved entry, or the fields of a new one. */
export type EntryTarget =
  | { entry: JournalEntry }
  | { type: JournalEntryType; localDate: LocalDate; sessionId?: string };

/** Text that was typed and is neither saved nor discarded. */
export interface JournalDraft {
  target: EntryTarget;
  body: string;
}

export function getTargetFields(
  target: EntryTarget,
): Pick<JournalEntry, 'type' | 'body' | 'localDate' | 'sessionId'> {
  return 'entry' in target
    ? target.entry
    : { ...target, body: '', sessionId: target.sessionId ?? null };
}

/** Targets with the same id share a draft. A date has one intention, whether saved or new. */
export function getDraftId(target: EntryTarget): string {
  const { type, localDate, sessionId } = getTargetFields(target);
  return 'entry' in target && type !== 'intention'
    ? target.entry.id
    : `${type}:${localDate}:${sessionId ?? ''}`;
}

export function findDraft(
  drafts: readonly JournalDraft[],
  target: EntryTarget,
): JournalDraft | undefined {
  return drafts.find(draft => getDraftId(draft.target) === getDraftId(target));
}

export function omitDraft(
  drafts: readonly JournalDraft[],
  target: EntryTarget,
): JournalDraft[] {
  return drafts.filter(
    draft => getDraftId(draft.target) !== getDraftId(target),
  );
}
