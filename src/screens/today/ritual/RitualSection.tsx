import type { ReactElement } from 'react';
import { Section } from '../../../components/Section';
import { formatLocalDate, formatMinutes } from '../../../domain/format';
import { useContentNavigation } from '../../../hooks/useContentNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalDate } from '../../../store/selectors/calendar';
import { selectDailyPicks } from '../../../store/selectors/picks';
import { DraftCards } from '../../journal/DraftCards';
import { IntentionCard } from './IntentionCard';
import { ReflectionCard } from './ReflectionCard';
import { RitualCard } from './RitualCard';
import { useIntentionFormDate } from './useIntentionFormDate';

export function RitualSection(): ReactElement {
  const { openContent } = useContentNavigation();
  const { technique } = useAppSelector(selectDailyPicks);
  const { date, middayDone } = useAppSelector(state => state.ritual);
  // Before 04:00 the ritual still belongs to the previous date.
  const isToday = useAppSelector(selectLocalDate) === date;
  const formDate = useIntentionFormDate();
  return (
    <Section
      title={
        isToday ? 'Your ritual' : `${formatLocalDate(date, 'EEEE')}'s ritual`
      }
    >
      <DraftCards
        excludedTarget={
          formDate === null
            ? undefined
            : { type: 'intention', localDate: formDate }
        }
      />
      <IntentionCard formDate={formDate} />
      <RitualCard
        moment="midday"
        detail={
          middayDone
            ? 'You made time to breathe'
            : `${technique.title} · ${formatMinutes(technique.durationSec)}`
        }
        isDone={middayDone}
        onPress={() => openContent(technique)}
      />
      <ReflectionCard />
    </Section>
  );
}
