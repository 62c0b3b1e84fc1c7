import type { ReactElement } from 'react';
import { formatLocalDate } from '../../../domain/format';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import type { LocalDate } from '../../../types/ayurveda';
import { getEntryPrompt } from '../../journal/entryTypes';
import { IntentionForm } from './IntentionForm';
import { RitualCard } from './RitualCard';

interface Props {
  /** null shows the saved intention in place of the field. */
  formDate: LocalDate | null;
}

export function IntentionCard({ formDate }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const { date, intention } = useAppSelector(state => state.ritual);

  if (formDate !== null) {
    const detail =
      formDate === date
        ? getEntryPrompt('intention', date)
        : `Unsaved, for ${formatLocalDate(formDate, 'EEEE d MMMM')}`;
    return (
      <RitualCard moment="morning" detail={detail} isDone={false}>
        <IntentionForm localDate={formDate} />
      </RitualCard>
    );
  }
  return (
    intention && (
      <RitualCard
        moment="morning"
        detail={intention.body.trim()}
        isDone
        onPress={() =>
          navigation.navigate('JournalEditor', { entry: intention })
        }
      />
    )
  );
}
