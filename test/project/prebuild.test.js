import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

let projectDirectory;

const readOutput = (path) => readFileSync(join(projectDirectory, path), "utf8");

// Prebuild rewrites package.json, so it runs in a copy of the project.
beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), "prebuild-"));
  for (const path of ["app.config.js", "assets", "package.json", "plugins"]) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(
    resolve("node_modules"),
    join(projectDirectory, "node_modules"),
    "junction",
  );
  execFileSync(
    process.execPath,
    [resolve("node_modules/expo/bin/cli"), "prebuild", "--no-install"],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
      stdio: "pipe",
    },
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test("iOS uses the scene life cycle", () => {
  expect(readOutput("ios/Tidenote/Info.plist")).toMatch(
    /UIApplicationSceneManifest.+EXExpoAppSceneDelegate/s,
  );
  expect(readOutput("ios/Tidenote/AppDelegate.swift")).toContain(
    "ExpoReactNativeFactoryProvider",
  );
});

test("iOS turns off its HTTP cache before React Native starts", () => {
  expect(readOutput("ios/Tidenote/AppDelegate.swift")).toMatch(
    /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0.+ExpoReactNativeFactory\(/s,
  );
});

test("Android has room for the journal, and makes no backup", () => {
  expect(readOutput("android/gradle.properties")).toContain(
    "AsyncStorage_db_size_in_MB=512",
  );
  expect(readOutput("android/app/src/main/AndroidManifest.xml")).toContain(
    'android:allowBackup="false"',
  );
});
