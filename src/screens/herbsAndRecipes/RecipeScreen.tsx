import IconBasket from '@tabler/icons-react-native/IconBasket';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactElement } from 'react';
import { getItem } from '../../catalog/queries';
import { AccessGate } from '../../components/AccessGate';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Cautions } from '../../components/Cautions';
import { ContentCard } from '../../components/ContentCard';
import { DoshaRow } from '../../components/DoshaRow';
import { FactRow } from '../../components/FactRow';
import { RecipeArtwork } from '../../components/illustrations/recipes/RecipeArtwork';
import { Notice } from '../../components/Notice';
import { NumberedSteps } from '../../components/NumberedSteps';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { Section } from '../../components/Section';
import { SuitabilityChips } from '../../components/SuitabilityChips';
import { formatList, formatMinutes } from '../../domain/format';
import type { ScreenProps } from '../../types/routes';
import { IngredientList } from './IngredientList';

export function RecipeScreen({ route }: ScreenProps<'Recipe'>): ReactElement {
  const recipe = getItem('recipe', route.params.recipeId);
  return (
    <AccessGate item={recipe}>
      <DetailScreen
        renderArtwork={topInsetRatio => (
          <RecipeArtwork recipeId={recipe.id} topInsetRatio={topInsetRatio} />
        )}
        overline={recipe.meal}
        title={recipe.title}
        summary={recipe.body}
      >
        <SuitabilityChips item={recipe} />
        <FactRow
          facts={[
            {
              icon: IconClock,
              label: 'Prep and cook',
              value: formatMinutes(recipe.durationSec),
            },
            {
              icon: IconUsers,
              label: recipe.servings === 1 ? 'Serving' : 'Servings',
              value: String(recipe.servings),
            },
            {
              icon: IconBasket,
              label: 'Ingredients',
              value: String(recipe.ingredients.length),
            },
          ]}
        />
        <Section title="What you need">
          <IngredientList recipe={recipe} />
          <Notice
            tone="neutral"
            title={
              recipe.allergens.length > 0
                ? `Contains ${formatList(recipe.allergens)}`
                : 'No common allergens'
            }
            lines={[
              'If you have an allergy, check the label of each ingredient too.',
            ]}
          />
          <Cautions cautions={recipe.cautions} />
        </Section>
        <Section title="Method">
          <NumberedSteps steps={recipe.steps} />
        </Section>
        <Section title="Why it suits">
          <AppText>{`Of the six tastes, this dish is ${formatList(recipe.tastes)}.${recipe.tastes.includes('sweet') ? ' In Ayurveda, sweet includes grains, milk and ghee.' : ''}`}</AppText>
          <Card>
            {recipe.doshaNotes.map(({ dosha, text }) => (
              <DoshaRow key={dosha} dosha={dosha} detail={text} />
            ))}
          </Card>
        </Section>
        {recipe.herbIds.length > 0 && (
          <Section title="Herbs in this recipe">
            {recipe.herbIds.map(herbId => (
              <ContentCard key={herbId} item={getItem('herb', herbId)} />
            ))}
          </Section>
        )}
      </DetailScreen>
    </AccessGate>
  );
}
