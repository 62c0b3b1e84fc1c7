import { StyleSheet } from 'react-native';

/** PostScript names: iOS resolves them from the font, Android from the file name. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
} as const;

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.semiBold, fontSize: 38, lineHeight: 52 },
  screenTitle: { fontFamily: fonts.semiBold, fontSize: 28, lineHeight: 38 },
  question: { fontFamily: fonts.semiBold, fontSize: 21, lineHeight: 29 },
  section: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  quote: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 27 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  reading: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;
