import { catalog } from '../../catalog';
import { getDoshaName, getSeasonName } from '../../catalog/queries';
import type { PickCriterion, PickType } from '../../domain/dailyPick';
import type { Dosha, MoonPhase, Season, TimeOfDay } from '../../types/ayurveda';

interface ExplainedPick {
  type: PickType;
  doshas: readonly Dosha[];
  criteria: readonly PickCriterion[];
}

export interface ReasonContext {
  primaryDosha: Dosha | null;
  secondaryDosha: Dosha | null;
  drift: Dosha | null;
  season: Season;
  moonPhase: MoonPhase;
  timeOfDay: TimeOfDay;
}

const TIME_NOUNS: Record<TimeOfDay, string> = {
  morning: 'mornings',
  midday: 'afternoons',
  night: 'evenings',
};

/** Each is completed by a dosha's name. */
const DOSHA_PHRASES: Record<PickType, string> = {
  meditation: 'Written for',
  technique: 'A steadying breath for',
  recipe: 'Its tastes balance',
  wisdom: 'A thought for',
};

/** Without a dosha, nothing but the date selected these. */
const GENERAL_REASONS: Record<PickType, string> = {
  meditation: 'Right for any hour',
  technique: 'Gentle enough for every day',
  recipe: 'A staple all year round',
  wisdom: 'A thought for today',
};

/** Names the most specific of the criteria that selected a pick. */
function getMainReason(
  { type, criteria }: ExplainedPick,
  { primaryDosha, season, moonPhase, timeOfDay }: ReasonContext,
): string {
  if (criteria.includes('moon')) {
    return moonPhase === 'full'
      ? 'Calming, for the full moon'
      : 'Restorative, for the new moon';
  }
  if (criteria.includes('season')) {
    return type === 'wisdom'
      ? `A thought for ${getSeasonName(season)}`
      : catalog.seasonTexts[season].pickReason;
  }
  if (type === 'meditation' && criteria.includes('timeOfDay')) {
    return `Written for ${primaryDosha ? getDoshaName(primaryDosha) : 'quiet'} ${TIME_NOUNS[timeOfDay]}`;
  }
  return primaryDosha
    ? `${DOSHA_PHRASES[type]} ${getDoshaName(primaryDosha)}`
    : GENERAL_REASONS[type];
}

export function getPickReason(
  pick: ExplainedPick,
  context: ReasonContext,
): string {
  const { drift, primaryDosha, secondaryDosha } = context;
  const mainReason = getMainReason(pick, context);
  if (drift !== null && pick.doshas.includes(drift)) {
    return drift === primaryDosha
      ? `${mainReason}. ${getDoshaName(drift)} is high this week.`
      : `${mainReason}. Also suits this week's ${getDoshaName(drift)}.`;
  }
  if (secondaryDosha !== null && pick.doshas.includes(secondaryDosha)) {
    return `${mainReason}. Also suits your ${getDoshaName(secondaryDosha)}.`;
  }
  return mainReason;
}
