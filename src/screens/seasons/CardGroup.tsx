import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

interface Props {
  title: string;
  children: ReactNode;
}

/** Cards under a minor heading. */
export function CardGroup({ title, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      <AppText variant="overline" role="heading" color={colors.textMuted}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.cardGap } });
