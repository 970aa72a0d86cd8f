import { LOGINS } from "../../seed/logins.js";

async function openEditor({ press }) {
  await press("layout:settings");
  await press("settings:data.safetyPlan");
}

export const scenes = [
  { name: "safety-plan", login: LOGINS.client, open: openEditor },
  { name: "safety-plan-empty", login: LOGINS.newClient, open: openEditor },
  {
    name: "safety-plan-item",
    login: LOGINS.client,
    async open(driver) {
      await openEditor(driver);
      await driver.press("Noor, my sister");
    },
  },
  {
    name: "safety-plan-crisis",
    login: LOGINS.client,
    async open({ press, scrollToText }) {
      await press("layout:crisisLink");
      await scrollToText("safetyPlan:crisis.title");
    },
  },
  {
    name: "safety-plan-locked",
    login: LOGINS.newClient,
    async open({ page, press, waitForText, scrollToText }) {
      await press("lock:offer.accept");
      await waitForText("lock:offer.accepted");
      await page.goto(new URL("?refuseUnlock", page.url()).href);
      await waitForText("lock:title");
      await press("layout:crisisLink");
      await scrollToText("safetyPlan:crisis.unlock");
    },
  },
  {
    name: "safety-plan-shared",
    login: LOGINS.therapist,
    async open({ press, waitForText, scrollToText }) {
      await press(LOGINS.client.displayName);
      await waitForText("safetyPlan:shared.description");
      await scrollToText("safetyPlan:title");
    },
  },
];
