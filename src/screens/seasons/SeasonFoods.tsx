import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import type { ReactElement } from 'react';
import { catalog } from '../../catalog';
import { getDoshaName } from '../../catalog/queries';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ContentCard } from '../../components/ContentCard';
import { ListRow } from '../../components/ListRow';
import { formatList } from '../../domain/format';
import { CALMING_TASTES } from '../../domain/tastes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectPrimaryDosha } from '../../store/selectors/profile';
import type { Dosha, Season } from '../../types/ayurveda';
import { CardGroup } from './CardGroup';
import { useSeasonItems } from './useSeasonItems';

interface Props {
  season: Season;
}

const RECIPE_COUNT = 3;

function describeTastes(season: Season, dosha: Dosha | null): string {
  const { name, favouredTastes } = catalog.seasonTexts[season];
  const seasonAdvice = `${name} calls for ${formatList(favouredTastes)} food.`;
  return dosha === null
    ? seasonAdvice
    : `${seasonAdvice} Your ${getDoshaName(dosha)} is calmed by ${formatList(CALMING_TASTES[dosha])} tastes all year.`;
}

export function SeasonFoods({ season }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dosha = useAppSelector(selectPrimaryDosha);
  const { suitedLabel, suitedItems } = useSeasonItems('recipe', season);
  const { foodsToFavour, foodsToReduce } = catalog.seasonTexts[season];
  return (
    <>
      <CardGroup title="Favour">
        <Card>
          <AppText>{describeTastes(season, dosha)}</AppText>
          {foodsToFavour.map(food => (
            <ListRow key={food.title} icon={IconCheck} {...food} />
          ))}
        </Card>
      </CardGroup>
      <CardGroup title="Reduce">
        <Card>
          {foodsToReduce.map(food => (
            <ListRow
              key={food.title}
              icon={IconMinus}
              tone="neutral"
              {...food}
            />
          ))}
        </Card>
      </CardGroup>
      <CardGroup title={`Recipes for ${suitedLabel}`}>
        {suitedItems.slice(0, RECIPE_COUNT).map(recipe => (
          <ContentCard key={recipe.id} item={recipe} />
        ))}
        <Button
          label="Browse herbs and recipes"
          variant="secondary"
          onPress={() => navigation.navigate('HerbsAndRecipes')}
        />
      </CardGroup>
    </>
  );
}
