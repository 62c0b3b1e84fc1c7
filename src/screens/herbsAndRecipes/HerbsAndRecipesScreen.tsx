import type { ReactElement } from 'react';
import { DeferredContent } from '../../components/DeferredContent';
import { StackScreen } from '../../components/screen/StackScreen';
import { HerbsAndRecipesList } from './HerbsAndRecipesList';

export function HerbsAndRecipesScreen(): ReactElement {
  return (
    <StackScreen title="Herbs & Recipes">
      {scrollProps => (
        <DeferredContent>
          <HerbsAndRecipesList scrollProps={scrollProps} />
        </DeferredContent>
      )}
    </StackScreen>
  );
}
