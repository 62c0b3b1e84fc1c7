import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Checklist } from '../../components/Checklist';
import { StackScreen } from '../../components/screen/StackScreen';
import { capitalizeText, formatCount } from '../../domain/format';
import { getShoppingList } from '../../domain/shoppingList';
import { useAppSelector } from '../../store/hooks';
import { selectWeekAhead } from '../../store/selectors/picks';

export function ShoppingListScreen(): ReactElement {
  const recipes = [
    ...new Set(useAppSelector(selectWeekAhead).map(day => day.recipe)),
  ];
  const items = getShoppingList(recipes).map(({ name, uses }) => ({
    title: capitalizeText(name),
    detail: uses
      .map(use => `${use.quantity} for ${use.recipeTitle}`)
      .join('\n'),
  }));
  return (
    <StackScreen title="Shopping list">
      <AppText>{`Everything for the ${formatCount(recipes.length, 'recipe')} of the week ahead, each cooked once. Tick off what you have.`}</AppText>
      <Checklist items={items} />
    </StackScreen>
  );
}
