import { systemClock } from './systemClock';

// An ISO date and time without an offset is parsed in the system's time zone.
const LOCAL_TIMES = [
  ['2027-01-01T00:00', { localDate: '2027-01-01', hour: 0, minute: 0 }],
  ['2027-07-04T06:30', { localDate: '2027-07-04', hour: 6, minute: 30 }],
  ['2027-12-31T23:59', { localDate: '2027-12-31', hour: 23, minute: 59 }],
  ['2028-02-29T12:05', { localDate: '2028-02-29', hour: 12, minute: 5 }],
];

afterEach(() => jest.useRealTimers());

it('reads the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(systemClock.getNowMs()).toBe(1_800_000_000_000);
});

it.each(LOCAL_TIMES)('converts %s to a local time', (isoText, localTime) => {
  expect(systemClock.toLocalTime(Date.parse(isoText))).toEqual(localTime);
});

it.each(LOCAL_TIMES)('converts %s to a timestamp', (isoText, localTime) => {
  expect(systemClock.toTimestampMs(localTime)).toBe(Date.parse(isoText));
});
