import { getContrastRatio } from '../../test/helpers/getContrastRatio';
import { darkTheme, onDarkColors } from './colors';
import { trackColors } from './trackColors';

describe('trackColors', () => {
  it.each([
    onDarkColors.textSecondary,
    onDarkColors.accent,
    darkTheme.colors.danger,
  ])('gives %s text a contrast of at least 4.5', textColor => {
    const ratios = Object.values(trackColors).map(color =>
      getContrastRatio(textColor, color),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
