import type { ReactElement } from 'react';
import { DeferredContent } from '../../components/DeferredContent';
import { StackScreen } from '../../components/screen/StackScreen';
import { HerbsAndRecipesList } from './HerbsAndRecipesList';

export function HerbsAndRecipesScreen(): ReactElement {
  return (
    <StackScreen title="Herbs & Recipes">
      {contentStyle => (
        <DeferredContent>
          <HerbsAndRecipesList contentStyle={contentStyle} />
        </DeferredContent>
      )}
    </StackScreen>
  );
}
