jest.mock("expo-crypto", () => require("../../fakes/expoCrypto.js"));

jest.mock("expo-linking", () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
  sendIntent: jest.fn(async () => {}),
}));

jest.mock("expo-localization", () => {
  const getLocales = jest.fn(() => [{ languageCode: "en", regionCode: "NL" }]);
  return {
    getLocales,
    useLocales: getLocales,
    getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
  };
});

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

// The system's photo picker needs no permission, so it stays undetermined.
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: true,
    assets: null,
  })),
  getMediaLibraryPermissionsAsync: jest.fn(async () => ({
    status: "undetermined",
    granted: false,
    canAskAgain: true,
    expires: "never",
  })),
}));

jest.mock("expo-image-manipulator", () =>
  require("../../fakes/expoImageManipulator.js"),
);

jest.mock("react-native/Libraries/AppState/AppState", () =>
  require("../../fakes/appState.js"),
);

jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);

// Tests run with "reduce motion" on, so no transition delays a screen.
jest.mock("react-native-reanimated", () => ({
  // A spread would load every lazy export.
  __proto__: jest.requireActual("react-native-reanimated"),
  useReducedMotion: () => true,
}));

// @react-navigation/stack reads the deprecated InteractionManager at import.
// React Native warns only on the first read, so that read is made here, muted.
const warnSpy = jest.spyOn(console, "warn").mockImplementation(() => {});
void require("react-native").InteractionManager;
warnSpy.mockRestore();
