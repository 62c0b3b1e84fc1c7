import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import IconScale from '@tabler/icons-react-native/IconScale';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { LinkCard } from '../../components/LinkCard';
import { Section } from '../../components/Section';
import { getNextCheckinDate } from '../../domain/checkinSchedule';
import { formatLocalDate } from '../../domain/format';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentNavigation } from '../../hooks/useContentNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectHasCheckins } from '../../store/selectors/checkins';
import { useCheckinAvailability } from './useCheckinAvailability';
import { WeekCard } from './WeekCard';

export function CheckinTodayCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const { openCheckin } = useContentNavigation();
  const availability = useCheckinAvailability();
  const hasCheckins = useAppSelector(selectHasCheckins);

  if (availability.status === 'waiting') {
    const { currentCheckin } = availability;
    const nextDate = getNextCheckinDate(currentCheckin.localDate);
    return (
      <Section
        title="This week"
        accessory={
          <AppText variant="caption">{`Next check-in ${formatLocalDate(nextDate, 'd MMM')}`}</AppText>
        }
      >
        <WeekCard checkin={currentCheckin} />
      </Section>
    );
  }
  if (availability.status === 'ready') {
    return (
      <LinkCard
        icon={IconScale}
        title="How has your week been?"
        detail="A check-in takes about a minute"
        onPress={openCheckin}
      />
    );
  }
  return hasCheckins ? (
    <LinkCard
      icon={IconChartLine}
      tone="neutral"
      title="Your past check-ins"
      detail="Still here to read"
      onPress={() => navigation.navigate('CheckinHistory')}
    />
  ) : null;
}
