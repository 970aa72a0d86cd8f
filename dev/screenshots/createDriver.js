import { readFileSync } from "node:fs";

import { get } from "es-toolkit/compat";

import { DEFAULT_TIMEOUTS } from "../../src/constants/timeouts.js";

/**
 * Returns the actions that a scene uses. A name is a translation key such as
 * "account:signIn", so a scene works in each language, or else text or a RegExp.
 */
export function createDriver(page, language) {
  function resolveName(name) {
    const [, namespace, key] = /^(\w+):([\w.-]+)$/.exec(name) ?? [];
    if (!namespace) {
      return name;
    }
    const path = `src/locales/${language}/${namespace}.json`;
    const text = get(JSON.parse(readFileSync(path, "utf8")), key);
    if (!text) {
      throw new Error(`${path} has no key ${key}`);
    }
    return text;
  }

  function findByRole(name, role = "button") {
    return page
      .getByRole(role, { name: resolveName(name), exact: true })
      .last();
  }

  function findByText(text) {
    return page.getByText(resolveName(text)).filter({ visible: true }).last();
  }

  let lastPressTime = 0;

  // The app can ignore a press that comes as soon as a double tap would.
  async function press(name, role) {
    const elapsedMs = Date.now() - lastPressTime;
    await page.waitForTimeout(
      Math.max(0, DEFAULT_TIMEOUTS.doubleTapMs - elapsedMs),
    );
    await findByRole(name, role).click();
    lastPressTime = Date.now();
  }

  async function goOffline() {
    await page.context().setOffline(true);
    await findByText("layout:offline").waitFor();
  }

  /** Leaves each request to `url` whose body contains `bodyText` pending. */
  function holdRequests(url, bodyText) {
    return page.route(url, (route) =>
      route.request().postData()?.includes(bodyText) ? null : route.continue(),
    );
  }

  /** Unlike `page.clock`, this ends when the next scene loads the page. */
  async function setTime(date) {
    await page.evaluate((time) => {
      Date.now = () => time;
    }, date.valueOf());
    // The app reads the clock again when its state changes.
    await page.locator("body").dispatchEvent("visibilitychange");
  }

  return {
    page,
    language,
    goOffline,
    holdRequests,
    press,
    setTime,
    findByRole,
    openTab: (routeName) => press(`layout:tabs.${routeName}`, "tab"),
    waitForText: (text) => findByText(text).waitFor(),
    scrollToText: (text) =>
      findByText(text).evaluate((element) => element.scrollIntoView()),
    fill: (label, text) =>
      page.getByLabel(resolveName(label), { exact: true }).last().fill(text),
  };
}
