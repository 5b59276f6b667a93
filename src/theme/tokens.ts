import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { thumbnail: 8, card: 12, sheet: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;

/** Each value is both a file name (Android) and a PostScript name (iOS). */
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  serif: 'Newsreader-SemiBold',
  serifItalic: 'Newsreader-Italic',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  serifLarge: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 40 },
  serifMedium: { fontFamily: fonts.serif, fontSize: 26, lineHeight: 32 },
  serifSmall: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 24 },
  quotation: { fontFamily: fonts.serifItalic, fontSize: 21, lineHeight: 28 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
