import IconEye from '@tabler/icons-react-native/IconEye';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import IconPlayerStop from '@tabler/icons-react-native/IconPlayerStop';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import type { IconAction } from '../../components/IconButton';
import { PlayerControls } from '../../components/player/PlayerControls';
import { PlayerScreen } from '../../components/player/PlayerScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useAppDispatch } from '../../store/hooks';
import { isRunActive, type TimerRun } from '../../store/slices/timerSlice';
import {
  endTimer,
  pauseTimer,
  resumeTimer,
} from '../../store/thunks/timerEngine';
import { getSoundscapeTitle } from '../../store/audio/timerAudio';
import { sizes } from '../../theme/layout';
import { TimerBackground } from './TimerBackground';
import { TimerDial } from './TimerDial';
import { VolumeControl } from './VolumeControl';

interface Props {
  run: TimerRun;
}

export function RunningTimer({ run }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isTimeHidden, setIsTimeHidden] = useState(false);
  const [isVolumeVisible, setIsVolumeVisible] = useState(false);
  const isActive = isRunActive(run);
  const isPaused = run.status === 'paused';
  // End and Back ask the same question. Confirming keeps this route open, so
  // that the summary can offer a note or report a failed save.
  const { isConfirming, cancelLeave } = useLeaveConfirmation(isActive);

  const timeAction: IconAction = {
    icon: isTimeHidden ? IconEye : IconEyeOff,
    label: isTimeHidden ? 'Show the time' : 'Hide the time',
    onPress: () => setIsTimeHidden(!isTimeHidden),
  };
  const volumeAction: IconAction = {
    icon: IconVolume,
    label: isVolumeVisible ? 'Hide volume' : 'Volume',
    onPress: () => setIsVolumeVisible(!isVolumeVisible),
  };

  const footer = (
    <>
      <View style={styles.volumeSlot}>
        {isVolumeVisible && <VolumeControl />}
      </View>
      <PlayerControls
        leading={run.soundscapeId ? volumeAction : timeAction}
        primary={{
          icon: isPaused ? IconPlayerPlay : IconPlayerPause,
          label: isPaused ? 'Resume' : 'Pause',
          onPress: () => dispatch(isPaused ? resumeTimer() : pauseTimer()),
        }}
        trailing={{
          icon: IconPlayerStop,
          label: 'End',
          onPress: navigation.goBack,
        }}
      />
    </>
  );

  return (
    <PlayerScreen
      title={getSoundscapeTitle(run.soundscapeId)}
      action={run.soundscapeId ? timeAction : undefined}
      background={<TimerBackground />}
      footer={footer}
    >
      {run.hasAudioFailed && (
        <ErrorNotice
          title="A sound couldn't play"
          message="Your time still counts, but you may not hear the bells. End the session and start again to bring them back."
        />
      )}
      <View style={styles.content}>
        <View style={styles.spaceAbove} />
        <TimerDial run={run} isTimeHidden={isTimeHidden} />
        <View style={styles.spaceBelow} />
      </View>
      <ConfirmSheet
        isVisible={isConfirming && isActive}
        title="End this session?"
        message="The time you have sat so far will be saved."
        confirmLabel="End session"
        confirmVariant="highlight"
        cancelLabel="Keep sitting"
        onConfirm={() => dispatch(endTimer())}
        onCancel={cancelLeave}
      />
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  spaceAbove: { flexGrow: 2 },
  spaceBelow: { flexGrow: 3 },
  volumeSlot: { height: sizes.touchTarget, marginBottom: 6 },
});
