import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Notice } from './Notice';

interface Props {
  cautions: readonly string[];
}

export function Cautions({ cautions }: Props): ReactElement | null {
  const { colors, tones } = useTheme();
  return cautions.length === 0 ? null : (
    <Notice title="Take care" icon={IconAlertTriangle} tone="pitta">
      {cautions.map(caution => (
        <View key={caution} style={styles.row}>
          <View
            style={[styles.bullet, { backgroundColor: tones.pitta.fill }]}
          />
          <AppText variant="detail" color={colors.textBody} style={styles.text}>
            {caution}
          </AppText>
        </View>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 7 },
  bullet: { width: 5, height: 5, borderRadius: 3, margin: 7 },
  text: { flex: 1 },
});
