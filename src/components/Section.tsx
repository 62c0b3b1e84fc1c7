import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/layout';
import { AppText } from './AppText';
import { WrapRow } from './WrapRow';

interface Props {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <WrapRow justify="space-between">
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {accessory}
      </WrapRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.cardGap } });
