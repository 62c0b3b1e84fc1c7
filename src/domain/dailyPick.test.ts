import { DOSHAS, SEASONS, TIMES_OF_DAY } from '../types/ayurveda';
import { getDailyPick, getDailyPicks } from './dailyPick';

function createItem(id, overrides = {}) {
  return {
    id,
    type: 'meditation',
    doshas: DOSHAS,
    seasons: SEASONS,
    timeOfDay: TIMES_OF_DAY,
    effects: [],
    locked: false,
    ...overrides,
  };
}

// The first day of Hemanta, at waxing crescent.
const REQUEST = {
  localDate: '2026-11-15',
  timeOfDay: 'morning',
  dosha: 'pitta',
  hemisphere: 'north',
  lifetimeUnlocked: false,
};
// First days of a season, so that no recent pick is excluded.
const FULL_MOON_DATE = '2027-09-15';
const NEW_MOON_DATE = '2026-07-15';

function pickMeditation(items, overrides = {}) {
  return getDailyPick('meditation', { ...REQUEST, items, ...overrides });
}

describe('filter relaxation', () => {
  const otherTime = createItem('other-time', { timeOfDay: ['night'] });
  const otherSeason = createItem('other-season', { seasons: ['grishma'] });
  const otherDosha = createItem('other-dosha', { doshas: ['vata'] });
  const locked = createItem('locked', { locked: true });

  it('relaxes nothing when an item matches', () => {
    expect(
      pickMeditation([otherTime, createItem('match'), otherSeason]).item.id,
    ).toBe('match');
  });

  it('relaxes the time of day before the season', () => {
    expect(pickMeditation([otherSeason, otherTime]).item.id).toBe('other-time');
  });

  it('relaxes the season last', () => {
    expect(pickMeditation([otherDosha, otherSeason, locked]).item.id).toBe(
      'other-season',
    );
  });

  it('never relaxes dosha or access', () => {
    expect(() => pickMeditation([otherDosha, locked])).toThrow(
      'items has no accessible meditation for dosha pitta',
    );
  });

  it('admits every dosha when the user has none', () => {
    expect(pickMeditation([otherDosha], { dosha: null }).item.id).toBe(
      'other-dosha',
    );
  });
});

describe('the moon', () => {
  const items = [
    createItem('plain'),
    createItem('calming', { effects: ['calming'] }),
    createItem('restorative', { effects: ['restorative'] }),
  ];

  it.each([
    [FULL_MOON_DATE, 'calming'],
    [NEW_MOON_DATE, 'restorative'],
  ])('on %s selects the %s item', (localDate, id) => {
    expect(pickMeditation(items, { localDate })).toMatchObject({
      item: { id },
      criteria: ['dosha', 'moon'],
    });
  });
});

describe('criteria', () => {
  it.each([
    ['a seasonal item', { seasons: ['hemanta'] }, {}, ['dosha', 'season']],
    ['a morning item', { timeOfDay: ['morning'] }, {}, ['dosha', 'timeOfDay']],
    ['a relaxed season', { seasons: ['grishma'] }, {}, ['dosha']],
    [
      'the only candidate at full moon',
      { effects: ['calming'] },
      { localDate: FULL_MOON_DATE },
      ['dosha'],
    ],
    ['a user with no dosha', {}, { dosha: null }, []],
  ])(
    'name only what selected %s',
    (_name, itemOverrides, requestOverrides, expectedCriteria) => {
      expect(
        pickMeditation([createItem('item', itemOverrides)], requestOverrides)
          .criteria,
      ).toEqual(expectedCriteria);
    },
  );
});

it('picks the technique for midday at any time of day', () => {
  const items = [
    createItem('morning-breath', { type: 'technique', timeOfDay: ['morning'] }),
    createItem('midday-breath', { type: 'technique', timeOfDay: ['midday'] }),
    ...['meditation', 'recipe', 'wisdom'].map(type =>
      createItem(type, { type }),
    ),
  ];

  expect(getDailyPicks({ ...REQUEST, items }).technique.id).toBe(
    'midday-breath',
  );
});
