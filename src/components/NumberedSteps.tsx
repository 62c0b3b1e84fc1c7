import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

interface Props {
  steps: readonly string[];
}

export function NumberedSteps({ steps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View
            style={[styles.number, { backgroundColor: colors.primaryTint }]}
          >
            <AppText variant="bodyMedium" color={colors.primary}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  number: {
    minWidth: 30,
    minHeight: 30,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, paddingTop: 4 },
});
