/**
 * Returns the colours that a cover sets over its theme's artwork palette.
 * `waves` run from the farthest to the nearest.
 */
function createPalette(skyTop, skyBottom, sun, accent, ...waves) {
  return { sky: [skyTop, skyBottom], sun, accent, waves };
}

// prettier-ignore
export const lightCovers = {
  "low-mood":          createPalette("#c3c9f3", "#f9dcc6", "#f7c566", "#5560b0", "#b9c0ee", "#8d97dc", "#626dbd"),
  anxiety:             createPalette("#aee0e2", "#e4f0cf", "#f8d47e", "#e58a6f", "#a3dcd3", "#64bbb3", "#2f8f90"),
  stress:              createPalette("#f9cdbb", "#fdebcd", "#f6b261", "#5c7699", "#f5c3a6", "#e59f88", "#bf7470"),
  sleep:               createPalette("#2c3570", "#7a76bd", "#fdf0c8", "#c9c4f4", "#5c62ab", "#414a90", "#2a3270"),
  "thinking-patterns": createPalette("#d2c3f5", "#f8dde4", "#f9cf86", "#6a52bd", "#cfbdf2", "#a993e3", "#7c66c8"),
  relationships:       createPalette("#f4c2d3", "#fde0c8", "#f8c076", "#9a5688", "#f1bccb", "#dc93b0", "#ad6a98"),
  habits:              createPalette("#cbe8cf", "#f9f2cd", "#f6cd62", "#3f8565", "#c3e0a8", "#8cc391", "#539978"),
  "getting-help":      createPalette("#b0d5f3", "#f9e3c9", "#f9d07a", "#dd7468", "#a9d2ec", "#6aabd5", "#357cae"),
};

// prettier-ignore
export const darkCovers = {
  "low-mood":          createPalette("#252c58", "#6b5f86", "#f3cd84", "#aab4e6", "#535b9e", "#3e4683", "#2c3366"),
  anxiety:             createPalette("#14343f", "#3c7273", "#f1dc9c", "#eba48c", "#2f8080", "#226568", "#184b53"),
  stress:              createPalette("#3a2a42", "#95625c", "#f6c383", "#c3cfe6", "#96605f", "#744954", "#523648"),
  sleep:               createPalette("#141a3d", "#454585", "#f6ebc6", "#c9c4f4", "#3b4185", "#2c326c", "#1f2552"),
  "thinking-patterns": createPalette("#2a2352", "#6c5490", "#f4d29a", "#b7a6f2", "#6552a8", "#4d3e8b", "#372d6b"),
  relationships:       createPalette("#38233f", "#8b5672", "#f6c894", "#e3a2c0", "#8b5178", "#6c3e65", "#4d2e52"),
  habits:              createPalette("#183434", "#56795a", "#f1d98a", "#9ed3a0", "#46805f", "#32654f", "#224a41"),
  "getting-help":      createPalette("#152c4c", "#456c92", "#f4d792", "#ec968b", "#35709d", "#275882", "#1b4066"),
};

/** Illustration colours: a seascape, plus the objects drawn in it. */
export const lightArtwork = {
  sky: ["#c6d2f6", "#fcdcbd"],
  sun: "#f9cf78",
  waves: ["#a3d3e1", "#66afc6", "#2a819a"],
  paper: "#ffffff",
  paperShade: "#dde7f3",
  ink: "#14677f",
  accent: "#8a7be6",
  reflection: "#fff6df",
  deepWater: "#14677f",
  cloudOpacity: 0.8,
};

export const darkArtwork = {
  sky: ["#1c2850", "#565289"],
  sun: "#f6dea4",
  waves: ["#3f6f96", "#2a577a", "#1b3f5c"],
  paper: "#eef2f6",
  paperShade: "#b9c7dc",
  ink: "#1d5670",
  accent: "#9488e8",
  reflection: "#f6dea4",
  deepWater: "#15324b",
  cloudOpacity: 0.14,
};

/** Home's seascapes, by part of the day. `text` is readable on their sky. */
export const lightSeascapes = {
  morning: { text: "#0e202f" },
  afternoon: {
    ...lightCovers["getting-help"],
    sky: ["#a9d6f5", "#e6f4f7"],
    text: "#0e202f",
  },
  evening: {
    ...lightCovers["low-mood"],
    sky: ["#d9c2ee", "#fcc9a8"],
    sun: "#f8a968",
    text: "#0e202f",
  },
  night: {
    ...lightCovers.sleep,
    sky: ["#2c3570", "#6f69b2"],
    waves: ["#4b529d", "#394084", "#272e69"],
    cloudOpacity: 0.14,
    text: "#ffffff",
  },
};

export const darkSeascapes = {
  morning: { sky: ["#22305c", "#7a5f78"], text: "#eef2f6" },
  afternoon: { ...darkCovers["getting-help"], text: "#eef2f6" },
  evening: {
    ...darkCovers["low-mood"],
    sky: ["#2f2552", "#87545f"],
    sun: "#f6b47c",
    text: "#eef2f6",
  },
  night: { ...darkCovers.sleep, sky: ["#161c42", "#55529a"], text: "#eef2f6" },
};

export const highContrastArtwork = {
  sky: ["#000000", "#000000"],
  sun: "#ffe600",
  waves: ["#000000", "#000000", "#000000"],
  paper: "#ffffff",
  paperShade: "#ffffff",
  ink: "#000000",
  accent: "#ffe600",
  reflection: "#ffe600",
  deepWater: "#000000",
  cloudOpacity: 1,
  outline: "#ffffff",
};
