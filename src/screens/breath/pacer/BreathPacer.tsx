import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import IconVolumeOff from '@tabler/icons-react-native/IconVolumeOff';
import IconX from '@tabler/icons-react-native/IconX';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Cautions } from '../../../components/Cautions';
import { NumberedSteps } from '../../../components/NumberedSteps';
import { PlayerControls } from '../../../components/player/PlayerControls';
import { PlayerScreen } from '../../../components/player/PlayerScreen';
import type { BreathPlan } from '../../../domain/breathPlan';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Technique } from '../../../types/content';
import type { Session } from '../../../types/records';
import { BreathBackground } from '../BreathBackground';
import { CueSwitches } from '../CueSwitches';
import type { BreathSettingsForm } from '../useBreathSettings';
import { useScreenWakeLock } from '../useScreenWakeLock';
import { EndSessionSheet } from './EndSessionSheet';
import { PacerFigure } from './PacerFigure';
import { PhaseCaption } from './PhaseCaption';
import { useBreathCues } from './useBreathCues';
import { useBreathRun } from './useBreathRun';
import { useRoundLogging } from './useRoundLogging';

interface Props {
  technique: Technique;
  session: Session;
  plan: BreathPlan;
  settingsForm: BreathSettingsForm;
  /** Receives `session` with its complete rounds, which can be 0. */
  onFinish(session: Session): void;
}

export function BreathPacer({
  technique,
  session,
  plan,
  settingsForm,
  onFinish,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [openSheet, setOpenSheet] = useState<'cues' | 'steps' | null>(null);
  const run = useBreathRun(plan);
  const { isPaused, pauseSession, resumeSession } = run;
  useBreathCues(plan, run, settingsForm.settings);
  useScreenWakeLock(!isPaused);
  useRoundLogging({ session, plan, run, onFinish });

  useEffect(() => {
    if (!isFocused) {
      pauseSession();
    }
  }, [isFocused, pauseSession]);

  function showSteps(): void {
    pauseSession();
    setOpenSheet('steps');
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  const controls = (
    <PlayerControls
      leading={{
        icon: settingsForm.settings.playsSounds ? IconVolume : IconVolumeOff,
        label: 'Sounds and haptics',
        onPress: () => setOpenSheet('cues'),
      }}
      primary={
        isPaused
          ? { icon: IconPlayerPlay, label: 'Resume', onPress: resumeSession }
          : { icon: IconPlayerPause, label: 'Pause', onPress: pauseSession }
      }
      trailing={{ icon: IconX, label: 'End', onPress: navigation.goBack }}
    />
  );

  return (
    <PlayerScreen
      title={technique.title}
      action={{
        icon: IconInfoCircle,
        label: 'Steps and cautions',
        onPress: showSteps,
      }}
      background={<BreathBackground />}
      footer={controls}
    >
      <PacerFigure techniqueId={technique.id} plan={plan} run={run} />
      <PhaseCaption plan={plan} phase={run.phase} isPaused={isPaused} />
      <BottomSheet
        isVisible={openSheet === 'cues'}
        title="Sounds and haptics"
        onClose={closeSheet}
      >
        <CueSwitches {...settingsForm} />
        <Button label="Done" variant="highlight" onPress={closeSheet} />
      </BottomSheet>
      <BottomSheet
        isVisible={openSheet === 'steps'}
        title="Steps and cautions"
        onClose={closeSheet}
      >
        <NumberedSteps steps={technique.steps} />
        <Cautions cautions={technique.cautions} />
        <Button label="Done" variant="highlight" onPress={closeSheet} />
      </BottomSheet>
      <EndSessionSheet run={run} />
    </PlayerScreen>
  );
}
