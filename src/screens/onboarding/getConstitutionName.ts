import { getDoshaName } from '../../catalog/queries';
import type { Constitution } from '../../domain/quiz';

/** "Vata", or "Vata-Pitta" with a secondary dosha. */
export function getConstitutionName({
  primaryDosha,
  secondaryDosha,
}: Constitution): string {
  const primaryName = getDoshaName(primaryDosha);
  return secondaryDosha
    ? `${primaryName}-${getDoshaName(secondaryDosha)}`
    : primaryName;
}
