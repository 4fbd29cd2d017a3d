export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { sm: 8, md: 12, card: 16, pill: 999 };

export const PRESSED_STYLE = { opacity: 0.6 };

export const TOUCH_TARGET_DP = 44;
export const BUTTON_HEIGHT_DP = 48;

export const CONTENT_COLUMN_STYLE = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 760,
  paddingHorizontal: SPACING.lg,
};

// Each family is the PostScript name and the file name of one weight, which both platforms resolve.
export const FONTS = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semiBold: 'IBMPlexSans-SemiBold',
  mono: 'IBMPlexMono-Regular',
};

// The advance of a digit in both typefaces, and the offset that centers a digit vertically, in ems.
export const DIGIT_WIDTH_EM = 0.6;
export const BASELINE_OFFSET_EM = 0.35;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  input: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  number: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 20 },
  largeNumber: { fontFamily: FONTS.mono, fontSize: 20, lineHeight: 26 },
  equation: { fontFamily: FONTS.regular, fontSize: 20, lineHeight: 32 },
};
