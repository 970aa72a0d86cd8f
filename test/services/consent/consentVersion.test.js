import { createI18n } from "#locales/createI18n";
import { getConsentVersion } from "#services/consent/getConsentVersion";

import { runAdminProcess } from "../../support/admin/adminProcess.js";

test("the app sends the versions that the back office prints", async () => {
  const versions = await Promise.all(
    ["en", "nl"].map((language) => getConsentVersion(createI18n(language))),
  );

  const { stdout } = await runAdminProcess("audit", "consent-versions");

  expect(stdout.trim().split("\n")).toEqual(versions);
});

test("an edit of the text changes the version", async () => {
  const getVersion = (title) =>
    getConsentVersion({ language: "en", getResourceBundle: () => ({ title }) });

  expect(await getVersion("Before")).not.toBe(await getVersion("After"));
});
