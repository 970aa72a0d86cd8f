import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { createLocalCollection } from "#services/collections/createLocalCollection";

import { createErrorReporter } from "../../support/app/reportedErrors.js";
import { openFormat1Storage } from "./format1Storage.js";

const CURSOR_KEY = "sync/cursors/registrations";
const IDS = {
  addedOffline: "91343764-1fbb-4a2f-9d8c-35d8591f2f73",
  editedOffline: "b71a2453-1eed-4897-aed2-9a2c9c453fee",
  madePrivateOffline: "c5f53b3b-f475-4979-b85b-c8d5cabe218e",
  deletedOffline: "20b11f1b-5d6e-4714-97d6-476c89290848",
};
const PENDING_UNSHARES = [
  { id: IDS.madePrivateOffline },
  { id: IDS.deletedOffline },
];

let phone;

async function migrateAndLoad(name = "registrations") {
  await phone.migrate();
  const collection = createLocalCollection({
    storage: phone.storage,
    name,
    definition: COLLECTION_DEFINITIONS[name],
    reportError: createErrorReporter(),
  });
  await collection.load();
  return collection;
}

beforeEach(() => {
  phone = openFormat1Storage("client");
});

test("keeps the pending unshares of the journal", async () => {
  expect((await migrateAndLoad()).getPendingUnshares()).toMatchObject(
    PENDING_UNSHARES,
  );
});

test("keeps the pending unshares of the safety plan", async () => {
  const plan = await migrateAndLoad("safetyPlanItems");

  expect(plan.getPendingUnshares()).toHaveLength(5);
});

test("marks an unsynced shared record only if it has a server revision", async () => {
  const { isSharedOnServer } = await migrateAndLoad();

  expect(isSharedOnServer(IDS.editedOffline)).toBe(true);
  expect(isSharedOnServer(IDS.addedOffline)).toBe(false);
});

test("marks a shared record whose push is unconfirmed", async () => {
  await phone.format1Storage.setItem(CURSOR_KEY, {
    unconfirmedIds: [IDS.addedOffline],
  });

  const { isSharedOnServer } = await migrateAndLoad();

  expect(isSharedOnServer(IDS.addedOffline)).toBe(true);
});

test("recovers the pending unshares whose markers a sign-out removed", async () => {
  await phone.format1Storage.removeItems(["settings", CURSOR_KEY]);

  expect((await migrateAndLoad()).getPendingUnshares()).toMatchObject(
    PENDING_UNSHARES,
  );
});

test("removes only the markers from the settings", async () => {
  const settings = await phone.storage.getItem("settings");

  await phone.migrate();

  expect(await phone.storage.getItem("settings")).toEqual({
    ...settings,
    lastSharedRevisions: undefined,
    sharedPlanRevisions: undefined,
  });
});
