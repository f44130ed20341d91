import type { TextStyle } from 'react-native';

/** Each name is a face's PostScript name. */
export const fontFamilies = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

// Poppins has no Hangul; fontWeight gives the fallback system font the same weight.
const regular = { fontFamily: fontFamilies.regular, fontWeight: '400' } as const;
const medium = { fontFamily: fontFamilies.medium, fontWeight: '500' } as const;
const semibold = { fontFamily: fontFamilies.semibold, fontWeight: '600' } as const;
const bold = { fontFamily: fontFamilies.bold, fontWeight: '700' } as const;

export const typography = {
  largeTitle: { ...bold, fontSize: 28, lineHeight: 36 },
  sheetTitle: { ...bold, fontSize: 20, lineHeight: 28 },
  section: { ...semibold, fontSize: 17, lineHeight: 22 },
  cardTitle: { ...semibold, fontSize: 16, lineHeight: 22 },
  body: { ...regular, fontSize: 16, lineHeight: 24 },
  bodySmall: { ...regular, fontSize: 14, lineHeight: 21 },
  button: { ...semibold, fontSize: 15, lineHeight: 22 },
  rowTitle: { ...semibold, fontSize: 14, lineHeight: 20 },
  menuItem: { ...medium, fontSize: 15, lineHeight: 22 },
  label: { ...medium, fontSize: 13, lineHeight: 19 },
  caption: { ...regular, fontSize: 12, lineHeight: 17 },
  badge: { ...semibold, fontSize: 11, lineHeight: 16 },
  tabLabel: { ...semibold, fontSize: 10, lineHeight: 14 },
  // Note content and timers use the system font.
  snippet: { fontSize: 14, lineHeight: 20 },
  timer: { fontSize: 17, lineHeight: 22, fontWeight: '600', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The Dynamic Type limit for text in a bar whose height is fixed. */
export const BAR_MAX_FONT_SCALE = 1.3;
/** The Dynamic Type limit for inputs, chips, notices, toasts and the text around a list. */
export const INLINE_MAX_FONT_SCALE = 2;
