import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { onDarkColors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/layout';
import type { IconComponent } from '../../../types/icon';

interface Props {
  icon: IconComponent;
  title: string;
  message: string;
}

/** The footer does not scroll, so it has to fit a small phone at any text size. */
const MAX_FONT_SCALE = 1.3;

/** Explains why the player's controls are gone. */
export function FooterMessage({ icon, title, message }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View accessible role="status" style={styles.container}>
      <Icon icon={icon} color={onDarkColors.accent} size={26} />
      <View style={styles.texts}>
        <AppText
          variant="cardTitle"
          color={onDarkColors.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="detail"
          color={onDarkColors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 8,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: onDarkColors.track,
  },
  texts: { flex: 1 },
});
