import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  getDraftId,
  omitDraft,
  type EntryTarget,
} from '../../domain/journalDraft';
import { useAppSelector } from '../../store/hooks';
import { DraftCard } from './DraftCard';

interface Props {
  /** The target whose draft the screen already shows in a field. */
  excludedTarget?: EntryTarget;
}

/** Leads back to each piece of unsaved writing. */
export function DraftCards({ excludedTarget }: Props): ReactElement[] {
  // Behind the editor, the cards would render again on every keystroke.
  const isFocused = useIsFocused();
  const drafts =
    useAppSelector(state => (isFocused ? state.drafts : null)) ?? [];
  return (excludedTarget ? omitDraft(drafts, excludedTarget) : drafts)
    .filter(draft => draft.body.trim() !== '')
    .map(draft => <DraftCard key={getDraftId(draft.target)} draft={draft} />);
}
