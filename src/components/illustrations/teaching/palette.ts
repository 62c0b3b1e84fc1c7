import { onDarkColors } from '../../../theme/colors';

export const palette = {
  backdrop: '#17634F',
  halo: '#1F715B',
  shadow: '#0D4A3C',
  hair: '#07261F',
  skin: onDarkColors.highlight,
  hand: '#FBEBCB',
  skinShade: '#F0DDB8',
  skinLine: '#C49F66',
  lips: '#DE9A80',
  tongue: '#F0B0A0',
  mouth: '#70382F',
  teeth: '#FFFFFF',
  shirt: '#5DAE93',
  trousers: '#A9D6C2',
  trousersShade: '#86C3AB',
  /** Deeper than `accent`, to stay legible where it crosses skin. */
  arrow: '#E9AC45',
  accent: onDarkColors.accent,
} as const;
