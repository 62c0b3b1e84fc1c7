import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../domain/format';
import { useContentNavigation } from '../hooks/useContentNavigation';
import { lightTheme, onDarkColors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { Meditation } from '../types/content';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Scene } from './illustrations/scenes/Scene';

interface Props {
  meditation: Meditation;
  detail: string;
}

/** A large card for a meditation that the user can access. */
export function MeditationCard({ meditation, detail }: Props): ReactElement {
  const { colors, shadows } = useTheme();
  const { openContent } = useContentNavigation();
  return (
    <Card onPress={() => openContent(meditation)} style={styles.card}>
      <View style={styles.cover}>
        <Scene sceneId={meditation.scene} />
      </View>
      <View style={styles.texts}>
        <AppText
          variant="overline"
          style={styles.overline}
        >{`Meditation · ${formatMinutes(meditation.durationSec)}`}</AppText>
        <AppText variant="section">{meditation.title}</AppText>
        <AppText variant="detail">{detail}</AppText>
        <View
          style={[
            styles.playBadge,
            { borderColor: colors.surface, boxShadow: shadows.floating },
          ]}
        >
          <Icon icon={IconPlayerPlay} color={onDarkColors.text} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  cover: { aspectRatio: 2.55 },
  texts: { paddingHorizontal: spacing.card, paddingVertical: 12 },
  overline: { paddingRight: 56 },
  playBadge: {
    position: 'absolute',
    top: -28,
    right: spacing.card,
    width: 52,
    height: 52,
    borderRadius: radii.pill,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightTheme.colors.primary,
  },
});
