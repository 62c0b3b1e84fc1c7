import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  items: readonly string[];
  variant?: 'body' | 'reading';
}

export function BulletList({ items, variant = 'body' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <View
            style={[styles.bullet, { height: typography[variant].lineHeight }]}
          >
            <Icon icon={IconLeaf} color={colors.primary} size={18} />
          </View>
          <AppText variant={variant} style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  item: { flexDirection: 'row', gap: 10 },
  bullet: { justifyContent: 'center' },
  text: { flex: 1 },
});
