import { DOSHAS } from '../types/ayurveda';
import { getConstitution, getPercentages, getTopDoshas } from './quiz';
import {
  getFocusDosha,
  getLevels,
  listRaisedDoshas,
  scoreCheckin,
} from './vikriti';

function toScores([vata, pitta, kapha]) {
  return { vata, pitta, kapha };
}

/** The remaining answers, up to eight, are 'baseline'. */
function toAnswers([vata, pitta, kapha]) {
  return [
    ...Array(vata).fill('vata'),
    ...Array(pitta).fill('pitta'),
    ...Array(kapha).fill('kapha'),
    ...Array(8 - vata - pitta - kapha).fill('baseline'),
  ];
}

/** Every triple of counts that sums to `total`. */
function listTriples(total) {
  const triples = [];
  for (let first = 0; first <= total; first++) {
    for (let second = 0; first + second <= total; second++) {
      triples.push([first, second, total - first - second]);
    }
  }
  return triples;
}

describe('scoreCheckin', () => {
  it.each`
    quiz          | symptoms     | scores          | drift
    ${[5, 10, 0]} | ${[0, 0, 0]} | ${[40, 80, 0]}  | ${null}
    ${[5, 10, 0]} | ${[2, 0, 0]} | ${[60, 60, 0]}  | ${'vata'}
    ${[5, 10, 0]} | ${[0, 4, 0]} | ${[20, 100, 0]} | ${'pitta'}
    ${[3, 9, 3]}  | ${[1, 6, 1]} | ${[15, 90, 15]} | ${'pitta'}
    ${[7, 5, 3]}  | ${[3, 1, 0]} | ${[73, 35, 12]} | ${null}
    ${[2, 11, 2]} | ${[3, 1, 4]} | ${[45, 15, 60]} | ${'kapha'}
    ${[1, 13, 1]} | ${[0, 8, 0]} | ${[0, 120, 0]}  | ${null}
  `(
    'scores symptoms $symptoms against quiz $quiz as $scores with drift $drift',
    ({ quiz, symptoms, scores, drift }) => {
      expect(scoreCheckin(toAnswers(symptoms), toScores(quiz))).toEqual({
        scores: toScores(scores),
        drift,
      });
    },
  );

  it('breaks a tied drift in Vata, Pitta, Kapha order', () => {
    const { drift } = scoreCheckin(toAnswers([0, 4, 4]), toScores([11, 2, 2]));

    expect(drift).toBe('pitta');
  });

  it('equals the 15-point share rule for every input without baseline answers', () => {
    const mismatches = listTriples(15).flatMap(quiz =>
      listTriples(8).filter(symptoms => {
        const rises = symptoms.map((count, index) =>
          Number((100 * (count / 8 - quiz[index] / 15)).toFixed(6)),
        );
        const maxRise = Math.max(...rises);
        const expected = maxRise >= 15 ? DOSHAS[rises.indexOf(maxRise)] : null;
        return (
          scoreCheckin(toAnswers(symptoms), toScores(quiz)).drift !== expected
        );
      }),
    );

    expect(mismatches).toEqual([]);
  });

  it('rejects an incomplete set of answers', () => {
    expect(() => scoreCheckin(['vata'], toScores([5, 5, 5]))).toThrow(
      'answers must have length 8, received 1',
    );
  });
});

describe('getLevels, for every constitution and set of answers', () => {
  const constitutions = listTriples(15)
    .map(toScores)
    .flatMap(quizScores =>
      getTopDoshas(quizScores).map(dosha => getConstitution(quizScores, dosha)),
    );
  const answerSets = [0, 1, 2, 3, 4, 5, 6, 7, 8]
    .flatMap(listTriples)
    .map(toAnswers);
  const results = constitutions.flatMap(constitution => {
    const usualLevels = getPercentages(constitution);
    return answerSets.map(answers => {
      const { scores, drift } = scoreCheckin(answers, constitution.quizScores);
      const levels = getLevels(scores, constitution);
      return { answers, scores, drift, levels, usualLevels };
    });
  });

  it('totals 100', () => {
    const totals = results.map(
      ({ levels }) => levels.vata + levels.pitta + levels.kapha,
    );

    expect(new Set(totals)).toEqual(new Set([100]));
  });

  it('is less than one point from the exact share', () => {
    const mismatches = results.filter(({ levels, scores }) =>
      DOSHAS.some(
        dosha => Math.abs(levels[dosha] - (scores[dosha] * 100) / 120) >= 1,
      ),
    );

    expect(mismatches).toEqual([]);
  });

  it('shows every drift at least 15 points above the usual level', () => {
    const mismatches = results.filter(
      ({ drift, levels, usualLevels }) =>
        drift !== null && levels[drift] - usualLevels[drift] < 15,
    );

    expect(mismatches).toEqual([]);
  });

  it('shows no raised dosha in a balanced result', () => {
    const mismatches = results.filter(
      ({ drift, levels, usualLevels }) =>
        drift === null && listRaisedDoshas(levels, usualLevels).length > 0,
    );

    expect(mismatches).toEqual([]);
  });

  it('equals the quiz percentages when every answer is baseline', () => {
    const baselineResults = results.filter(({ answers }) =>
      answers.every(answer => answer === 'baseline'),
    );

    expect(baselineResults.map(result => result.levels)).toEqual(
      constitutions.map(getPercentages),
    );
  });
});

describe('getFocusDosha', () => {
  it('is the drift even when another dosha was reported more', () => {
    expect(getFocusDosha(toAnswers([0, 5, 3]), 'kapha')).toBe('kapha');
  });

  it('is the most reported dosha without a drift', () => {
    expect(getFocusDosha(toAnswers([1, 3, 0]), null)).toBe('pitta');
  });

  it('is null without symptoms', () => {
    expect(getFocusDosha(toAnswers([0, 0, 0]), null)).toBeNull();
  });
});
