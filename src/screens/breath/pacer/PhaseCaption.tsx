import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { BreathPlan, PlannedPhase } from '../../../domain/breathPlan';
import { onDarkColors } from '../../../theme/colors';
import { NostrilIndicator } from './NostrilIndicator';

interface Props {
  plan: BreathPlan;
  phase: PlannedPhase;
  isPaused: boolean;
}

export function PhaseCaption({ plan, phase, isPaused }: Props): ReactElement {
  const alternatesNostrils = plan.phases.some(
    ({ route }) => route === 'leftNostril',
  );
  return (
    <View style={styles.caption}>
      <View style={styles.labelRow}>
        {alternatesNostrils && (
          <NostrilIndicator letter="L" isOpen={phase.route === 'leftNostril'} />
        )}
        <AppText
          variant="screenTitle"
          align="center"
          color={onDarkColors.text}
          style={styles.label}
        >
          {isPaused ? 'Paused' : phase.label}
        </AppText>
        {alternatesNostrils && (
          <NostrilIndicator
            letter="R"
            isOpen={phase.route === 'rightNostril'}
          />
        )}
      </View>
      <AppText
        variant="reading"
        align="center"
        color={onDarkColors.textSecondary}
      >
        {isPaused ? 'breathe at your own pace' : phase.instruction}
      </AppText>
      <AppText style={styles.round}>
        {`Round ${phase.roundNumber} of ${plan.roundCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center', gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { minWidth: 160, flexShrink: 1 },
  round: { paddingTop: 8 },
});
