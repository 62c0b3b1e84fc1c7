import {
  getSeasonProgress,
  getUpcomingSeasonSpan,
  listUpcomingSeasonSpans,
} from './seasonYear';

describe('getUpcomingSeasonSpan', () => {
  it.each([
    ['hemanta', 'north', '2026-11-15', '2027-01-14'],
    ['shishira', 'north', '2027-01-15', '2027-03-14'],
    ['sharat', 'north', '2027-09-15', '2027-11-14'],
    ['hemanta', 'south', '2027-05-15', '2027-07-14'],
  ])(
    'on 8 January 2027, %s in the %s runs from %s to %s',
    (season, hemisphere, firstDate, lastDate) => {
      expect(getUpcomingSeasonSpan(season, '2027-01-08', hemisphere)).toEqual({
        season,
        firstDate,
        lastDate,
      });
    },
  );
});

describe('listUpcomingSeasonSpans', () => {
  it('starts with the current season and continues in date order', () => {
    const spans = listUpcomingSeasonSpans('2026-01-20', 'south');

    expect(spans.map(span => span.season)).toEqual([
      'varsha',
      'sharat',
      'hemanta',
      'shishira',
      'vasanta',
      'grishma',
    ]);
  });
});

describe('getSeasonProgress', () => {
  it.each([
    ['2026-11-15', 1, 61],
    ['2027-01-14', 61, 61],
    ['2027-03-01', 46, 59],
    ['2028-03-01', 47, 60],
  ])('%s is day %i of %i', (localDate, dayOfSeason, dayCount) => {
    expect(getSeasonProgress(localDate, 'north')).toEqual({
      dayOfSeason,
      dayCount,
    });
  });
});
