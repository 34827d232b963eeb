export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { sm: 10, md: 14, lg: 20, xl: 24, pill: 999 };

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 560;
export const TAB_BAR_HEIGHT = 64;

// How far large text may grow a word that shares its line, and would otherwise break in two.
export const TIGHT_TEXT_SCALE = 1.3;

export const fonts = { heading: 'Montserrat_600SemiBold', figure: 'Montserrat_700Bold' };

export const textStyles = {
  hero: { fontFamily: fonts.figure, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: fonts.figure, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.figure, fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: fonts.figure, fontSize: 22, lineHeight: 28 },
  subtitle: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 23 },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
};

/** From the top of a field to its box, for lining a button up with the box. */
export const FIELD_LABEL_HEIGHT = textStyles.captionStrong.lineHeight + space.xs;
