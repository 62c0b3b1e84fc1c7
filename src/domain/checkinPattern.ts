import {
  DOSHAS,
  SEASONS,
  type Dosha,
  type Hemisphere,
  type Season,
} from '../types/ayurveda';
import type { VikritiCheckin } from '../types/records';
import { getSeason } from './season';

const MIN_DRIFT_COUNT = 4;
const RECENT_CHECKIN_COUNT = 8;
/** Strict because 18 pairs of dosha and season are tested at once. */
const MAX_P_VALUE = 0.005;

/** `dosha` was the drift in `driftCount` of `checkinCount` check-ins. */
interface DriftFrequency {
  dosha: Dosha;
  driftCount: number;
  checkinCount: number;
}

export interface CheckinPattern extends DriftFrequency {
  /** The season whose check-ins were counted, or null for the most recent ones. */
  season: Season | null;
}

function getDriftFrequency(
  checkins: readonly VikritiCheckin[],
  dosha: Dosha,
): DriftFrequency {
  return {
    dosha,
    driftCount: checkins.filter(({ drift }) => drift === dosha).length,
    checkinCount: checkins.length,
  };
}

function isRecurring({ driftCount, checkinCount }: DriftFrequency): boolean {
  return driftCount >= MIN_DRIFT_COUNT && driftCount > checkinCount / 2;
}

function findRecurringDrift(
  checkins: readonly VikritiCheckin[],
): DriftFrequency | null {
  const frequencies = DOSHAS.map(dosha => getDriftFrequency(checkins, dosha));
  return frequencies.find(isRecurring) ?? null;
}

/** The logarithm, because the coefficient itself overflows in a long history. */
function getLogBinomial(setSize: number, subsetSize: number): number {
  let logarithm = 0;
  for (let index = 0; index < subsetSize; index++) {
    logarithm += Math.log((setSize - index) / (index + 1));
  }
  return logarithm;
}

/** Fisher's exact test: the probability of at least this many drifts in `sample` if the season played no part. */
function getPValue(sample: DriftFrequency, total: DriftFrequency): number {
  const otherCount = total.checkinCount - total.driftCount;
  const maxCount = Math.min(sample.checkinCount, total.driftCount);
  let pValue = 0;
  for (let count = sample.driftCount; count <= maxCount; count++) {
    pValue += Math.exp(
      getLogBinomial(total.driftCount, count) +
        getLogBinomial(otherCount, sample.checkinCount - count) -
        getLogBinomial(total.checkinCount, sample.checkinCount),
    );
  }
  return pValue;
}

function findSeasonalPattern(
  checkins: readonly VikritiCheckin[],
  hemisphere: Hemisphere,
): CheckinPattern | null {
  const seasons = checkins.map(({ localDate }) =>
    getSeason(localDate, hemisphere),
  );
  let strongestPattern: CheckinPattern | null = null;
  let lowestPValue = MAX_P_VALUE;
  for (const season of SEASONS) {
    const frequency = findRecurringDrift(
      checkins.filter((_, index) => seasons[index] === season),
    );
    if (frequency === null) {
      continue;
    }
    const pValue = getPValue(
      frequency,
      getDriftFrequency(checkins, frequency.dosha),
    );
    if (pValue < lowestPValue) {
      lowestPValue = pValue;
      strongestPattern = { ...frequency, season };
    }
  }
  return strongestPattern;
}

/**
 * A drift in most check-ins of one season, too concentrated there to be chance;
 * otherwise a drift in most recent check-ins. `checkins` is newest first.
 */
export function findCheckinPattern(
  checkins: readonly VikritiCheckin[],
  hemisphere: Hemisphere,
): CheckinPattern | null {
  const recentDrift = findRecurringDrift(
    checkins.slice(0, RECENT_CHECKIN_COUNT),
  );
  return (
    findSeasonalPattern(checkins, hemisphere) ??
    (recentDrift && { ...recentDrift, season: null })
  );
}
