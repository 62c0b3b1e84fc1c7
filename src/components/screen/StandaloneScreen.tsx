import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useTheme } from '../../theme/useTheme';
import { ScreenContent } from './ScreenContent';

interface Props {
  children?: ReactNode;
}

/** A screen outside the navigator: launch and recovery. */
export function StandaloneScreen({ children }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const { topInset, bottomInset } = useScreenLayout();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: topInset, backgroundColor: colors.background },
      ]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScreenContent bottomClearance={bottomInset}>{children}</ScreenContent>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
