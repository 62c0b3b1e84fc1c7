import questions from '../../src/catalog/data/checkinQuestions.json';

/** `symptoms` maps domains to doshas, as in `{ sleep: 'vata' }`. Every other answer is 'baseline'. */
export function createAnswers(symptoms = {}) {
  return questions.map(question => symptoms[question.id] ?? 'baseline');
}

/** The option titles that give `symptoms`, in question order. */
export function listCheckinTitles(symptoms = {}) {
  return createAnswers(symptoms).map(
    (answer, index) =>
      questions[index].options.find(option => option.value === answer).title,
  );
}
