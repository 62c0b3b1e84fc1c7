import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { PlayerScreen } from '../../../components/player/PlayerScreen';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { completeTeaching } from '../../../store/thunks/breath';
import { spacing } from '../../../theme/layout';
import type { Technique } from '../../../types/content';
import { useScreenWakeLock } from '../useScreenWakeLock';
import { TeachingStep } from './TeachingStep';

interface Props {
  technique: Technique;
  /** Called by "Back" on the first step. */
  onBack(): void;
  onFinish(): void;
}

export function TeachingSteps({
  technique,
  onBack,
  onFinish,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === technique.steps.length - 1;
  const finishing = useAsyncAction(async () => {
    await dispatch(completeTeaching(technique.id));
    onFinish();
  });
  // Several steps occupy both hands.
  useScreenWakeLock(true);

  const footer = (
    <>
      {finishing.hasFailed && <ErrorNotice />}
      <View style={styles.buttons}>
        <Button
          label="Back"
          variant="text"
          onPress={stepIndex === 0 ? onBack : () => setStepIndex(stepIndex - 1)}
          style={styles.backButton}
        />
        <Button
          label={isLastStep ? "I'm ready" : 'Next'}
          variant="highlight"
          onPress={
            isLastStep ? finishing.runAction : () => setStepIndex(stepIndex + 1)
          }
          style={styles.nextButton}
        />
      </View>
    </>
  );

  return (
    <PlayerScreen
      title={technique.title}
      contentKey={stepIndex}
      footer={footer}
    >
      <TeachingStep technique={technique} stepIndex={stepIndex} />
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.cardGap },
  backButton: { minWidth: '30%' },
  nextButton: { flex: 1 },
});
