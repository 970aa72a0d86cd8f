import { ROUTES } from "#constants/routes";

import { buildConnection } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { buildRegistration } from "../../support/journal/registrations.js";

const connection = buildConnection();
const PLAN_ITEM = {
  id: "item",
  section: "warningSigns",
  text: "No sleep",
  sharedWithTherapistId: connection.therapistId,
};

async function openSheetAfterEdit(collectionName, record, changes) {
  const app = await renderScreen(ROUTES.SETTINGS, {
    records: { [collectionName]: [record] },
    connections: [connection],
  });
  await app
    .getClientServices()
    .collections[collectionName].save({ ...record, ...changes });
  await app.press("Sign out");
  await app.findByText("Not synced yet: 1 change");
  return app;
}

test.each([
  ["safetyPlanItems", PLAN_ITEM, { sharedWithTherapistId: null }],
  ["registrations", buildRegistration(), { isPrivate: true }],
])(
  "warns of an offline unshare in %s",
  async (collectionName, record, changes) => {
    const app = await openSheetAfterEdit(collectionName, record, changes);

    expect(app.getByText(/therapist can still see/)).toBeVisible();
    expect(app.queryByText(/Nobody else/)).toBeNull();
  },
);

test("does not warn of an edit that stays shared", async () => {
  const app = await openSheetAfterEdit("safetyPlanItems", PLAN_ITEM, {
    text: "Little sleep",
  });

  expect(app.queryByText(/therapist can still see/)).toBeNull();
});
