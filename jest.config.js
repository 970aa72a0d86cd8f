import { fileURLToPath } from "node:url";

import { escapeRegExp } from "es-toolkit";
import expoPreset from "jest-expo/jest-preset.js";

import { listBatchedFiles } from "./test/batches/listBatchedFiles.js";
import {
  APP_TRANSFORMS,
  NODE_TRANSFORMS,
} from "./test/support/setup/transforms.js";

// Without this, Expo replaces Node's fetch with a mock of its native one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// Metro would inline this value.
process.env.EXPO_OS = "ios";
// Rendering allocates short-lived objects, so workers get a larger young heap.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ""}`;

const SERVER_TESTS = "<rootDir>/test/(rules|functions|admin|project)/";
const ESM_PACKAGES = [
  "es-toolkit",
  "libphonenumber-js",
  "zod",
  "firebase",
  "@firebase",
  "lucide-react-native",
  "gifted-charts-core",
  "react-error-boundary",
  "otpauth",
];
// These resolve to their ES modules, as in Metro, whose exports can load lazily.
const ESM_ENTRY_POINTS = ["es-toolkit", "libphonenumber-js/min/es6", "zod"];
const [ignoredPackages, ...otherIgnorePatterns] =
  expoPreset.transformIgnorePatterns;

const isFullRun = process.env.IS_FULL_TEST_RUN === "true";
const batchedFiles = isFullRun ? listBatchedFiles() : [];

export const RENDERING_SETUP_FILE = "<rootDir>/test/support/setup/rendering.js";

export default {
  // Above SERVER_TIMEOUT_MS, so that a failed wait reports its own error.
  testTimeout: 120_000,
  // One more than CI's cores, because a worker often waits for an emulator.
  maxWorkers: 3,
  testSequencer: "<rootDir>/test/batches/BatchSequencer.cjs",
  workerIdleMemoryLimit: "2000MB",
  projects: [
    {
      displayName: "app",
      preset: "jest-expo",
      roots: ["<rootDir>/test"],
      testMatch: [isFullRun ? "**/*.{test,batch}.js?(x)" : "**/*.test.js?(x)"],
      testPathIgnorePatterns: [SERVER_TESTS, ...batchedFiles.map(escapeRegExp)],
      transform: APP_TRANSFORMS,
      transformIgnorePatterns: [
        ignoredPackages.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
        ...otherIgnorePatterns,
      ],
      moduleNameMapper: Object.fromEntries(
        ESM_ENTRY_POINTS.map((name) => [
          `^${name}$`,
          fileURLToPath(import.meta.resolve(name)),
        ]),
      ),
      // A global lookup is slow in Jest's sandbox, and React makes millions.
      sandboxInjectedGlobals: [
        "Array",
        "Error",
        "JSON",
        "Math",
        "Object",
        "Reflect",
        "String",
      ],
      setupFiles: [
        RENDERING_SETUP_FILE,
        "react-native-gesture-handler/jestSetup",
        "<rootDir>/test/support/setup/runtime.js",
        "<rootDir>/test/support/setup/fetch.js",
        "<rootDir>/test/support/setup/network.js",
        "<rootDir>/test/support/setup/nativeModules.js",
        "<rootDir>/test/support/setup/reactNative.js",
      ],
      setupFilesAfterEnv: ["<rootDir>/test/support/setup/teardown.js"],
    },
    {
      displayName: "node",
      testEnvironment: "node",
      roots: ["<rootDir>/test"],
      testMatch: [`${SERVER_TESTS}**/*.test.js`],
      // That entry point has no CommonJS build.
      moduleNameMapper: {
        "^libphonenumber-js/min/es6$": "libphonenumber-js/min",
      },
      transform: NODE_TRANSFORMS,
      setupFiles: ["<rootDir>/test/support/setup/fetch.js"],
      setupFilesAfterEnv: ["<rootDir>/test/support/setup/teardown.js"],
    },
  ],
};
