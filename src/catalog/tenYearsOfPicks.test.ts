import { listSeasonPicks } from '../domain/dailyPick';
import { listDates } from '../domain/localDate';
import { getFavouredEffect, getMoonPhase } from '../domain/moon';
import { getSeasonSpan } from '../domain/season';
import { DOSHAS } from '../types/ayurveda';
import { listItems } from './queries';

const DATES = listDates('2027-01-15', 3653);
const SEASON_LAST_DATES = [
  ...new Set(
    DATES.map(localDate => getSeasonSpan(localDate, 'north').lastDate),
  ),
];
const PICK_SLOTS = {
  technique: ['technique', 'midday'],
  recipe: ['recipe', 'morning'],
  wisdom: ['wisdom', 'morning'],
  morningMeditation: ['meditation', 'morning'],
  middayMeditation: ['meditation', 'midday'],
  nightMeditation: ['meditation', 'night'],
};

function listPicks([type, timeOfDay], dosha, lifetimeUnlocked) {
  const request = {
    items: listItems(type),
    timeOfDay,
    dosha,
    hemisphere: 'north',
    lifetimeUnlocked,
  };
  return SEASON_LAST_DATES.flatMap(localDate =>
    listSeasonPicks(type, { ...request, localDate }),
  ).map(pick => pick.item);
}

function getRepeatShare(picks, dayCount) {
  const repeats = picks.filter((item, index) =>
    picks.slice(Math.max(0, index - dayCount), index).includes(item),
  );
  return repeats.length / picks.length;
}

function getFavouredShare(picks) {
  const effects = DATES.map(localDate =>
    getFavouredEffect(getMoonPhase(localDate)),
  );
  return (
    picks.filter((item, index) => item.effects.includes(effects[index]))
      .length / effects.filter(Boolean).length
  );
}

describe.each([...DOSHAS, null])('ten years of picks for dosha %s', dosha => {
  const free = {};
  const lifetime = {};

  beforeAll(() => {
    for (const [name, slot] of Object.entries(PICK_SLOTS)) {
      free[name] = listPicks(slot, dosha, false);
      lifetime[name] = listPicks(slot, dosha, true);
    }
  });

  it('give a free user nothing locked', () => {
    expect(
      Object.values(free)
        .flat()
        .filter(item => item.locked),
    ).toEqual([]);
  });

  it('include no forceful technique', () => {
    expect(
      [...free.technique, ...lifetime.technique].filter(item =>
        ['kapalabhati', 'bhastrika'].includes(item.id),
      ),
    ).toEqual([]);
  });

  it("never equal yesterday's where the pool has three or more items", () => {
    const sequences = [
      free.technique,
      free.recipe,
      free.wisdom,
      ...Object.values(lifetime),
    ];

    expect(Math.max(...sequences.map(picks => getRepeatShare(picks, 1)))).toBe(
      0,
    );
  });

  it('repeat under 4% of lifetime recipes within 7 days', () => {
    expect(getRepeatShare(lifetime.recipe, 7)).toBeLessThan(0.04);
  });

  it.each([
    ['recipe', 0.6],
    ['wisdom', 0.9],
  ])(
    'give the %s the favoured effect on a share of at least %d of full and new moons',
    (name, minShare) => {
      expect(getFavouredShare(lifetime[name])).toBeGreaterThanOrEqual(minShare);
    },
  );
});
