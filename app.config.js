const BRAND_COLOR = "#14677f";

/** `rootDirectory` is the repository root, relative to the Expo project. */
export function createAppConfig({ rootDirectory, identifier }) {
  const getAssetPath = (fileName) => `${rootDirectory}/assets/${fileName}`;
  return {
    name: "Tidenote",
    slug: "tidenote",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: getAssetPath("icon.png"),
    ios: { bundleIdentifier: identifier },
    android: {
      package: identifier,
      // A restored backup would hold ciphertext without its key.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath("adaptive-icon.png"),
        backgroundColor: BRAND_COLOR,
      },
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      // expo-screen-capture adds this for its unused screenshot listener.
      blockedPermissions: ["android.permission.READ_MEDIA_IMAGES"],
    },
    plugins: [
      [
        `${rootDirectory}/plugins/withAsyncStorageSize.cjs`,
        { sizeMegabytes: 512 },
      ],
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
        {
          photosPermission: "Tidenote opens your photos when you send one.",
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        "expo-local-authentication",
        { faceIDPermission: "Tidenote uses Face ID to unlock your journal." },
      ],
      ["expo-localization", { supportedLocales: ["en", "nl"] }],
    ],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
}

export default createAppConfig({
  rootDirectory: ".",
  identifier: process.env.APP_IDENTIFIER ?? "app.tidenote",
});
