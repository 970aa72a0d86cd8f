export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 28, pill: 999 };

/** Minimum width and height of a control, in points. */
export const MIN_TOUCH_TARGET = 44;

/** Minimum height of a button or a field, in points. */
export const CONTROL_HEIGHT = 48;

/** Text in a bar that does not scroll must leave room for the content. */
export const MAX_BAR_TEXT_SCALE = 1.3;

/** One family per weight: Android ignores `fontWeight` on a loaded font. */
export const fontFamilies = {
  regular: "Inter_400Regular",
  italic: "Inter_400Regular_Italic",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
};

const { regular, medium, semibold } = fontFamilies;

function createTextStyle(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display: createTextStyle(semibold, 36, 42, -0.8),
  title: createTextStyle(semibold, 28, 34, -0.5),
  heading: createTextStyle(semibold, 20, 26, -0.3),
  article: createTextStyle(regular, 17, 27),
  body: createTextStyle(regular, 16, 24),
  bodyStrong: createTextStyle(semibold, 16, 24),
  label: createTextStyle(medium, 14, 20),
  labelStrong: createTextStyle(semibold, 14, 20),
  bodySmall: createTextStyle(regular, 14, 20),
  caption: createTextStyle(regular, 12, 18),
  captionStrong: createTextStyle(semibold, 12, 18),
};
