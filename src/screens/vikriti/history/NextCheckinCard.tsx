import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { LinkCard } from '../../../components/LinkCard';
import { ListRow } from '../../../components/ListRow';
import { getNextCheckinDate } from '../../../domain/checkinSchedule';
import { formatLocalDate } from '../../../domain/format';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCheckinAvailability } from '../useCheckinAvailability';

/** Renders nothing for a user who cannot check in. */
export function NextCheckinCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const availability = useCheckinAvailability();
  if (availability.status === 'waiting') {
    const nextDate = getNextCheckinDate(availability.currentCheckin.localDate);
    return (
      <Card>
        <ListRow
          icon={IconCalendar}
          title={`Next check-in: ${formatLocalDate(nextDate, 'd MMM')}`}
          detail="Give small changes time"
        />
      </Card>
    );
  }
  return availability.status === 'ready' ? (
    <LinkCard
      icon={IconCalendar}
      title="Add this week"
      detail="Your next check-in is ready"
      onPress={() => navigation.popTo('Checkin')}
    />
  ) : null;
}
