import type { Dosha, Season } from '../types/ayurveda';
import { SUGGESTION_KINDS, type CheckinDomain } from '../types/checkin';
import type { CheckinSuggestion } from '../types/content';
import { chooseSeededItem } from './seededRandom';

interface SuggestionRequest {
  suggestions: readonly CheckinSuggestion[];
  /** null selects seasonal upkeep. */
  dosha: Dosha | null;
  /** The domains in which `dosha` was reported. */
  reportedDomains: readonly CheckinDomain[];
  season: Season;
  previousIds: readonly string[];
  seed: string;
}

/** Two suggestions that open the same recipe or technique count as a repeat. */
function isRepeat(left: CheckinSuggestion, right: CheckinSuggestion): boolean {
  return (left.contentId ?? left.id) === (right.contentId ?? right.id);
}

/** The candidates in `domains`, or all of them when those domains have none. */
function preferDomains(
  candidates: CheckinSuggestion[],
  domains: readonly CheckinDomain[],
): CheckinSuggestion[] {
  const matches = candidates.filter(candidate =>
    domains.some(domain => domain === candidate.domain),
  );
  return matches.length > 0 ? matches : candidates;
}

/** One food, one breath and one routine, spread over the reported domains. */
export function chooseSuggestions({
  suggestions,
  dosha,
  reportedDomains,
  season,
  previousIds,
  seed,
}: SuggestionRequest): CheckinSuggestion[] {
  const previousSuggestions = suggestions.filter(({ id }) =>
    previousIds.includes(id),
  );
  const eligibleSuggestions = suggestions.filter(
    suggestion =>
      suggestion.dosha === dosha &&
      suggestion.seasons.includes(season) &&
      !previousSuggestions.some(previous => isRepeat(previous, suggestion)),
  );

  const choices: CheckinSuggestion[] = [];
  for (const kind of SUGGESTION_KINDS) {
    const unaddressedDomains = reportedDomains.filter(domain =>
      choices.every(choice => choice.domain !== domain),
    );
    const pool = eligibleSuggestions.filter(
      suggestion => suggestion.kind === kind,
    );
    const candidates = preferDomains(
      preferDomains(pool, reportedDomains),
      unaddressedDomains,
    );
    choices.push(chooseSeededItem(candidates, `${seed}:${kind}`));
  }
  return choices;
}
