import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ResultScreen } from '../../../components/screen/ResultScreen';
import { Section } from '../../../components/Section';
import { getNextCheckinDate } from '../../../domain/checkinSchedule';
import { formatLocalDate } from '../../../domain/format';
import { countDaysBetween } from '../../../domain/localDate';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalDate } from '../../../store/selectors/calendar';
import type { VikritiCheckin } from '../../../types/records';
import { HistoryButton } from '../HistoryButton';
import { WeekCard } from '../WeekCard';

interface Props {
  checkin: VikritiCheckin;
}

export function WaitingView({ checkin }: Props): ReactElement {
  const nextDate = getNextCheckinDate(checkin.localDate);
  const dayCount = countDaysBetween(useAppSelector(selectLocalDate), nextDate);
  const relativeDate = dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
  return (
    <ResultScreen
      title="Weekly check-in"
      overline="Next check-in"
      headline={formatLocalDate(nextDate)}
      summary={`${relativeDate}, any time on ${formatLocalDate(nextDate, 'EEEE')}.`}
      icon={IconCalendar}
      tone="primary"
      footer={<HistoryButton />}
    >
      <WeekCard checkin={checkin} isRaised />
      <Section title="Why once a week?">
        <AppText>
          One poor night or heavy meal says very little. Seven days let a drift
          show itself, and give small changes time to be felt.
        </AppText>
      </Section>
    </ResultScreen>
  );
}
