import { getMoonPhase, getNextMoonDate } from './moon';

it.each([
  ['2024-04-08', 'new'],
  ['2026-08-12', 'new'],
  ['1999-08-11', 'new'],
  ['2025-03-14', 'full'],
  ['2026-03-03', 'full'],
])('the eclipse of %s is at %s moon', (localDate, expectedPhase) => {
  expect(getMoonPhase(localDate)).toBe(expectedPhase);
});

it.each([
  ['2000-01-10', 'waxingCrescent'],
  ['2000-01-14', 'firstQuarter'],
  ['2000-01-18', 'waxingGibbous'],
  ['2000-01-25', 'waningGibbous'],
  ['2000-01-29', 'lastQuarter'],
  ['2000-02-01', 'waningCrescent'],
  ['2000-02-04', 'new'],
])('%s is %s', (localDate, expectedPhase) => {
  expect(getMoonPhase(localDate)).toBe(expectedPhase);
});

it.each([
  ['2000-01-06', 'new', '2000-01-06'],
  ['2000-01-07', 'new', '2000-02-05'],
  ['2000-01-07', 'full', '2000-01-21'],
])('from %s the next %s moon is on %s', (localDate, phase, expectedDate) => {
  expect(getNextMoonDate(localDate, phase)).toBe(expectedDate);
});
