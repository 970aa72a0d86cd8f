import { BLOCKED_PERMISSIONS } from "./plugins/blockedPermissions.js";

const BRAND_COLOR = "#14677f";

const USAGE_DESCRIPTIONS = {
  en: {
    NSFaceIDUsageDescription: "Tidenote uses Face ID to unlock your journal.",
    NSPhotoLibraryUsageDescription:
      "Tidenote opens your photos when you send one.",
  },
  nl: {
    NSFaceIDUsageDescription:
      "Tidenote gebruikt Face ID om je dagboek te ontgrendelen.",
    NSPhotoLibraryUsageDescription:
      "Tidenote opent je foto's als je er een verstuurt.",
  },
};

/** `rootDirectory` is the repository root, relative to the Expo project. */
export function createAppConfig({ rootDirectory, identifier }) {
  const getAssetPath = (fileName) => `${rootDirectory}/assets/${fileName}`;
  return {
    name: "Tidenote",
    slug: "tidenote",
    version: "1.1.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: getAssetPath("icon.png"),
    locales: { nl: { ios: USAGE_DESCRIPTIONS.nl } },
    ios: {
      bundleIdentifier: identifier,
      infoPlist: { ...USAGE_DESCRIPTIONS.en },
    },
    android: {
      package: identifier,
      // A restored backup would hold ciphertext without its key.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath("adaptive-icon.png"),
        backgroundColor: BRAND_COLOR,
      },
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      [
        `${rootDirectory}/plugins/withAsyncStorageSize.cjs`,
        { sizeMegabytes: 512 },
      ],
      `${rootDirectory}/plugins/withoutUrlCache.cjs`,
      // Without scenes, an app built with Xcode 27 crashes at launch on iOS 27.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      [
        "expo-splash-screen",
        {
          image: getAssetPath("splash-icon.png"),
          imageWidth: 160,
          backgroundColor: "#fdf6ef",
          dark: { backgroundColor: "#0f1728" },
        },
      ],
      [
        "expo-notifications",
        { icon: getAssetPath("notification-icon.png"), color: BRAND_COLOR },
      ],
      [
        "expo-image-picker",
        { cameraPermission: false, microphonePermission: false },
      ],
      // From Android 12, a device-to-device transfer ignores `allowBackup`.
      // This plugin's rules exclude the database and the keys from it.
      "expo-secure-store",
      [
        "expo-localization",
        { supportedLocales: ["en", "nl"], supportsRTL: false },
      ],
    ],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
}

export default createAppConfig({
  rootDirectory: ".",
  identifier: process.env.APP_IDENTIFIER ?? "app.tidenote",
});
