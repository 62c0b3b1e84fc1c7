import { getLevelY, listSeasonBands, listTickPercents } from './chartGeometry';

it.each`
  percents    | expected
  ${[8, 71]}  | ${[0, 25, 50, 75]}
  ${[27, 83]} | ${[25, 50, 75, 100]}
  ${[0, 0]}   | ${[0, 25, 50]}
  ${[100]}    | ${[50, 75, 100]}
`('encloses $percents in ticks $expected', ({ percents, expected }) => {
  expect(listTickPercents(percents)).toEqual(expected);
});

it('maps the highest tick to the top of the padded plot', () => {
  const ticks = [25, 50, 75];

  expect(ticks.map(percent => getLevelY(ticks, 120, percent))).toEqual([
    110, 60, 10,
  ]);
});

it('divides the plot between the seasons at the date of the change', () => {
  const timeline = {
    firstDate: '2026-11-05',
    lastDate: '2026-12-15',
    seasonSpans: [
      { season: 'sharat', firstDate: '2026-09-15', lastDate: '2026-11-14' },
      { season: 'hemanta', firstDate: '2026-11-15', lastDate: '2027-01-14' },
    ],
  };

  expect(listSeasonBands(timeline, 254)).toEqual([
    { season: 'sharat', x: 34, width: 60 },
    { season: 'hemanta', x: 94, width: 160 },
  ]);
});
