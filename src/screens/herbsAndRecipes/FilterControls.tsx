import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDoshaName, getSeasonName } from '../../catalog/queries';
import { Card } from '../../components/Card';
import { DOSHA_ICONS } from '../../components/doshaIcons';
import { FilterChips } from '../../components/FilterChips';
import { SearchField } from '../../components/SearchField';
import { SEASON_ICONS } from '../../components/seasonIcons';
import { SwitchRow } from '../../components/SwitchRow';
import type { HerbsAndRecipesFilter } from '../../domain/herbsAndRecipes';
import { useAppSelector } from '../../store/hooks';
import { selectSeason } from '../../store/selectors/calendar';
import { selectPrimaryDosha } from '../../store/selectors/profile';

interface Props {
  filter: HerbsAndRecipesFilter;
  onChange(filter: HerbsAndRecipesFilter): void;
}

const CATEGORIES = [
  { value: 'all', label: 'All' },
  { value: 'herb', label: 'Herbs' },
  { value: 'breakfast', label: 'Breakfast' },
  { value: 'main', label: 'Mains' },
  { value: 'soup', label: 'Soups' },
  { value: 'side', label: 'Sides' },
  { value: 'drink', label: 'Drinks' },
  { value: 'sweet', label: 'Sweets' },
] as const;

export function FilterControls({ filter, onChange }: Props): ReactElement {
  const dosha = useAppSelector(selectPrimaryDosha);
  const season = useAppSelector(selectSeason);
  const suitedDetail =
    dosha === null
      ? `Filtered to ${getSeasonName(season)}`
      : `Filtered to ${getDoshaName(dosha)} in ${getSeasonName(season)}`;
  return (
    <View style={styles.controls}>
      <SearchField
        label="Search name or ingredient"
        query={filter.query}
        onChange={query => onChange({ ...filter, query })}
      />
      <FilterChips
        label="Category"
        options={CATEGORIES}
        selectedValue={filter.category}
        onSelect={category => onChange({ ...filter, category })}
      />
      <Card style={styles.switchCard}>
        <SwitchRow
          icon={dosha === null ? SEASON_ICONS[season] : DOSHA_ICONS[dosha]}
          tone={dosha ?? 'primary'}
          title="Show everything"
          detail={
            filter.showsEverything ? 'All doshas and seasons' : suitedDetail
          }
          isOn={filter.showsEverything}
          onChange={showsEverything => onChange({ ...filter, showsEverything })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6 },
  switchCard: { paddingVertical: 10 },
});
