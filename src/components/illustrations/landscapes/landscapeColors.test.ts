import { getContrastRatio } from '../../../../test/helpers/getContrastRatio';
import { SEASONS, TIMES_OF_DAY } from '../../../types/ayurveda';
import { getLandColor, SKY_COLORS } from './landscapeColors';

describe.each(SEASONS)('white text on the %s landscape', season => {
  it.each(TIMES_OF_DAY)('has 4.5:1 contrast on the %s sky', timeOfDay => {
    const [zenith, lower] = SKY_COLORS[season][timeOfDay];

    expect(getContrastRatio('#FFFFFF', zenith)).toBeGreaterThanOrEqual(4.5);
    expect(getContrastRatio('#FFFFFF', lower)).toBeGreaterThanOrEqual(4.5);
  });

  it('has 4.5:1 contrast on the brightest land colour at night', () => {
    const landColor = getLandColor('#FFFFFF', season, 'night');

    expect(getContrastRatio('#FFFFFF', landColor)).toBeGreaterThanOrEqual(4.5);
  });
});
