import { DEV_PASSWORD, LOGINS } from "../../seed/logins.js";

async function openCrisisIn({ page, press }, timezoneId) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setTimezoneOverride", { timezoneId });
  await page.reload();
  await press("layout:crisisLink");
}

export const scenes = [
  {
    name: "crisis-institution",
    login: LOGINS.client,
    async open({ press, waitForText }) {
      await press("layout:crisisLink");
      await waitForText(/Harbour Clinic/);
    },
  },
  {
    name: "crisis-two-countries",
    async open(driver) {
      await openCrisisIn(driver, "America/Chicago");
      await driver.press("crisis:country.changeLabel");
      await driver.press("crisis:countries.NL", "radio");
      await driver.waitForText("113");
    },
  },
  {
    name: "crisis-unlisted-country",
    open: (driver) => openCrisisIn(driver, "Asia/Tokyo"),
  },
  {
    name: "crisis-number-conflict",
    async open({ press, fill, waitForText }) {
      await press("layout:crisisLink");
      await press("crisis:numbers.gpPhone.add");
      await fill("crisis:phoneNumber", "020 000 0002");
      await press("common:save");
      await press("common:back");
      await press("account:signIn");
      await fill("account:email", LOGINS.client.email);
      await fill("account:password", DEV_PASSWORD);
      await press("account:signIn");
      await waitForText("crisis:numbers.gpPhone.label");
    },
  },
  {
    name: "crisis-link-above-date-picker",
    login: LOGINS.client,
    async open({ openTab, press }) {
      await openTab("Journal");
      await press("journal:filters.allDates");
      await press(/^(From|Van)/);
    },
  },
];
