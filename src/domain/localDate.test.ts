import { addCalendarDays, countDaysBetween } from './localDate';

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-11-06', 2, '2027-11-08'],
])('%s plus %i days is %s', (localDate, dayCount, expectedDate) => {
  expect(addCalendarDays(localDate, dayCount)).toBe(expectedDate);
});

it.each([
  ['2027-03-10', '2027-03-17', 7],
  ['2028-01-01', '2029-01-01', 366],
  ['2027-01-08', '2027-01-06', -2],
])('from %s to %s is %i days', (startDate, endDate, expectedCount) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expectedCount);
});
