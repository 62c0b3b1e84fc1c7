import {
  DOSHAS,
  type ConstitutionId,
  type Dosha,
  type DoshaScores,
} from '../types/ayurveda';

const MAX_SECONDARY_GAP = 2;

export interface Constitution {
  primaryDosha: Dosha;
  secondaryDosha: Dosha | null;
  quizScores: DoshaScores;
}

export function countDoshas(answers: readonly Dosha[]): DoshaScores {
  const scores = { vata: 0, pitta: 0, kapha: 0 };
  for (const dosha of answers) {
    scores[dosha] += 1;
  }
  return scores;
}

/** More than one dosha means that the quiz needs its tiebreak question. */
export function getTopDoshas(scores: DoshaScores): Dosha[] {
  const topScore = Math.max(scores.vata, scores.pitta, scores.kapha);
  return DOSHAS.filter(dosha => scores[dosha] === topScore);
}

/** Highest score first; equal scores in Vata, Pitta, Kapha order. */
export function rankDoshas(scores: DoshaScores): Dosha[] {
  return [...DOSHAS].sort(
    (left, right) =>
      scores[right] - scores[left] ||
      DOSHAS.indexOf(left) - DOSHAS.indexOf(right),
  );
}

export function getConstitution(
  quizScores: DoshaScores,
  tiebreakDosha: Dosha | null,
): Constitution {
  const topDoshas = getTopDoshas(quizScores);
  const primaryDosha =
    topDoshas.length === 1
      ? topDoshas[0]
      : topDoshas.find(dosha => dosha === tiebreakDosha);
  if (primaryDosha === undefined) {
    throw new RangeError(
      `tiebreakDosha must be one of ${topDoshas.join(', ')}, received ${tiebreakDosha}`,
    );
  }
  const secondaryDosha = rankDoshas(quizScores).find(
    dosha =>
      dosha !== primaryDosha &&
      quizScores[primaryDosha] - quizScores[dosha] <= MAX_SECONDARY_GAP,
  );
  return { primaryDosha, secondaryDosha: secondaryDosha ?? null, quizScores };
}

export function getConstitutionId({
  primaryDosha,
  secondaryDosha,
  quizScores,
}: Constitution): ConstitutionId {
  if (getTopDoshas(quizScores).length === DOSHAS.length) {
    return 'even';
  }
  if (secondaryDosha === null) {
    return primaryDosha;
  }
  const pair = [primaryDosha, secondaryDosha];
  if (!pair.includes('vata')) {
    return 'pittaKapha';
  }
  return pair.includes('pitta') ? 'vataPitta' : 'vataKapha';
}

/** Totals 100: the rounding difference goes to the highest untied score. */
export function getPercentages({
  quizScores,
  primaryDosha,
}: Constitution): DoshaScores {
  const total = quizScores.vata + quizScores.pitta + quizScores.kapha;
  const percentages = { vata: 0, pitta: 0, kapha: 0 };
  let remainder = 100;
  for (const dosha of DOSHAS) {
    percentages[dosha] = Math.round((quizScores[dosha] * 100) / total);
    remainder -= percentages[dosha];
  }
  const untiedDosha = rankDoshas(quizScores).find(dosha =>
    DOSHAS.every(
      other => other === dosha || quizScores[other] !== quizScores[dosha],
    ),
  );
  percentages[untiedDosha ?? primaryDosha] += remainder;
  return percentages;
}
