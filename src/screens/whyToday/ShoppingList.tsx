import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Checklist } from '../../components/Checklist';
import { ContentCarousel } from '../../components/ContentCarousel';
import { Section } from '../../components/Section';
import { capitalizeText, formatCount } from '../../domain/format';
import {
  getShoppingList,
  type Aisle,
  type ShoppingItem,
} from '../../domain/shoppingList';
import { useAppSelector } from '../../store/hooks';
import { selectWeekAhead } from '../../store/selectors/picks';
import { selectShoppingTicks } from '../../store/selectors/shopping';

interface Props {
  onToggle(name: string): void;
}

const AISLES: readonly { aisle: Aisle; title: string }[] = [
  { aisle: 'fresh', title: 'Fresh' },
  { aisle: 'pantry', title: 'Store cupboard' },
  { aisle: 'spices', title: 'Spices' },
];

function describeItem({
  metricQuantity,
  cupQuantity,
  recipeTitles,
}: ShoppingItem): string {
  const usage = `For ${recipeTitles.length === 1 ? recipeTitles[0] : `${recipeTitles.length} recipes`}`;
  return cupQuantity === metricQuantity ? usage : `${usage} · ${cupQuantity}`;
}

export function ShoppingList({ onToggle }: Props): ReactElement {
  const ticks = useAppSelector(selectShoppingTicks);
  const weekAhead = useAppSelector(selectWeekAhead);
  const recipes = useMemo(
    () => [...new Set(weekAhead.map(day => day.recipe))],
    [weekAhead],
  );
  const items = useMemo(() => getShoppingList(recipes), [recipes]);

  return (
    <>
      <Section title="This week's dishes">
        <ContentCarousel items={recipes} />
        <AppText variant="detail">{`Totals for these ${formatCount(recipes.length, 'recipe')}, each cooked once. Your ticks stay for a week.`}</AppText>
      </Section>

      {AISLES.map(({ aisle, title }) => {
        const rows = items
          .filter(item => item.aisle === aisle)
          .map(item => ({
            title: capitalizeText(item.name),
            quantity: item.metricQuantity,
            detail: describeItem(item),
            isChecked: ticks.some(
              ({ name }) => name === capitalizeText(item.name),
            ),
          }));
        return (
          rows.length > 0 && (
            <Section
              key={aisle}
              title={title}
              accessory={
                <AppText variant="detail">
                  {formatCount(rows.length, 'item')}
                </AppText>
              }
            >
              <Checklist items={rows} onToggle={onToggle} />
            </Section>
          )
        );
      })}
    </>
  );
}
