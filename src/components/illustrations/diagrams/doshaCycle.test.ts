import { SEASONS } from '../../../types/ayurveda';
import { getDoshaLevel } from './doshaCycle';

describe('getDoshaLevel', () => {
  it.each([
    ['kapha', 'vasanta'],
    ['vata', 'varsha'],
    ['pitta', 'sharat'],
  ])('is highest for %s in %s', (dosha, expectedSeason) => {
    const levels = SEASONS.map((_, index) => getDoshaLevel(dosha, index));

    expect(SEASONS[levels.indexOf(Math.max(...levels))]).toBe(expectedSeason);
  });

  it('is continuous where the year wraps', () => {
    expect(getDoshaLevel('kapha', 5.4999)).toBeCloseTo(
      getDoshaLevel('kapha', 5.5),
    );
  });
});
