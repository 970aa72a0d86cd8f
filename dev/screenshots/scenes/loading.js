import { getConnectedClient, LOGINS } from "../../seed/logins.js";

// No other scene uses this login, so its phone has no data yet.
const clientOnNewPhone = getConnectedClient("mei");

function waitForSkeleton({ findByRole }) {
  return findByRole("common:loading", "progressbar").waitFor();
}

function createFirstSyncScene(tabName) {
  return {
    name: `loading-${tabName.toLowerCase()}`,
    login: clientOnNewPhone,
    prepare: (driver) => driver.holdRequests(/:runQuery/, "revision"),
    async open(driver) {
      await driver.openTab(tabName);
      await waitForSkeleton(driver);
    },
  };
}

export const scenes = [
  ...["Home", "Journal", "Library"].map(createFirstSyncScene),
  {
    name: "loading-client",
    login: LOGINS.therapist,
    async open(driver) {
      await driver.waitForText(LOGINS.client.displayName);
      await driver.holdRequests(/Listen/, "addTarget");
      await driver.press(LOGINS.client.displayName);
      await waitForSkeleton(driver);
    },
  },
];
