import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';
import { HerbsAndRecipesList } from './HerbsAndRecipesList';

export function HerbsAndRecipesScreen(): ReactElement {
  return (
    <StackScreen title="Herbs & Recipes">
      {scrollProps => <HerbsAndRecipesList scrollProps={scrollProps} />}
    </StackScreen>
  );
}
