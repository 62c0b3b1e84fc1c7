import { catalog } from '../../../catalog';
import { getCyclicItem } from '../../../domain/cyclicItem';
import { SEASONS, type Dosha, type Season } from '../../../types/ayurveda';

/** Illustrative heights: the texts give an order of stages and no quantities. */
const TREND_LEVELS = {
  steady: 0,
  accumulates: 0.4,
  aggravated: 1,
  subsides: 0.15,
};

export function getSeasonWithTrend(
  dosha: Dosha,
  trend: keyof typeof TREND_LEVELS,
): Season {
  const matchingSeason = SEASONS.find(
    season => catalog.seasonTexts[season].doshas[dosha].trend === trend,
  );
  if (matchingSeason === undefined) {
    throw new RangeError(`No season has trend "${trend}" for dosha "${dosha}"`);
  }
  return matchingSeason;
}

function getSeasonLevel(dosha: Dosha, seasonIndex: number): number {
  const season = getCyclicItem(SEASONS, seasonIndex);
  return TREND_LEVELS[catalog.seasonTexts[season].doshas[dosha].trend];
}

/**
 * The level of `dosha`, 0 to 1, smoothed with a quadratic B-spline.
 * `seasonPosition` is a fractional index into `SEASONS`; an integer is mid-season.
 */
export function getDoshaLevel(dosha: Dosha, seasonPosition: number): number {
  const index = Math.round(seasonPosition);
  const offset = seasonPosition - index;
  return (
    (getSeasonLevel(dosha, index - 1) * (0.5 - offset) ** 2) / 2 +
    getSeasonLevel(dosha, index) * (0.75 - offset ** 2) +
    (getSeasonLevel(dosha, index + 1) * (0.5 + offset) ** 2) / 2
  );
}
