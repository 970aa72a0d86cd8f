import expoPreset from "jest-expo/jest-preset.js";

// Without this, Expo replaces Node's fetch with a mock of its native one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const SERVER_TESTS = "<rootDir>/test/(rules|functions|admin|project)/";
const ESM_PACKAGES = [
  "firebase",
  "@firebase",
  "lucide-react-native",
  "gifted-charts-core",
  "react-error-boundary",
];
const [ignoredPackages, ...otherIgnorePatterns] =
  expoPreset.transformIgnorePatterns;

export default {
  // The first call of each function starts a process in the emulator.
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      displayName: "app",
      preset: "jest-expo",
      roots: ["<rootDir>/test"],
      testPathIgnorePatterns: [SERVER_TESTS],
      transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
      transformIgnorePatterns: [
        ignoredPackages.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
        ...otherIgnorePatterns,
      ],
      setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "<rootDir>/test/support/setup/fetch.js",
        "<rootDir>/test/support/setup/network.js",
        "<rootDir>/test/support/setup/nativeModules.js",
      ],
      setupFilesAfterEnv: ["<rootDir>/test/support/setup/teardown.js"],
    },
    {
      displayName: "node",
      testEnvironment: "node",
      roots: ["<rootDir>/test"],
      testMatch: [`${SERVER_TESTS}**/*.test.js`],
      transform: {
        "\\.js$": [
          "babel-jest",
          { plugins: ["@babel/plugin-transform-modules-commonjs"] },
        ],
      },
      setupFiles: ["<rootDir>/test/support/setup/fetch.js"],
      setupFilesAfterEnv: ["<rootDir>/test/support/setup/teardown.js"],
    },
  ],
};
