export const SAMPLE_TEXTS = {
  intention: [
    'Do one thing at a time.',
    'Eat lunch away from the desk.',
    'Listen to the end before I answer.',
    'Leave the evening unplanned.',
    'Walk to the river before opening my inbox.',
    'Let good enough be enough today.',
  ],
  gratitude: [
    'The first cup of tea, before anyone else was up.',
    'A long call with my sister.',
    'Rain on the skylight.',
    'The café kept my table by the window.',
    'Soup left on the doorstep by a neighbour.',
    'The train was late, so I finished the chapter.',
  ],
  reflection: [
    'I rushed the morning and felt it until lunch.',
    'The walk after dinner did more than the whole afternoon of planning.',
    'I noticed the heat rising in the meeting and let it pass without speaking.',
    'Supper was late again, and sleep will probably tell me so.',
    'There was a quiet half hour in the garden that I want to remember.',
    'Tomorrow I would like to begin more slowly.',
    'I said no to something, and nothing fell apart.',
  ],
  sessionNote: [
    'Shoulders dropped around the fifth round.',
    'Restless at first, then very still.',
    'The left side was easier today.',
    'Nearly fell asleep.',
    'The bell came sooner than I expected.',
  ],
};
