import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listItems } from '../../catalog/queries';
import { ContentArtwork } from '../../components/ContentArtwork';
import { radii, spacing } from '../../theme/layout';

const ILLUSTRATED_TYPES = ['meditation', 'recipe', 'technique'] as const;

/** A glimpse of what the purchase opens. */
export function LockedArtworkStrip(): ReactElement {
  const items = ILLUSTRATED_TYPES.flatMap(
    type => listItems(type).find(item => item.locked) ?? [],
  );
  return (
    <View style={styles.strip}>
      {items.map(item => (
        <View key={item.id} style={styles.tile}>
          <ContentArtwork item={item} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.cardGap },
  tile: {
    flex: 1,
    aspectRatio: 1.25,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
