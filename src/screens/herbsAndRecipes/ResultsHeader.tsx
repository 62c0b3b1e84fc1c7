import { memo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ContentCarousel } from '../../components/ContentCarousel';
import { QuizBanner } from '../../components/QuizBanner';
import { Section } from '../../components/Section';
import { WrapRow } from '../../components/WrapRow';
import { formatCount } from '../../domain/format';
import { useAppSelector } from '../../store/hooks';
import { selectPrimaryDosha } from '../../store/selectors/profile';
import type { FilterResults } from './useFilterResults';

interface Props {
  results: FilterResults;
}

export const ResultsHeader = memo(
  ({ results: { carouselHerbs, rows } }: Props): ReactElement | null => {
    const hasDosha = useAppSelector(selectPrimaryDosha) !== null;
    if (rows.length === 0) {
      return null;
    }
    if (carouselHerbs.length === 0) {
      return (
        <AppText variant="detail" accessibilityLiveRegion="polite">
          {formatCount(rows.length, 'result')}
        </AppText>
      );
    }
    return (
      <>
        <Section
          title="Herbs"
          accessory={
            <AppText variant="detail">
              {formatCount(carouselHerbs.length, 'herb')}
            </AppText>
          }
        >
          <ContentCarousel items={carouselHerbs} />
        </Section>
        {!hasDosha && (
          <QuizBanner message="Narrow this list to the herbs and dishes that suit your constitution." />
        )}
        <WrapRow justify="space-between">
          <AppText variant="section" role="heading">
            Recipes
          </AppText>
          <AppText variant="detail">
            {formatCount(rows.length, 'recipe')}
          </AppText>
        </WrapRow>
      </>
    );
  },
);
