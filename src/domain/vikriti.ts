import { DOSHAS, type Dosha, type DoshaScores } from '../types/ayurveda';
import {
  CHECKIN_DOMAINS,
  type CheckinAnswer,
  type CheckinDomain,
} from '../types/checkin';
import {
  countDoshas,
  getPercentages,
  rankDoshas,
  type Constitution,
} from './quiz';

/** The rise above the constitution, in percentage points, that is a drift. */
export const DRIFT_POINTS = 15;

// Scores are integers out of 120, because floating point misses exactly 15 points.
const QUIZ_QUESTION_COUNT = 15;
const TOTAL_SCORE = QUIZ_QUESTION_COUNT * CHECKIN_DOMAINS.length;
const DRIFT_SCORE_DELTA = (DRIFT_POINTS * TOTAL_SCORE) / 100;

function mapDoshas(getValue: (dosha: Dosha) => number): DoshaScores {
  return {
    vata: getValue('vata'),
    pitta: getValue('pitta'),
    kapha: getValue('kapha'),
  };
}

function countSymptoms(answers: readonly CheckinAnswer[]): DoshaScores {
  return countDoshas(answers.filter(answer => answer !== 'baseline'));
}

function getScoreDeltas(
  scores: DoshaScores,
  quizScores: DoshaScores,
): DoshaScores {
  return mapDoshas(
    dosha => scores[dosha] - CHECKIN_DOMAINS.length * quizScores[dosha],
  );
}

function toPercent(score: number): number {
  return (score * 100) / TOTAL_SCORE;
}

/** A baseline answer counts as the constitution. */
export function scoreCheckin(
  answers: readonly CheckinAnswer[],
  quizScores: DoshaScores,
): { scores: DoshaScores; drift: Dosha | null } {
  if (answers.length !== CHECKIN_DOMAINS.length) {
    throw new RangeError(
      `answers must have length ${CHECKIN_DOMAINS.length}, received ${answers.length}`,
    );
  }
  const symptomCounts = countSymptoms(answers);
  const baselineCount = listDomains(answers, 'baseline').length;
  const scores = mapDoshas(
    dosha =>
      QUIZ_QUESTION_COUNT * symptomCounts[dosha] +
      baselineCount * quizScores[dosha],
  );
  const scoreDeltas = getScoreDeltas(scores, quizScores);
  const drift = rankDoshas(scoreDeltas).find(
    dosha => scoreDeltas[dosha] >= DRIFT_SCORE_DELTA,
  );
  return { scores, drift: drift ?? null };
}

/**
 * `scores` as whole percentages that total 100. Each is rounded down, and the
 * spare points go where the displayed rise above the constitution's rounded
 * percentage falls furthest short of the exact rise. Rounding each to the
 * nearest integer could display a 14-point drift or a 15-point "balanced".
 */
export function getLevels(
  scores: DoshaScores,
  constitution: Constitution,
): DoshaScores {
  const usualLevels = getPercentages(constitution);
  const scoreDeltas = getScoreDeltas(scores, constitution.quizScores);
  const levels = mapDoshas(dosha => Math.floor(toPercent(scores[dosha])));
  // In hundredths of a score unit, so that equal shortfalls compare as equal.
  const shortfalls = mapDoshas(
    dosha =>
      100 * scoreDeltas[dosha] -
      TOTAL_SCORE * (levels[dosha] - usualLevels[dosha]),
  );
  const sparePoints = 100 - levels.vata - levels.pitta - levels.kapha;
  const roundedDoshas = rankDoshas(shortfalls).filter(
    dosha => levels[dosha] < toPercent(scores[dosha]),
  );
  for (const dosha of roundedDoshas.slice(0, sparePoints)) {
    levels[dosha] += 1;
  }
  return levels;
}

/** Every dosha at or above the drift threshold. There can be two. */
export function listRaisedDoshas(
  levels: DoshaScores,
  usualLevels: DoshaScores,
): Dosha[] {
  return DOSHAS.filter(
    dosha => levels[dosha] - usualLevels[dosha] >= DRIFT_POINTS,
  );
}

/** The domains whose question received `answer`. */
export function listDomains(
  answers: readonly CheckinAnswer[],
  answer: CheckinAnswer,
): CheckinDomain[] {
  return CHECKIN_DOMAINS.filter((_, index) => answers[index] === answer);
}

/** The dosha that the suggestions address: the drift, else the most reported. null without symptoms. */
export function getFocusDosha(
  answers: readonly CheckinAnswer[],
  drift: Dosha | null,
): Dosha | null {
  const symptomCounts = countSymptoms(answers);
  return (
    drift ??
    rankDoshas(symptomCounts).find(dosha => symptomCounts[dosha] > 0) ??
    null
  );
}
