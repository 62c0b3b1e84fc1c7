import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ThemeColors } from '../theme/colors';
import { typography, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  /** Overrides the variant's colour. */
  color?: string;
  align?: 'center' | 'right';
}

const COLOR_TOKENS: Record<TextVariant, keyof ThemeColors> = {
  display: 'textPrimary',
  screenTitle: 'textPrimary',
  question: 'textPrimary',
  section: 'textPrimary',
  quote: 'textPrimary',
  cardTitle: 'textPrimary',
  reading: 'textBody',
  body: 'textBody',
  bodyMedium: 'textPrimary',
  detail: 'textMuted',
  caption: 'textMuted',
  label: 'textPrimary',
  overline: 'primary',
};

/** Titles scale less than body text, as the systems' own do, so that a word fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  screenTitle: 1.4,
  question: 1.6,
};

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: color ?? colors[COLOR_TOKENS[variant]], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
