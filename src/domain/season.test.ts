import { getSeason, getSeasonJunction, getSeasonSpan } from './season';

it.each([
  ['north', '01', 'hemanta', 'shishira'],
  ['north', '03', 'shishira', 'vasanta'],
  ['north', '05', 'vasanta', 'grishma'],
  ['north', '07', 'grishma', 'varsha'],
  ['north', '09', 'varsha', 'sharat'],
  ['north', '11', 'sharat', 'hemanta'],
  ['south', '01', 'grishma', 'varsha'],
  ['south', '03', 'varsha', 'sharat'],
  ['south', '05', 'sharat', 'hemanta'],
  ['south', '07', 'hemanta', 'shishira'],
  ['south', '09', 'shishira', 'vasanta'],
  ['south', '11', 'vasanta', 'grishma'],
])(
  'in the %s, the 15th of month %s changes %s to %s',
  (hemisphere, month, ...expectedSeasons) => {
    const seasons = [14, 15].map(day =>
      getSeason(`2027-${month}-${day}`, hemisphere),
    );

    expect(seasons).toEqual(expectedSeasons);
  },
);

it('spans the new year in Hemanta', () => {
  expect(getSeasonSpan('2027-01-08', 'north')).toEqual({
    season: 'hemanta',
    firstDate: '2026-11-15',
    lastDate: '2027-01-14',
  });
});

it.each(['2027-01-08', '2027-01-21'])('%s is in the junction', localDate => {
  expect(getSeasonJunction(localDate, 'north')).toEqual({
    outgoingSeason: 'hemanta',
    incomingSeason: 'shishira',
    changeDate: '2027-01-15',
  });
});

it.each(['2027-01-07', '2027-01-22'])(
  '%s is outside the junction',
  localDate => {
    expect(getSeasonJunction(localDate, 'north')).toBeNull();
  },
);
