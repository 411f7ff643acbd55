// Android does not map `fontWeight` to a loaded font, so the family selects the weight.
export const FONT_FAMILY = { regular: 'MPLUS1p-Regular', bold: 'MPLUS1p-Bold' };

function createTextStyle(weight, fontSize, lineHeight) {
  return {
    fontFamily: FONT_FAMILY[weight],
    fontWeight: 'normal',
    fontSize,
    lineHeight,
    letterSpacing: 0,
  };
}

/**
 * Paper's type scale. `display…`, `headline…`, `title…` and `label…` are bold; the rest are
 * regular.
 */
export const TEXT_VARIANTS = {
  default: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal', letterSpacing: 0 },
  displayLarge: createTextStyle('bold', 40, 50),
  displayMedium: createTextStyle('bold', 34, 42),
  displaySmall: createTextStyle('bold', 28, 38),
  headlineLarge: createTextStyle('bold', 26, 34),
  headlineMedium: createTextStyle('bold', 24, 32),
  headlineSmall: createTextStyle('bold', 20, 28),
  titleLarge: createTextStyle('bold', 18, 24),
  titleMedium: createTextStyle('bold', 16, 22),
  titleSmall: createTextStyle('bold', 15, 21),
  labelLarge: createTextStyle('bold', 14, 20),
  labelMedium: createTextStyle('bold', 12, 17),
  labelSmall: createTextStyle('bold', 11, 15),
  bodyLarge: createTextStyle('regular', 15, 22),
  bodyMedium: createTextStyle('regular', 14, 20),
  bodySmall: createTextStyle('regular', 13, 19),
  caption: createTextStyle('regular', 12, 17),
  captionSmall: createTextStyle('regular', 11, 15),
};
