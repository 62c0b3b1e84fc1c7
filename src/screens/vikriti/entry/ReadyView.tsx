import IconScale from '@tabler/icons-react-native/IconScale';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ResultScreen } from '../../../components/screen/ResultScreen';
import { Section } from '../../../components/Section';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectLatestCheckin } from '../../../store/selectors/checkins';
import { CheckinCard } from '../CheckinCard';
import { HistoryButton } from '../HistoryButton';
import { AboutSection } from './AboutSection';
import { TopicGrid } from './TopicGrid';

export function ReadyView(): ReactElement {
  const navigation = useAppNavigation();
  const latestCheckin = useAppSelector(selectLatestCheckin);
  return (
    <ResultScreen
      title="Weekly check-in"
      overline="About a minute"
      headline="How was your week?"
      summary="Eight short questions about the past seven days."
      icon={IconScale}
      tone="primary"
      footer={
        <Button
          label="Begin"
          onPress={() => navigation.navigate('CheckinQuestions')}
        />
      }
    >
      <TopicGrid />
      {latestCheckin && (
        <Section title="Last time">
          <CheckinCard checkin={latestCheckin} />
          <HistoryButton variant="secondary" />
        </Section>
      )}
      <AboutSection />
      {latestCheckin === null && <HistoryButton variant="text" />}
    </ResultScreen>
  );
}
