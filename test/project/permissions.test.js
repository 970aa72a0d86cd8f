import { existsSync, readFileSync } from "node:fs";

import { difference, uniq } from "es-toolkit";

import appConfig from "../../app.config.js";

const PERMISSION_PATTERN = /<uses-permission\s[^>]*android:name="([^"]+)"/g;

function listDependencyPermissions() {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  const matches = Object.keys(packages)
    .map((directory) => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, "utf8").matchAll(PERMISSION_PATTERN),
    ]);
  return uniq(matches.map(([, permission]) => permission));
}

test("blocks each Android permission of a dependency that the app does not need", () => {
  const permissions = difference(
    listDependencyPermissions(),
    appConfig.android.blockedPermissions,
  );

  expect(permissions.sort()).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.DETECT_SCREEN_CAPTURE",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.USE_BIOMETRIC",
    "android.permission.USE_FINGERPRINT",
  ]);
});
