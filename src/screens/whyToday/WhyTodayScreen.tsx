import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { StackScreen } from '../../components/screen/StackScreen';
import { ConstitutionSection } from './ConstitutionSection';
import { HourSection } from './HourSection';
import { MoonSection } from './MoonSection';
import { SeasonSection } from './SeasonSection';
import { WeekAheadSection } from './WeekAheadSection';

export function WhyTodayScreen(): ReactElement {
  return (
    <StackScreen title="Why these today?">
      <AppText>
        Your constitution, the season and the moon shape each day's picks. A
        recent pick rests for a while before it returns.
      </AppText>
      <ConstitutionSection />
      <SeasonSection />
      <MoonSection />
      <HourSection />
      <WeekAheadSection />
    </StackScreen>
  );
}
