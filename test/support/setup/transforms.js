// Jest's `transform` options. SWC compiles the suite 20 times faster than Babel.
import { fileURLToPath } from "node:url";

import { escapeRegExp } from "es-toolkit";
import expoPreset from "jest-expo/jest-preset.js";

const SOURCE_PATTERN = "\\.[jt]sx?$";
const TEST_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

const JAVASCRIPT = { syntax: "ecmascript", jsx: true };
const TYPESCRIPT = { syntax: "typescript" };
const FLOW = {
  syntax: "flow",
  jsx: true,
  all: true,
  components: true,
  enums: true,
};

/** With `isLazy`, an import loads at its first use, so a test loads only what it runs. */
function createSwcTransform(parser, { isLazy = true } = {}) {
  return [
    "@swc/jest",
    {
      inputSourceMap: false,
      isModule: "unknown",
      jsc: {
        parser,
        transform: {
          react: { runtime: "automatic" },
          // As in Metro. VirtualizedList depends on it.
          useDefineForClassFields: false,
        },
      },
      module: { lazy: isLazy && { patterns: ["."] } },
    },
  ];
}

const EAGER_TRANSFORM = createSwcTransform(JAVASCRIPT, { isLazy: false });

export const NODE_TRANSFORMS = { "\\.js$": EAGER_TRANSFORM };

/** The first pattern that matches a path applies. */
export const APP_TRANSFORMS = {
  // Only Babel compiles Reanimated's worklets.
  "/src/.+/(useRowDrag|ZoomableImage)\\.jsx?$":
    expoPreset.transform[SOURCE_PATTERN],
  // A support module may register Jest hooks as it loads.
  [`^${escapeRegExp(TEST_DIRECTORY)}.+\\.jsx?$`]: EAGER_TRANSFORM,
  // SWC cannot load `export * as` lazily.
  "/zod/v4/(core/index|classic/external)\\.js$": EAGER_TRANSFORM,
  "/node_modules/@?react-native/.+\\.js$": createSwcTransform(FLOW),
  "\\.tsx?$": createSwcTransform(TYPESCRIPT),
  "\\.mjs$": createSwcTransform(JAVASCRIPT),
  [SOURCE_PATTERN]: createSwcTransform(JAVASCRIPT),
};
