import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ContentArtwork } from '../../../components/ContentArtwork';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { formatMinutes } from '../../../domain/format';
import { useContentNavigation } from '../../../hooks/useContentNavigation';
import { radii } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import type { Recipe, Technique } from '../../../types/content';

interface Props {
  item: Recipe | Technique;
}

export function LinkedItemButton({ item }: Props): ReactElement {
  const { colors } = useTheme();
  const { openContent } = useContentNavigation();
  const typeName = item.type === 'recipe' ? 'Recipe' : 'Breath';
  return (
    <Touchable
      onPress={() => openContent(item)}
      style={[styles.button, { borderColor: colors.border }]}
    >
      <View style={styles.artwork}>
        <ContentArtwork item={item} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{item.title}</AppText>
        <AppText variant="caption">{`${typeName} · ${formatMinutes(item.durationSec)}`}</AppText>
      </View>
      <Icon icon={IconChevronRight} color={colors.textMuted} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 68,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: radii.iconTile,
    overflow: 'hidden',
  },
  artwork: { width: 72, alignSelf: 'stretch' },
  texts: { flex: 1, paddingVertical: 8 },
});
