import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/useTheme';

interface Props {
  /** True when something dark lies behind the status bar, whatever the theme. */
  hasDarkTop?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, status bar style and keyboard avoidance. */
export function ScreenFrame({
  hasDarkTop = false,
  children,
}: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const isFocused = useIsFocused();
  return (
    // Edge-to-edge Android does not resize the window, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      {isFocused && (
        <StatusBar
          barStyle={isDark || hasDarkTop ? 'light-content' : 'dark-content'}
        />
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
