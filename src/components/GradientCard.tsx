import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gradients, onDarkColors } from '../theme/colors';
import { radii } from '../theme/layout';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { LeafSprig } from './illustrations/LeafSprig';

interface Props {
  overline: string;
  children: ReactNode;
  action?: ReactNode;
}

/** A dark green card with a leaf. Its text uses `onDarkColors`. */
export function GradientCard({
  overline,
  children,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.card}>
      <GradientFill colors={gradients.quote} />
      <View style={styles.sprig}>
        <LeafSprig size={136} color={onDarkColors.text} />
      </View>
      <AppText variant="overline" color={onDarkColors.accent}>
        {overline}
      </AppText>
      {children}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: 18, gap: 6, overflow: 'hidden' },
  sprig: { position: 'absolute', right: -22, bottom: -6, opacity: 0.12 },
  action: { paddingTop: 8 },
});
