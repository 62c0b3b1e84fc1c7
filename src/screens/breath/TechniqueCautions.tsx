import type { ReactElement } from 'react';
import { Cautions } from '../../components/Cautions';
import { darkTheme, onDarkColors, type Theme } from '../../theme/colors';
import { ThemeOverrideContext } from '../../theme/useTheme';
import type { Technique } from '../../types/content';

interface Props {
  technique: Technique;
}

// The dark theme's brown tint clashes with the player's green background.
const CAUTIONS_THEME: Theme = {
  ...darkTheme,
  colors: { ...darkTheme.colors, textBody: onDarkColors.textSecondary },
  tones: {
    ...darkTheme.tones,
    pitta: {
      fill: onDarkColors.accent,
      tint: onDarkColors.chip,
      text: onDarkColors.accent,
    },
  },
};

export function TechniqueCautions({ technique }: Props): ReactElement {
  return (
    <ThemeOverrideContext value={CAUTIONS_THEME}>
      <Cautions cautions={technique.cautions} />
    </ThemeOverrideContext>
  );
}
