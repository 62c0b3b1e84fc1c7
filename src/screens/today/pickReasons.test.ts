import { getPickReason } from './pickReasons';

const CONTEXT = {
  primaryDosha: 'pitta',
  secondaryDosha: null,
  drift: null,
  season: 'hemanta',
  moonPhase: 'full',
  timeOfDay: 'morning',
};

it.each([
  ['recipe', ['dosha', 'season', 'moon'], {}, 'Calming, for the full moon'],
  [
    'recipe',
    ['dosha', 'moon'],
    { moonPhase: 'new' },
    'Restorative, for the new moon',
  ],
  ['recipe', ['dosha', 'season'], {}, "Suited to Hemanta's cold"],
  ['recipe', ['dosha'], {}, 'Its tastes balance Pitta'],
  ['meditation', ['dosha', 'timeOfDay'], {}, 'Written for Pitta mornings'],
  [
    'wisdom',
    ['dosha'],
    { drift: 'pitta' },
    'A thought for Pitta. Pitta is high this week.',
  ],
  ['wisdom', [], { primaryDosha: null }, 'A thought for today'],
  [
    'wisdom',
    ['dosha'],
    { secondaryDosha: 'vata' },
    'A thought for Pitta. Also suits your Vata.',
  ],
  [
    'wisdom',
    ['dosha'],
    { drift: 'vata' },
    "A thought for Pitta. Also suits this week's Vata.",
  ],
  [
    'wisdom',
    ['dosha'],
    { drift: 'kapha', secondaryDosha: 'kapha' },
    'A thought for Pitta',
  ],
])(
  'explains a Vata and Pitta %s selected by %j with %j as "%s"',
  (type, criteria, overrides, expectedReason) => {
    expect(
      getPickReason(
        { type, criteria, doshas: ['vata', 'pitta'] },
        { ...CONTEXT, ...overrides },
      ),
    ).toBe(expectedReason);
  },
);
