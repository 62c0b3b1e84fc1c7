import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useContentNavigation } from '../hooks/useContentNavigation';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { spacing } from '../theme/layout';
import type { Herb, Recipe } from '../types/content';
import { AppText } from './AppText';
import { Card } from './Card';
import { ContentArtwork } from './ContentArtwork';

interface Props {
  items: readonly (Herb | Recipe)[];
}

/** Small cards in a row that scrolls to the edges of the screen. */
export const ContentCarousel = memo(({ items }: Props): ReactElement => {
  const { horizontalPadding } = useScreenLayout();
  const { openContent } = useContentNavigation();
  return (
    <FlatList
      horizontal
      data={items}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.list, { marginHorizontal: -horizontalPadding }]}
      contentContainerStyle={[
        styles.cards,
        { paddingHorizontal: horizontalPadding },
      ]}
      renderItem={({ item }) => (
        <Card
          onPress={() => openContent(item)}
          style={[styles.card, item.type === 'recipe' && styles.recipeCard]}
        >
          <View style={styles.artwork}>
            <ContentArtwork item={item} />
          </View>
          <AppText
            variant="label"
            align="center"
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {item.title}
          </AppText>
        </Card>
      )}
    />
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  cards: { gap: spacing.cardGap },
  card: { minWidth: 98, padding: 0, gap: 0, overflow: 'hidden' },
  recipeCard: { width: 148 },
  artwork: { height: 88 },
  title: { padding: 8 },
});
