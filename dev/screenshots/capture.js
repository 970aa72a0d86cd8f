// Captures the scenes in ./scenes from the running browser preview. A scene is
// `{ name, login, prepare(driver), open(driver) }`: `prepare` runs before the app
// loads, and `open` at the login's first screen. The scenes of one login share
// their storage, but not their changes to the network. `firstButton` names a
// button of a first screen that has no Settings.
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { basename } from "node:path";

import { program } from "commander";
import { groupBy, memoize } from "es-toolkit";
import { chromium } from "playwright-core";

import { DEV_ENVIRONMENT } from "../emulators/environments.js";
import { DEV_PASSWORD, LOGINS } from "../seed/logins.js";
import { createDriver } from "./createDriver.js";
import { replaceFontScale, scaleTexts } from "./fontScale.js";

const PREVIEW_URL = `http://localhost:${DEV_ENVIRONMENT.ports.metro}`;
const BUNDLE_TIMEOUT_MS = 300_000;
const LAUNCH_TIMEOUT_MS = 30_000;
const STEP_TIMEOUT_MS = 10_000;
const SETTLE_DELAY_MS = 350;

const options = program
  .argument("[features...]", "files in dev/screenshots/scenes")
  .option("--scene <names...>", "only these scenes")
  .option("--theme <name>", "light, dark or highContrast", "light")
  .option("--language <code>", "en or nl", "en")
  .option("--width <points>", "viewport width", Number, 390)
  .option("--height <points>", "viewport height", Number)
  .option("--font-scale <factor>", "text size, such as 2 for 200%", Number, 1)
  .parse()
  .opts();
const isTextScaled = options.fontScale !== 1;

async function loadScenes(features) {
  const modules = await Promise.all(
    features.map((feature) => import(`./scenes/${feature}.js`)),
  );
  return modules
    .flatMap(({ scenes }) => scenes)
    .filter(({ name }) => options.scene?.includes(name) ?? true);
}

function listFeatures() {
  const fileNames = readdirSync(new URL("scenes", import.meta.url));
  return fileNames.map((fileName) => basename(fileName, ".js"));
}

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync("which", ["chromium"], { encoding: "utf8" }).trim()
  );
}

/** Fetches each file once, so that Metro builds one bundle for the whole run. */
const fetchPreviewFile = memoize(async (url) => {
  const response = await fetch(url);
  const body = Buffer.from(await response.arrayBuffer());
  const needsFontScale = isTextScaled && url.includes(".bundle?");
  return {
    status: response.status,
    contentType: response.headers.get("content-type") ?? undefined,
    body: needsFontScale ? replaceFontScale(body, options.fontScale) : body,
  };
});

async function openPage(browser) {
  const { width, height = width <= 320 ? 568 : 844 } = options;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: options.theme === "light" ? "light" : "dark",
    locale: `${options.language}-NL`,
    reducedMotion: "reduce",
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(BUNDLE_TIMEOUT_MS);
  page.on("pageerror", (error) =>
    console.error(`Page error: ${error.message}`),
  );
  await page
    .context()
    .route(/\.bundle\?|\/assets\//, async (route) =>
      route.fulfill(await fetchPreviewFile(route.request().url())),
    );
  // Fast Refresh would reload the page when a source file is saved.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  if (isTextScaled) {
    await scaleTexts(page, options.fontScale);
  }
  return page;
}

async function signIn(driver, login) {
  await driver.press("account:signIn");
  await driver.fill("account:email", login.email);
  await driver.fill("account:password", DEV_PASSWORD);
  await driver.press("account:signIn");
}

/** No browser setting selects this theme. The choice outlasts a sign-out. */
async function chooseHighContrast(driver) {
  await signIn(driver, LOGINS.newTherapist);
  await driver.press("layout:settings");
  await driver.press("settings:appearance.labels.themeName");
  await driver.press("settings:appearance.options.highContrast", "radio");
  await driver.press("account:signOut.label");
  await driver.press("account:signOut.confirm");
}

/** Closes the page first, so that no intercepted request is sent. */
async function resetNetwork(page) {
  await page.goto("about:blank");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.context().setOffline(false);
}

async function captureScene(driver, scene, { isFirstOfLogin }) {
  const { page } = driver;
  const { theme, language, width, fontScale } = options;
  const scaleSuffix = isTextScaled ? `-x${fontScale}` : "";
  const path = `screenshots/${theme}-${language}-${width}${scaleSuffix}/${scene.name}.png`;
  try {
    await resetNetwork(page);
    await scene.prepare?.(driver);
    await page.goto(PREVIEW_URL);
    if (theme === "highContrast" && isFirstOfLogin) {
      await chooseHighContrast(driver);
    }
    if (scene.login && isFirstOfLogin) {
      await signIn(driver, scene.login);
    }
    const { firstButton = scene.login ? "layout:settings" : "account:signIn" } =
      scene;
    await driver
      .findByRole(firstButton)
      .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    await scene.open?.(driver);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    console.log(path);
  } catch (error) {
    console.error(`${path} failed: ${error.message}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path });
}

const scenes = await loadScenes(
  program.args.length > 0 ? program.args : listFeatures(),
);
const browser = await chromium.launch({ executablePath: findChromium() });
for (const loginScenes of Object.values(
  groupBy(scenes, ({ login, name }) => login?.id ?? name),
)) {
  const driver = createDriver(await openPage(browser), options.language);
  for (const [index, scene] of loginScenes.entries()) {
    await captureScene(driver, scene, { isFirstOfLogin: index === 0 });
  }
  await driver.page.close();
}
await browser.close();
