import { mapValues } from "es-toolkit";

import {
  darkArtwork,
  darkCovers,
  darkSeascapes,
  highContrastArtwork,
  lightArtwork,
  lightCovers,
  lightSeascapes,
} from "#styles/artworkPalettes";

const MOOD_COLORS = ["#aab4e6", "#a9cfe8", "#a8ddd0", "#d5e6a3", "#f9d889"];

const light = {
  name: "light",
  isDark: false,
  borderWidth: 1,
  shadows: {
    card: "0 2px 10px rgba(14, 32, 47, 0.05)",
    floating: "0 8px 24px rgba(14, 32, 47, 0.2)",
  },
  colors: {
    backgroundGradient: ["#fdf6ef", "#eef3fb", "#dcecf3"],
    background: "#fdf6ef",
    surface: "#ffffff",
    surfaceMuted: "#eef3f9",
    surfaceBorder: "#dfe8f3",
    text: "#0e202f",
    secondaryText: "#4f5d73",
    placeholder: "#647389",
    primary: "#14677f",
    onPrimary: "#ffffff",
    primaryTint: "#d9eef4",
    accent: "#5b45d6",
    accentTint: "#ebe8fc",
    danger: "#b83232",
    dangerTint: "#fdeceb",
    success: "#2f6e4a",
    successTint: "#e1f3e8",
    selection: "#d9eef4",
    onSelection: "#14677f",
    inputBorder: "#6f7f95",
    chipBorder: "#cbd7e6",
    tintBorder: "rgba(14, 32, 47, 0.08)",
    inverseSurface: "#0e202f",
    onInverseSurface: "#ffffff",
    inversePrimary: "#9fdcec",
    scrim: "rgba(14, 32, 47, 0.45)",
    mood: MOOD_COLORS,
    onMood: "#0e202f",
  },
  artwork: lightArtwork,
  covers: lightCovers,
  seascapes: lightSeascapes,
};

const dark = {
  name: "dark",
  isDark: true,
  borderWidth: 1,
  shadows: {
    card: "0 2px 10px rgba(0, 0, 0, 0.18)",
    floating: "0 8px 24px rgba(0, 0, 0, 0.45)",
  },
  colors: {
    backgroundGradient: ["#0f1728", "#10202f"],
    background: "#0f1728",
    surface: "#1a2740",
    surfaceMuted: "#22314e",
    surfaceBorder: "#2b3b5a",
    text: "#eef2f6",
    secondaryText: "#a9b7c6",
    placeholder: "#93a3b8",
    primary: "#7cc7dc",
    onPrimary: "#0f1728",
    primaryTint: "#1d3c50",
    accent: "#aaa0f5",
    accentTint: "#2e2f5e",
    danger: "#ff9c94",
    dangerTint: "#3d2735",
    success: "#86d3a5",
    successTint: "#1b3c3a",
    selection: "#1d3c50",
    onSelection: "#7cc7dc",
    inputBorder: "#8194ad",
    chipBorder: "#3a4c6e",
    tintBorder: "transparent",
    inverseSurface: "#eef2f6",
    onInverseSurface: "#0f1728",
    inversePrimary: "#14677f",
    scrim: "rgba(3, 7, 15, 0.68)",
    mood: MOOD_COLORS,
    onMood: "#0e202f",
  },
  artwork: darkArtwork,
  covers: darkCovers,
  seascapes: darkSeascapes,
};

const BLACK = "#000000";
const WHITE = "#ffffff";
const YELLOW = "#ffe600";

const highContrast = {
  name: "highContrast",
  isDark: true,
  borderWidth: 2,
  shadows: {},
  colors: {
    backgroundGradient: [BLACK, BLACK],
    background: BLACK,
    surface: BLACK,
    surfaceMuted: BLACK,
    surfaceBorder: WHITE,
    text: WHITE,
    secondaryText: WHITE,
    placeholder: "#b3b3b3",
    primary: YELLOW,
    onPrimary: BLACK,
    primaryTint: BLACK,
    accent: WHITE,
    accentTint: BLACK,
    danger: YELLOW,
    dangerTint: BLACK,
    success: WHITE,
    successTint: BLACK,
    selection: YELLOW,
    onSelection: BLACK,
    inputBorder: WHITE,
    chipBorder: WHITE,
    // Tints equal the background here, so tinted shapes need an outline.
    tintBorder: WHITE,
    inverseSurface: WHITE,
    onInverseSurface: BLACK,
    inversePrimary: BLACK,
    scrim: "rgba(0, 0, 0, 0.85)",
    mood: MOOD_COLORS.map(() => WHITE),
    onMood: BLACK,
  },
  artwork: highContrastArtwork,
  covers: mapValues(lightCovers, () => highContrastArtwork),
  seascapes: mapValues(lightSeascapes, () => ({
    text: highContrastArtwork.paper,
  })),
};

export const themes = { light, dark, highContrast };

/** Returns the fill for a `mood` from 1 to 10. A mean such as 6.4 is rounded. */
export function getMoodColor(theme, mood) {
  return theme.colors.mood[Math.ceil(Math.round(mood) / 2) - 1];
}

/** The foreground and background colour names of each badge and notice tone. */
export const tones = {
  neutral: { color: "secondaryText", tint: "surfaceMuted" },
  info: { color: "primary", tint: "primaryTint" },
  primary: { color: "primary", tint: "primaryTint" },
  accent: { color: "accent", tint: "accentTint" },
  danger: { color: "danger", tint: "dangerTint" },
  success: { color: "success", tint: "successTint" },
};

/** Returns the background and border style of a shape tinted with `tone`. */
export function getTintStyle(theme, tone) {
  return {
    backgroundColor: theme.colors[tones[tone].tint],
    borderColor: theme.colors.tintBorder,
    borderWidth: theme.borderWidth,
  };
}
