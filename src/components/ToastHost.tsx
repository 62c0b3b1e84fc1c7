import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { darkTheme, onDarkColors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { AppText } from './AppText';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View role="status" style={styles.toast}>
        <AppText variant="bodyMedium" color={onDarkColors.text} align="center">
          {text1}
        </AppText>
      </View>
    ),
};

/** A brief confirmation. A failure belongs in an `ErrorNotice`, which stays. */
export function showToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const { topInset } = useScreenLayout();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={topInset + 4}
      visibilityTime={2800}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.screen,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: onDarkColors.track,
    backgroundColor: onDarkColors.onHighlight,
    boxShadow: darkTheme.shadows.card,
  },
});
