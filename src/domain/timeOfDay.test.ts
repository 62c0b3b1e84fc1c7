import { getDoshaPeriod, getRitualDate, getTimeOfDay } from './timeOfDay';

it.each([
  [3, 'night'],
  [4, 'morning'],
  [10, 'morning'],
  [11, 'midday'],
  [16, 'midday'],
  [17, 'night'],
])('hour %i is %s', (hour, expectedTimeOfDay) => {
  expect(getTimeOfDay(hour)).toBe(expectedTimeOfDay);
});

it.each([
  [3, '2026-12-31'],
  [4, '2027-01-01'],
])('at hour %i of 1 January the ritual date is %s', (hour, expectedDate) => {
  expect(getRitualDate('2027-01-01', hour)).toBe(expectedDate);
});

it.each([
  [0, 'pitta'],
  [1, 'pitta'],
  [2, 'vata'],
  [6, 'kapha'],
  [13, 'pitta'],
  [14, 'vata'],
  [21, 'kapha'],
  [22, 'pitta'],
])('hour %i belongs to %s', (hour, expectedDosha) => {
  expect(getDoshaPeriod(hour).dosha).toBe(expectedDosha);
});
