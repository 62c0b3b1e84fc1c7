import { getDoshaName, getSeasonName, listItems } from '../../catalog/queries';
import { groupSeasonItems } from '../../domain/suitability';
import { useAppSelector } from '../../store/hooks';
import { selectSuitabilityProfile } from '../../store/selectors/suitability';
import type { Season } from '../../types/ayurveda';
import type { ContentOfType, ContentType } from '../../types/content';

interface SeasonItems<Item> {
  /** What `suitedItems` suit: "Pitta in Hemanta", or "Hemanta" without a dosha. */
  suitedLabel: string;
  suitedItems: Item[];
  otherItems: Item[];
}

export function useSeasonItems<Type extends ContentType>(
  type: Type,
  season: Season,
): SeasonItems<ContentOfType<Type>> {
  const profile = useAppSelector(selectSuitabilityProfile);
  const seasonName = getSeasonName(season);
  return {
    suitedLabel:
      profile.primaryDosha === null
        ? seasonName
        : `${getDoshaName(profile.primaryDosha)} in ${seasonName}`,
    ...groupSeasonItems(listItems(type), season, profile),
  };
}
