import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useContentNavigation } from '../hooks/useContentNavigation';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { spacing } from '../theme/layout';
import type { Herb } from '../types/content';
import { AppText } from './AppText';
import { Card } from './Card';
import { HerbArtwork } from './illustrations/herbs/HerbArtwork';

interface Props {
  herbs: readonly Herb[];
}

/** Small herb cards in a row that scrolls to the edges of the screen. */
export function HerbCarousel({ herbs }: Props): ReactElement {
  const { horizontalPadding } = useScreenLayout();
  const { openContent } = useContentNavigation();
  return (
    <FlatList
      horizontal
      data={herbs}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.list, { marginHorizontal: -horizontalPadding }]}
      contentContainerStyle={[
        styles.cards,
        { paddingHorizontal: horizontalPadding },
      ]}
      renderItem={({ item: herb }) => (
        <Card onPress={() => openContent(herb)} style={styles.card}>
          <View style={styles.artwork}>
            <HerbArtwork herbId={herb.id} />
          </View>
          <AppText variant="label" align="center" style={styles.title}>
            {herb.title}
          </AppText>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  cards: { gap: spacing.cardGap },
  card: { minWidth: 98, padding: 0, gap: 0, overflow: 'hidden' },
  artwork: { height: 88 },
  title: { padding: 8 },
});
