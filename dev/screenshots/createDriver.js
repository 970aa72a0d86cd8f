import { readFileSync } from "node:fs";

import { get } from "es-toolkit/compat";

/**
 * Returns the actions that a scene uses. A name is a translation key such as
 * "auth:signIn", so a scene works in each language, or else text or a RegExp.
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

  const press = (name, role) => findByRole(name, role).click();

  async function goOffline() {
    await page.context().setOffline(true);
    await findByText("layout:offline").waitFor();
  }

  /** Never answers the requests to `url` whose body contains `bodyText`. */
  function holdRequests(url, bodyText) {
    return page.route(url, (route) =>
      route.request().postData()?.includes(bodyText) ? null : route.continue(),
    );
  }

  return {
    page,
    goOffline,
    holdRequests,
    press,
    findByRole,
    openTab: (routeName) => press(`layout:tabs.${routeName}`, "tab"),
    waitForText: (text) => findByText(text).waitFor(),
    scrollToText: (text) =>
      findByText(text).evaluate((element) => element.scrollIntoView()),
    fill: (label, text) =>
      page.getByLabel(resolveName(label), { exact: true }).last().fill(text),
  };
}
