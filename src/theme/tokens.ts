import type { TextStyle } from 'react-native';

/** One family name per weight. Android falls back to the system font if `fontWeight` is also set. */
export const FONTS = {
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
};

export const TEXT_VARIANTS = {
  screenTitle: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  headline: { fontFamily: FONTS.extraBold, fontSize: 27, lineHeight: 32, letterSpacing: -0.5 },
  editorTitle: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  barTitle: { fontFamily: FONTS.extraBold, fontSize: 17.5, lineHeight: 22 },
  row: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONTS.bold, fontSize: 14.5, lineHeight: 20 },
  secondary: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.extraBold,
    fontSize: 12.5,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest font scale for text that is already large or sits in a bar of fixed size. */
export const CHROME_MAX_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 };

export const RADII = { header: 32, card: 22, tile: 12, badge: 8, capsule: 999 };

export const TOUCH_TARGET = 48;

export const TAB_BAR_HEIGHT = 68;

export const DURATIONS_MS = { fast: 150, normal: 200, slow: 250 };
