/**
 * Android permissions that a dependency declares and the app does not use.
 *
 * DETECT_SCREEN_CAPTURE must not be listed: from Android 14, expo-screen-capture
 * registers a callback at launch, which throws without that permission.
 */
export const BLOCKED_PERMISSIONS = [
  // Expo's project template.
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",

  // expo-file-system, expo-image-picker and expo-screen-capture.
  "android.permission.CAMERA",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.WRITE_EXTERNAL_STORAGE",

  // netinfo's Wi-Fi details.
  "android.permission.ACCESS_WIFI_STATE",

  // expo-application's install referrer.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",

  // expo-notifications' push messages.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",

  // expo-notifications' launcher badges.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];
