import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { getFocusDosha } from '../../../domain/vikriti';
import type { VikritiCheckin } from '../../../types/records';
import { listSuggestions } from '../checkinCatalog';
import { getApproachText } from '../checkinTexts';
import { SuggestionCard } from './SuggestionCard';

interface Props {
  checkin: VikritiCheckin;
}

export function SuggestionsSection({ checkin }: Props): ReactElement {
  const dosha = getFocusDosha(checkin.answers, checkin.drift);
  return (
    <Section
      title={dosha ? 'Three small corrections' : 'Three ways to stay steady'}
    >
      <AppText variant="detail">{getApproachText(dosha)}</AppText>
      {listSuggestions(checkin.suggestionIds).map(suggestion => (
        <SuggestionCard key={suggestion.id} suggestion={suggestion} />
      ))}
    </Section>
  );
}
