import quiz from '../../src/catalog/data/quiz.json';

/** The option titles that give `scores`, in question order. */
export function listAnswerTitles(scores) {
  const doshas = Object.entries(scores).flatMap(([dosha, count]) =>
    Array(count).fill(dosha),
  );
  return quiz.questions.map(
    (question, index) =>
      question.options.find(option => option.value === doshas[index]).title,
  );
}

export function getTiebreakTitle(dosha) {
  return quiz.tiebreak.options.find(option => option.value === dosha).title;
}
