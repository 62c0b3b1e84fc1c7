import type { ReactElement } from 'react';
import { StackScreen } from '../../components/screen/StackScreen';

export function HerbsAndRecipesScreen(): ReactElement {
  return <StackScreen title="Herbs & Recipes">{null}</StackScreen>;
}
