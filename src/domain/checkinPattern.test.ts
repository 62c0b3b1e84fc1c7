import { findCheckinPattern } from './checkinPattern';
import { addCalendarDays } from './localDate';
import { getSeason } from './season';
import { getSeededRandom } from './seededRandom';

/** Weekly and newest first. `getDrift` receives the northern season and the index. */
function createHistory(weekCount, getDrift) {
  return Array.from({ length: weekCount }, (_, index) => {
    const localDate = addCalendarDays('2027-01-09', -7 * index);
    return { localDate, drift: getDrift(getSeason(localDate, 'north'), index) };
  });
}

function getAutumnDrift(season) {
  return season === 'sharat' ? 'pitta' : null;
}

it('finds a drift that is concentrated in one season', () => {
  expect(
    findCheckinPattern(createHistory(52, getAutumnDrift), 'north'),
  ).toEqual({
    dosha: 'pitta',
    season: 'sharat',
    driftCount: 9,
    checkinCount: 9,
  });
});

it("names the season of the user's hemisphere", () => {
  const checkins = createHistory(52, getAutumnDrift);

  expect(findCheckinPattern(checkins, 'south').season).toBe('vasanta');
});

it('finds the season in forty years of check-ins', () => {
  const checkins = createHistory(2080, getAutumnDrift);

  expect(findCheckinPattern(checkins, 'north').season).toBe('sharat');
});

it('attributes a year-round drift to no season', () => {
  const checkins = createHistory(52, () => 'vata');

  expect(findCheckinPattern(checkins, 'north')).toEqual({
    dosha: 'vata',
    season: null,
    driftCount: 8,
    checkinCount: 8,
  });
});

it('names no season without another season to compare', () => {
  const checkins = createHistory(6, () => 'vata');

  expect(findCheckinPattern(checkins, 'north').season).toBeNull();
});

it.each([
  ['no check-ins', []],
  ['three drifts', createHistory(3, () => 'vata')],
  ['a balanced year', createHistory(52, () => null)],
  [
    'a drift in only half of the check-ins',
    createHistory(8, (_, index) => (index % 2 === 0 ? 'vata' : null)),
  ],
])('finds nothing in %s', (_description, checkins) => {
  expect(findCheckinPattern(checkins, 'north')).toBeNull();
});

it('names a season in fewer than 5% of years of random drifts', () => {
  const drifts = ['vata', 'pitta', 'kapha', null, null];
  const years = Array.from({ length: 400 }, (_, yearIndex) =>
    createHistory(52, (_season, index) => {
      const random = getSeededRandom(`${yearIndex}:${index}`);
      return drifts[Math.floor(random * drifts.length)];
    }),
  );

  const falsePositives = years.filter(
    checkins => findCheckinPattern(checkins, 'north')?.season,
  );

  expect(falsePositives.length).toBeLessThan(20);
});
