import { useState, type ReactElement } from 'react';
import { listItems } from '../../catalog/queries';
import { Button } from '../../components/Button';
import { ContentCard } from '../../components/ContentCard';
import { DeferredContent } from '../../components/DeferredContent';
import { Section } from '../../components/Section';
import { sortBySuitability } from '../../domain/suitability';
import { useAppSelector } from '../../store/hooks';
import { selectSuitabilityProfile } from '../../store/selectors/suitability';
import type { Herb } from '../../types/content';

interface Props {
  herb: Herb;
}

const COLLAPSED_RECIPE_COUNT = 3;

/** Renders nothing for a herb that no recipe uses. */
export function HerbRecipes({ herb }: Props): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const recipes = sortBySuitability(
    listItems('recipe').filter(recipe => recipe.herbIds.includes(herb.id)),
    useAppSelector(selectSuitabilityProfile),
  );
  if (recipes.length === 0) {
    return null;
  }
  const visibleRecipes = isExpanded
    ? recipes
    : recipes.slice(0, COLLAPSED_RECIPE_COUNT);
  return (
    <Section title={`Recipes with ${herb.title.toLowerCase()}`}>
      <DeferredContent>
        {visibleRecipes.map(recipe => (
          <ContentCard key={recipe.id} item={recipe} />
        ))}
        {visibleRecipes.length < recipes.length && (
          <Button
            label={`Show all ${recipes.length} recipes`}
            variant="secondary"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </DeferredContent>
    </Section>
  );
}
