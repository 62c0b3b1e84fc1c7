import { useCallback, useState, type ReactElement } from 'react';
import { Checklist } from '../../components/Checklist';
import { capitalizeText } from '../../domain/format';
import { formatQuantity } from '../../domain/shoppingList';
import type { Recipe } from '../../types/content';

interface Props {
  recipe: Recipe;
}

/** The ticks last while the recipe is open. */
export function IngredientList({ recipe }: Props): ReactElement {
  const [checkedByTitle, setCheckedByTitle] = useState<Record<string, boolean>>(
    {},
  );
  const items = recipe.ingredients.map(ingredient => {
    const { name, preparation } = ingredient;
    const title = capitalizeText(
      preparation ? `${name}, ${preparation}` : name,
    );
    return {
      title,
      quantity: formatQuantity(ingredient),
      isChecked: checkedByTitle[title] ?? false,
    };
  });
  const toggleItem = useCallback(
    (title: string) =>
      setCheckedByTitle(current => ({ ...current, [title]: !current[title] })),
    [],
  );
  return <Checklist items={items} onToggle={toggleItem} />;
}
