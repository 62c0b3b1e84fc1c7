import {
  getConstitution,
  getConstitutionId,
  getPercentages,
  getTopDoshas,
} from './quiz';

function toScores([vata, pitta, kapha]) {
  return { vata, pitta, kapha };
}

it.each([
  [[5, 10, 0], null, 'pitta', null],
  [[6, 8, 1], null, 'pitta', 'vata'],
  [[5, 8, 2], null, 'pitta', null],
  [[4, 6, 5], null, 'pitta', 'kapha'],
  [[7, 7, 1], 'pitta', 'pitta', 'vata'],
  [[5, 5, 5], 'vata', 'vata', 'pitta'],
  [[5, 5, 5], 'kapha', 'kapha', 'vata'],
  [[9, 3, 3], 'kapha', 'vata', null],
])(
  'scores %j with tiebreak %s give primary %s and secondary %s',
  (counts, tiebreakDosha, primaryDosha, secondaryDosha) => {
    const quizScores = toScores(counts);

    expect(getConstitution(quizScores, tiebreakDosha)).toEqual({
      primaryDosha,
      secondaryDosha,
      quizScores,
    });
  },
);

it('rejects a tiebreak dosha that is not tied', () => {
  expect(() => getConstitution(toScores([7, 7, 1]), 'kapha')).toThrow(
    'tiebreakDosha must be one of vata, pitta, received kapha',
  );
});

it.each([
  [[10, 3, 2], 'vata'],
  [[6, 7, 2], 'vataPitta'],
  [[7, 2, 6], 'vataKapha'],
  [[2, 6, 7], 'pittaKapha'],
  [[5, 5, 5], 'even'],
])('scores %j are the %s constitution', (counts, expectedId) => {
  expect(getConstitutionId(getConstitution(toScores(counts), 'vata'))).toBe(
    expectedId,
  );
});

it.each([
  [
    [7, 4, 4],
    [46, 27, 27],
  ],
  [
    [7, 7, 1],
    [47, 47, 6],
  ],
  [
    [5, 5, 5],
    [33, 34, 33],
  ],
])(
  'scores %j with a Pitta tiebreak are the percentages %j',
  (counts, expectedPercentages) => {
    expect(getPercentages(getConstitution(toScores(counts), 'pitta'))).toEqual(
      toScores(expectedPercentages),
    );
  },
);

describe('every combination of scores', () => {
  const allScores = [];
  for (let vata = 0; vata <= 15; vata++) {
    for (let pitta = 0; vata + pitta <= 15; pitta++) {
      allScores.push({ vata, pitta, kapha: 15 - vata - pitta });
    }
  }
  const constitutions = allScores.flatMap(scores =>
    getTopDoshas(scores).map(dosha => getConstitution(scores, dosha)),
  );

  it('numbers 136', () => {
    expect(allScores).toHaveLength(136);
  });

  it('has a primary dosha with the top score', () => {
    const invalidResults = constitutions.filter(
      ({ quizScores, primaryDosha }) =>
        quizScores[primaryDosha] !== Math.max(...Object.values(quizScores)),
    );

    expect(invalidResults).toEqual([]);
  });

  it('has percentages that total 100', () => {
    const totals = constitutions
      .map(getPercentages)
      .map(({ vata, pitta, kapha }) => vata + pitta + kapha);

    expect(new Set(totals)).toEqual(new Set([100]));
  });
});
