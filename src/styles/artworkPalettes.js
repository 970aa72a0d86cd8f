/**
 * Returns the colours of a seascape. `sky` runs from top to horizon and
 * `waves` from the farthest to the nearest.
 */
function createPalette(skyTop, skyBottom, sun, ...waves) {
  return { sky: [skyTop, skyBottom], sun, waves };
}

// prettier-ignore
export const lightCovers = {
  "low-mood":          createPalette("#dfe2f8", "#fdebd7", "#f7c566", "#b9c0ee", "#8d97dc", "#626dbd"),
  anxiety:             createPalette("#d6f0ee", "#f6f8e4", "#f8d47e", "#a3dcd3", "#64bbb3", "#2f8f90"),
  stress:              createPalette("#fde3d3", "#fff4df", "#f6b261", "#f5c3a6", "#e59f88", "#bf7470"),
  sleep:               createPalette("#2c3570", "#7a76bd", "#fdf0c8", "#5c62ab", "#414a90", "#2a3270"),
  "thinking-patterns": createPalette("#e8dffa", "#fcecee", "#f9cf86", "#cfbdf2", "#a993e3", "#7c66c8"),
  relationships:       createPalette("#fbdfe6", "#fff1e0", "#f8c076", "#f1bccb", "#dc93b0", "#ad6a98"),
  habits:              createPalette("#e1f1dc", "#fcf7dc", "#f6cd62", "#c3e0a8", "#8cc391", "#539978"),
  "getting-help":      createPalette("#d5e9f8", "#fdf2e2", "#f9d07a", "#a9d2ec", "#6aabd5", "#357cae"),
};

// prettier-ignore
export const darkCovers = {
  "low-mood":          createPalette("#252c58", "#6b5f86", "#f3cd84", "#535b9e", "#3e4683", "#2c3366"),
  anxiety:             createPalette("#14343f", "#3c7273", "#f1dc9c", "#2f8080", "#226568", "#184b53"),
  stress:              createPalette("#3a2a42", "#95625c", "#f6c383", "#96605f", "#744954", "#523648"),
  sleep:               createPalette("#141a3d", "#454585", "#f6ebc6", "#3b4185", "#2c326c", "#1f2552"),
  "thinking-patterns": createPalette("#2a2352", "#6c5490", "#f4d29a", "#6552a8", "#4d3e8b", "#372d6b"),
  relationships:       createPalette("#38233f", "#8b5672", "#f6c894", "#8b5178", "#6c3e65", "#4d2e52"),
  habits:              createPalette("#183434", "#56795a", "#f1d98a", "#46805f", "#32654f", "#224a41"),
  "getting-help":      createPalette("#152c4c", "#456c92", "#f4d792", "#35709d", "#275882", "#1b4066"),
};

/** Illustration colours: a seascape, plus the objects drawn in it. */
export const lightArtwork = {
  sky: ["#dfe6f8", "#fdebd5"],
  sun: "#f9cf78",
  waves: ["#b4dbe6", "#6fb5ca", "#2a819a"],
  paper: "#ffffff",
  paperShade: "#dde7f3",
  ink: "#14677f",
  accent: "#8a7be6",
};

export const darkArtwork = {
  sky: ["#1c2850", "#565289"],
  sun: "#f6dea4",
  waves: ["#3f6f96", "#2a577a", "#1b3f5c"],
  paper: "#eef2f6",
  paperShade: "#b9c7dc",
  ink: "#1d5670",
  accent: "#aaa0f5",
};

export const highContrastArtwork = {
  sky: ["#000000", "#000000"],
  sun: "#ffe600",
  waves: ["#000000", "#000000", "#000000"],
  paper: "#ffffff",
  paperShade: "#ffffff",
  ink: "#000000",
  accent: "#ffe600",
  outline: "#ffffff",
};
