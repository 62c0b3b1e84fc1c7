import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ContentCard } from '../../components/ContentCard';
import type { ScrollProps } from '../../components/screen/ScreenContent';
import {
  widenFilter,
  type HerbOrRecipe,
  type HerbsAndRecipesFilter,
} from '../../domain/herbsAndRecipes';
import { spacing } from '../../theme/layout';
import { FilterControls } from './FilterControls';
import { ResultsFooter } from './ResultsFooter';
import { ResultsHeader } from './ResultsHeader';
import { useFilterResults } from './useFilterResults';

interface Props {
  scrollProps: ScrollProps;
}

const INITIAL_FILTER: HerbsAndRecipesFilter = {
  query: '',
  category: 'all',
  showsEverything: false,
};

function renderRow({ item }: { item: HerbOrRecipe }): ReactElement {
  return (
    <View style={styles.row}>
      <ContentCard item={item} />
    </View>
  );
}

export function HerbsAndRecipesList({ scrollProps }: Props): ReactElement {
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const results = useFilterResults(filter);
  return (
    <FlatList
      data={results.rows}
      renderItem={renderRow}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...scrollProps}
      ListHeaderComponent={
        <View style={styles.header}>
          <FilterControls filter={filter} onChange={setFilter} />
          <ResultsHeader results={results} />
        </View>
      }
      ListFooterComponent={
        <ResultsFooter
          results={results}
          onWidenFilter={() => setFilter(widenFilter(filter))}
          onClearQuery={() => setFilter({ ...filter, query: '' })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sectionGap, paddingBottom: spacing.cardGap },
  row: { paddingBottom: spacing.cardGap },
});
