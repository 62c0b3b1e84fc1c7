import type { Dosha } from '../types/ayurveda';

/** A colour family: a solid fill, a pale tint, and text that is legible on the tint. */
interface Tone {
  fill: string;
  tint: string;
  text: string;
}

export type ToneName = Dosha | 'primary' | 'neutral' | 'danger';

export interface ThemeColors {
  primary: string;
  primaryTint: string;
  primaryBorder: string;
  onPrimary: string;
  background: string;
  surface: string;
  surfaceMuted: string;
  /** A bottom sheet's surface, which is opaque in every theme. */
  sheet: string;
  border: string;
  /** Outline of radio buttons, checkboxes and switches. */
  controlBorder: string;
  textPrimary: string;
  textBody: string;
  textMuted: string;
  danger: string;
}

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  tones: Record<ToneName, Tone>;
  questionnaire: {
    gradient: readonly [string, string];
    card: string;
    track: string;
  };
  shadows: { card: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    primary: '#0D614E',
    primaryTint: '#E8F3EF',
    primaryBorder: '#9FC8BB',
    onPrimary: '#FFFFFF',
    background: '#FDFDFB',
    surface: '#FFFFFF',
    surfaceMuted: '#F0F3F4',
    sheet: '#FFFFFF',
    border: '#E6ECEA',
    controlBorder: '#7F918B',
    textPrimary: '#0F172A',
    textBody: '#475569',
    textMuted: '#5B6B7F',
    danger: '#B91C1C',
  },
  tones: {
    primary: { fill: '#0D614E', tint: '#E8F3EF', text: '#0D614E' },
    neutral: { fill: '#5B6B7F', tint: '#F0F3F7', text: '#475569' },
    danger: { fill: '#B91C1C', tint: '#FDECEC', text: '#B91C1C' },
    vata: { fill: '#3D8B6E', tint: '#E7F4EE', text: '#23684F' },
    pitta: { fill: '#E89A3C', tint: '#FFF3E5', text: '#94500A' },
    kapha: { fill: '#4A7DB5', tint: '#E8F0F8', text: '#2F5F94' },
  },
  questionnaire: {
    gradient: ['#F7F1E6', '#EDE4D6'],
    card: '#FFFDF8',
    track: '#E0D5C3',
  },
  shadows: {
    card: '0 8px 20px rgba(13, 97, 78, 0.08)',
    floating: '0 6px 20px rgba(15, 23, 42, 0.14)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    primary: '#6FD0B2',
    primaryTint: '#17362E',
    primaryBorder: '#37705F',
    onPrimary: '#0A1714',
    background: '#0A1714',
    surface: '#12231F',
    surfaceMuted: '#1B302A',
    sheet: '#152823',
    border: '#223832',
    controlBorder: '#6B857C',
    textPrimary: '#EEF5F1',
    textBody: '#BCCCC5',
    textMuted: '#9BB0A8',
    danger: '#FCA5A5',
  },
  tones: {
    primary: { fill: '#6FD0B2', tint: '#17362E', text: '#6FD0B2' },
    neutral: { fill: '#9BB0A8', tint: '#1F302C', text: '#BCCCC5' },
    danger: { fill: '#FCA5A5', tint: '#3B1D1D', text: '#FCA5A5' },
    vata: { fill: '#58B48F', tint: '#16362B', text: '#8AD8B7' },
    pitta: { fill: '#E89A3C', tint: '#3A2A14', text: '#F5BE7A' },
    kapha: { fill: '#6C9FD8', tint: '#1A2C44', text: '#A3C6F0' },
  },
  questionnaire: {
    gradient: ['#14211C', '#0A1714'],
    card: '#162924',
    track: '#263D36',
  },
  shadows: {
    card: '0 8px 20px rgba(0, 0, 0, 0.25)',
    floating: '0 6px 20px rgba(0, 0, 0, 0.45)',
  },
};

/** Colours on heroes, artwork and players, which are dark in both themes. */
export const onDarkColors = {
  text: '#FFFFFF',
  textSecondary: '#DDEEE7',
  accent: '#F5D08A',
  surface: 'rgba(255, 255, 255, 0.07)',
  control: 'rgba(255, 255, 255, 0.14)',
  chip: 'rgba(4, 26, 21, 0.5)',
  track: 'rgba(255, 255, 255, 0.18)',
  highlight: '#FFF7E4',
  onHighlight: '#0F3D34',
  backdrop: 'rgba(4, 15, 12, 0.6)',
} as const;

const PLAYER_TONE: Tone = {
  fill: onDarkColors.accent,
  tint: onDarkColors.surface,
  text: onDarkColors.accent,
};

/** Translucent surfaces and a gold accent, which suit any player's background. */
export const playerTheme: Theme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    primary: onDarkColors.accent,
    primaryTint: onDarkColors.control,
    onPrimary: onDarkColors.onHighlight,
    surface: onDarkColors.surface,
    border: onDarkColors.control,
    controlBorder: darkTheme.colors.textMuted,
    textBody: onDarkColors.textSecondary,
    textMuted: onDarkColors.textSecondary,
  },
  tones: { ...darkTheme.tones, primary: PLAYER_TONE, pitta: PLAYER_TONE },
};

export const gradients = {
  hero: ['#0F3D34', '#0D614E', '#14937A'],
  button: ['#0D614E', '#11806A'],
  quote: ['#0F3D34', '#0D614E'],
  nightSky: ['#0A2230', '#1D4757'],
  player: ['#0B342B', '#0D4A3C', '#08241E'],
} as const;
