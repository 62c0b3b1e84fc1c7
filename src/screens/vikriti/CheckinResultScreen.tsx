import IconHeartHandshake from '@tabler/icons-react-native/IconHeartHandshake';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ResultScreen } from '../../components/screen/ResultScreen';
import { hasPersistentDrift } from '../../domain/checkinChange';
import { getUsualLevels } from '../../domain/checkinRecord';
import { isCheckinCurrent } from '../../domain/checkinSchedule';
import { useAppSelector } from '../../store/hooks';
import { selectLocalDate } from '../../store/selectors/calendar';
import { selectCheckinById } from '../../store/selectors/checkins';
import type { ScreenProps } from '../../types/routes';
import { getDriftAppearance } from './checkinIcons';
import {
  formatCheckinDate,
  getBlindSpotText,
  getResultSummary,
  getVerdict,
} from './checkinTexts';
import { HistoryButton } from './HistoryButton';
import { HistoryLoadError } from './HistoryLoadError';
import { AnswersSection } from './result/AnswersSection';
import { ChangeSection } from './result/ChangeSection';
import { LevelsCard } from './result/LevelsCard';
import { SuggestionsSection } from './result/SuggestionsSection';
import { useCheckinHistory } from './useCheckinHistory';

const CLINICIAN_TEXT =
  'The same drift has shown three check-ins running. When something lingers like this, it is worth mentioning to your doctor or another clinician.';

export function CheckinResultScreen({
  navigation,
  route,
}: ScreenProps<'CheckinResult'>): ReactElement | null {
  const history = useCheckinHistory();
  const today = useAppSelector(selectLocalDate);
  const profile = useAppSelector(state => state.profile);
  const checkin = useAppSelector(state =>
    selectCheckinById(state, route.params.checkinId),
  );
  // Only "Delete all my data" removes a check-in, and it also closes this screen.
  if (checkin === undefined) {
    return null;
  }

  const isCurrent = isCheckinCurrent(checkin.localDate, today);
  const usualLevels = getUsualLevels(checkin, profile);
  const blindSpotText = getBlindSpotText(checkin, usualLevels);
  const earlierCheckins = history.records.filter(
    ({ takenAt }) => takenAt < checkin.takenAt,
  );
  const [previousCheckin] = earlierCheckins;

  return (
    <ResultScreen
      title="Weekly check-in"
      overline={
        isCurrent ? 'This week' : formatCheckinDate(checkin.localDate, today)
      }
      headline={getVerdict(checkin.drift, isCurrent ? 'present' : 'past')}
      summary={getResultSummary(checkin, usualLevels)}
      {...getDriftAppearance(checkin.drift)}
      footer={
        isCurrent && <Button label="Done" onPress={navigation.popToTop} />
      }
    >
      <LevelsCard levels={checkin.levels} usualLevels={usualLevels} />
      <SuggestionsSection checkin={checkin} />
      {blindSpotText !== null && (
        <Notice title="What you felt still counts" lines={[blindSpotText]} />
      )}
      {hasPersistentDrift(checkin, earlierCheckins) && (
        <Notice
          title="Worth a conversation"
          icon={IconHeartHandshake}
          lines={[CLINICIAN_TEXT]}
        />
      )}
      <AnswersSection checkin={checkin} />
      {previousCheckin && (
        <ChangeSection checkin={checkin} previousCheckin={previousCheckin} />
      )}
      <HistoryButton variant="secondary" />
      {history.status === 'failed' && <HistoryLoadError />}
      <AppText variant="caption" align="center">
        A check-in is a reflection in the Ayurvedic tradition. It cannot
        diagnose anything, so take any worry to a clinician.
      </AppText>
    </ResultScreen>
  );
}
