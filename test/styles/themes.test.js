import { getMoodColor, themes, tones } from "#styles/themes";

const MIN_TEXT_RATIO = 4.5;
const MIN_GRAPHIC_RATIO = 3;

/** Returns the WCAG 2 relative luminance of a `#rrggbb` colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9a-f]{2}/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getLowestRatio(foreground, backgrounds) {
  return Math.min(
    ...backgrounds.map((background) =>
      getContrastRatio(foreground, background),
    ),
  );
}

test("calculates the contrast ratios that WCAG defines", () => {
  expect(getContrastRatio("#000000", "#ffffff")).toBeCloseTo(21);
  expect(getContrastRatio("#767676", "#ffffff")).toBeCloseTo(4.54);
});

describe.each(Object.values(themes))("$name theme", (theme) => {
  const { colors } = theme;
  const backgrounds = [
    ...colors.backgroundGradient,
    colors.background,
    colors.surface,
    ...Object.values(tones).map(({ tint }) => colors[tint]),
  ];

  test.each(Object.entries(theme.seascapes))(
    "the greeting is readable on the %s sky",
    (_dayPart, seascape) => {
      const { text, sky } = { ...theme.artwork, ...seascape };

      expect(getLowestRatio(text, sky)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
    },
  );

  test.each([
    "text",
    "secondaryText",
    "primary",
    "accent",
    "danger",
    "success",
  ])("%s passes AA on every background and tint", (colorName) => {
    expect(
      getLowestRatio(colors[colorName], backgrounds),
    ).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  test.each([
    ["onPrimary", "primary"],
    ["onPrimary", "danger"],
    ["onPrimary", "accent"],
    ["onPrimary", "success"],
    ["placeholder", "surface"],
    ["onSelection", "selection"],
    ["onInverseSurface", "inverseSurface"],
    ["inversePrimary", "inverseSurface"],
  ])("%s passes AA on %s", (foregroundName, backgroundName) => {
    expect(
      getContrastRatio(colors[foregroundName], colors[backgroundName]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  test("onMood passes AA on every mood colour", () => {
    expect(getLowestRatio(colors.onMood, colors.mood)).toBeGreaterThanOrEqual(
      MIN_TEXT_RATIO,
    );
  });

  test("inputBorder passes AA for graphics on every background", () => {
    expect(
      getLowestRatio(colors.inputBorder, backgrounds),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_RATIO);
  });
});

test.each(["dark", "highContrast"])(
  "the %s theme defines every colour and cover of the light theme",
  (themeName) => {
    const { colors, covers } = themes[themeName];

    expect(Object.keys(colors)).toEqual(Object.keys(themes.light.colors));
    expect(Object.keys(covers)).toEqual(Object.keys(themes.light.covers));
  },
);

test.each([
  [1, 0],
  [2, 0],
  [3, 1],
  [6.4, 2],
  [6.5, 3],
  [10, 4],
])("maps mood %d to colour index %d", (mood, expectedIndex) => {
  expect(getMoodColor(themes.light, mood)).toBe(
    themes.light.colors.mood[expectedIndex],
  );
});
