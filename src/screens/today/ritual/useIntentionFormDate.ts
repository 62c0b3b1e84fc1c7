import { useState } from 'react';
import { findDraft } from '../../../domain/journalDraft';
import { useAppSelector } from '../../../store/hooks';
import type { LocalDate } from '../../../types/ayurveda';

/**
 * The date of the intention field, or null once the intention is set. A field
 * that has text when the ritual date changes keeps its date until it is saved or emptied.
 */
export function useIntentionFormDate(): LocalDate | null {
  const { date, intention } = useAppSelector(state => state.ritual);
  const openDate = intention === null ? date : null;
  const [formDate, setFormDate] = useState(openDate);
  const hasText = useAppSelector(
    ({ drafts }) =>
      formDate !== null &&
      findDraft(drafts, { type: 'intention', localDate: formDate }) !==
        undefined,
  );
  const keepsEarlierDate = hasText && formDate !== date;
  if (formDate !== openDate && !keepsEarlierDate) {
    setFormDate(openDate);
  }
  return formDate;
}
