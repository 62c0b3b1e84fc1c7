import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface Props {
  facts: readonly { icon: IconComponent; label: string; value: string }[];
}

/** Two or three short facts side by side. */
export function FactRow({ facts }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <View style={styles.row}>
        {facts.map(({ icon, label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <Icon icon={icon} color={colors.primary} />
            <AppText variant="cardTitle" align="center">
              {value}
            </AppText>
            <AppText variant="caption">{label}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, columnGap: 6 },
  fact: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
  },
});
