import IconFlipHorizontal from '@tabler/icons-react-native/IconFlipHorizontal';
import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { TeachingIllustration } from '../../../components/illustrations/teaching/TeachingIllustration';
import { ProgressBar } from '../../../components/ProgressBar';
import { onDarkColors } from '../../../theme/colors';
import type { Technique } from '../../../types/content';
import type { TeachingIllustrationId } from '../../../types/teaching';

interface Props {
  technique: Technique;
  stepIndex: number;
}

const MIRRORED_ILLUSTRATION_IDS: readonly TeachingIllustrationId[] = [
  'inhaleLeft',
  'exhaleLeft',
  'inhaleRight',
  'exhaleRight',
];
const COMPACT_WINDOW_HEIGHT = 740;

export function TeachingStep({ technique, stepIndex }: Props): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { id, steps, stepDetails } = technique;
  const details = stepDetails[stepIndex];
  if (details === undefined) {
    throw new RangeError(`Technique "${id}" has no step at index ${stepIndex}`);
  }
  const stepLabel = `Step ${stepIndex + 1} of ${steps.length}`;
  const announcement = `${stepLabel}. ${details.title}. ${steps[stepIndex]}`;

  // Screen-reader focus stays on the Next button while the step changes.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <>
      <ProgressBar
        label="Teaching progress"
        percent={((stepIndex + 1) / steps.length) * 100}
        color={onDarkColors.accent}
        trackColor={onDarkColors.track}
      />
      <View style={[styles.step, !isCompact && styles.spaciousStep]}>
        <View style={styles.illustration}>
          <TeachingIllustration
            illustrationId={details.illustrationId}
            size={isCompact ? 164 : 280}
          />
        </View>
        <View style={styles.texts}>
          <AppText variant="overline" color={onDarkColors.accent}>
            {stepLabel}
          </AppText>
          <AppText
            variant={isCompact ? 'question' : 'screenTitle'}
            role="heading"
            align="center"
          >
            {details.title}
          </AppText>
          <AppText
            variant={isCompact ? 'body' : 'reading'}
            align="center"
            color={onDarkColors.textSecondary}
          >
            {steps[stepIndex]}
          </AppText>
        </View>
        {MIRRORED_ILLUSTRATION_IDS.includes(details.illustrationId) && (
          <Chip
            label="Shown as in a mirror"
            icon={IconFlipHorizontal}
            tone="onDark"
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'center', gap: 8 },
  spaciousStep: { paddingTop: 14, gap: 18 },
  illustration: {
    padding: 8,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: onDarkColors.track,
  },
  texts: { alignItems: 'center', gap: 4 },
});
