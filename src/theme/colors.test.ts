import { getContrastRatio } from '../../test/helpers/getContrastRatio';
import { mixColors } from '../components/illustrations/parts/mixColors';
import {
  darkTheme,
  gradients,
  lightTheme,
  onDarkColors,
  playerTheme,
} from './colors';

function listPairsBelow(minRatio, foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds
      .filter(background => getContrastRatio(foreground, background) < minRatio)
      .map(background => `${foreground} on ${background}`),
  );
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones, questionnaire }) => {
  const surfaces = [
    colors.background,
    colors.surface,
    colors.surfaceMuted,
    colors.sheet,
    colors.primaryTint,
    questionnaire.card,
  ];

  it('has legible text on every surface', () => {
    const textColors = [
      colors.textPrimary,
      colors.textBody,
      colors.textMuted,
      colors.primary,
      colors.danger,
      ...Object.values(tones).map(tone => tone.text),
    ];

    expect(listPairsBelow(4.5, textColors, surfaces)).toEqual([]);
  });

  it.each(Object.entries(tones))(
    'has legible text on the %s tint',
    (_toneName, { text, tint }) => {
      expect(
        listPairsBelow(
          4.5,
          [text, colors.textPrimary, colors.textBody, colors.textMuted],
          [tint],
        ),
      ).toEqual([]);
    },
  );

  it('has legible text on the primary colour', () => {
    expect(
      getContrastRatio(colors.onPrimary, colors.primary),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it("has legible text on the questionnaire's background", () => {
    expect(
      listPairsBelow(
        4.5,
        [colors.textPrimary, colors.textBody, colors.primary],
        questionnaire.gradient,
      ),
    ).toEqual([]);
  });

  it('has visible control outlines', () => {
    expect(
      listPairsBelow(
        3,
        [colors.controlBorder],
        [colors.surface, questionnaire.card],
      ),
    ).toEqual([]);
  });
});

it('has legible labels on the button gradient', () => {
  expect(listPairsBelow(4.5, [onDarkColors.text], gradients.button)).toEqual(
    [],
  );
});

it('has legible text on the dark gradients', () => {
  // The hero's last stop is its bottom right corner, which holds no text.
  const backgrounds = [
    ...gradients.hero.slice(0, -1),
    ...gradients.quote,
    ...gradients.nightSky,
    ...gradients.player,
  ];

  expect(
    listPairsBelow(
      4.5,
      [onDarkColors.text, onDarkColors.textSecondary, onDarkColors.accent],
      backgrounds,
    ),
  ).toEqual([]);
});

it('has legible labels on the highlight colour', () => {
  expect(
    getContrastRatio(onDarkColors.onHighlight, onDarkColors.highlight),
  ).toBeGreaterThanOrEqual(4.5);
});

it.each(['surface', 'primaryTint'])(
  "has legible text on the player's translucent white %s",
  tokenName => {
    const { colors } = playerTheme;
    const opacity = parseFloat(
      colors[tokenName].replace('rgba(255, 255, 255, ', ''),
    );
    const backgrounds = gradients.player.map(color =>
      mixColors(color, '#FFFFFF', opacity),
    );

    expect(
      listPairsBelow(
        4.5,
        [colors.textPrimary, colors.textBody, colors.textMuted, colors.primary],
        backgrounds,
      ),
    ).toEqual([]);
  },
);
