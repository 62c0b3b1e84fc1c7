import type { ReactElement } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { LinkCard } from '../../../components/LinkCard';
import {
  isRitualType,
  JOURNAL_ENTRY_TYPES,
  type JournalEntryType,
} from '../../../domain/journal';
import type { EntryTarget } from '../../../domain/journalDraft';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalDate } from '../../../store/selectors/calendar';
import { ENTRY_TYPES } from '../entryTypes';

interface Props {
  onClose(): void;
}

export function NewEntrySheet({ onClose }: Props): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectLocalDate);
  const ritual = useAppSelector(state => state.ritual);

  function getTarget(type: JournalEntryType): EntryTarget {
    if (type === 'intention' && ritual.intention !== null) {
      return { entry: ritual.intention };
    }
    return { type, localDate: isRitualType(type) ? ritual.date : today };
  }

  return (
    <BottomSheet isVisible title="New entry" onClose={onClose}>
      {JOURNAL_ENTRY_TYPES.map(type => {
        const { name, description, icon, tone } = ENTRY_TYPES[type];
        const target = getTarget(type);
        return (
          <LinkCard
            key={type}
            icon={icon}
            tone={tone}
            title={name}
            detail={
              'entry' in target ? 'Change the one you set today' : description
            }
            onPress={() => {
              onClose();
              navigation.navigate('JournalEditor', target);
            }}
          />
        );
      })}
    </BottomSheet>
  );
}
