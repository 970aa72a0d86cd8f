import { flushUnshares } from "#services/consent/flushUnshares";
import {
  clearEndedSharing,
  removeItem,
  restoreItem,
  saveItem,
  setPlanTherapist,
} from "#services/safetyPlan/safetyPlanWrites";

import { createOneDevice, syncInOrder } from "../sync/support/devices.js";
import { createMemoryServer } from "../sync/support/memoryServer.js";
import { buildSafetyPlanItem } from "../sync/support/records.js";

const THERAPIST_ID = "therapist";
const SHARED = { sharedWithTherapistId: THERAPIST_ID };
const UNSHARED = { sharedWithTherapistId: null };
const NEW_ITEM = { id: "new", section: "contacts", text: "Noor", phone: null };

/** Resolves with an offline phone of THERAPIST_ID's client, which has pulled the plan. */
async function startWithPlan(overridesList) {
  const { server, client, phone } = await createOneDevice(createMemoryServer, [
    "safetyPlanItems",
  ]);
  await server.writeRecords(
    "safetyPlanItems",
    overridesList.map((overrides) => buildSafetyPlanItem(client, overrides)),
  );
  await syncInOrder(phone);
  const services = {
    userId: client.id,
    clock: phone.clock,
    collections: phone.sync.collections,
    sync: phone.sync,
    profile: { getProfile: () => ({ activeTherapistId: THERAPIST_ID }) },
  };
  return { phone, services, plan: phone.safetyPlanItems };
}

const readPlanItems = ({ server }) => server.readDocuments("safetyPlanItems");

test.each([
  ["a shared plan", [SHARED], SHARED],
  ["a private plan", [UNSHARED], UNSHARED],
  ["a partly shared plan", [SHARED, UNSHARED], UNSHARED],
  ["an earlier therapist's plan", [{ sharedWithTherapistId: "x" }], UNSHARED],
])("a new item follows %s", async (name, items, expected) => {
  const { services, plan } = await startWithPlan(items);

  await saveItem(services, NEW_ITEM, THERAPIST_ID);

  expect(plan.getRecord(NEW_ITEM.id)).toMatchObject(expected);
});

test("an editor opened before an unshare does not share the item again", async () => {
  const { services, plan } = await startWithPlan([SHARED]);
  const [openedItem] = plan.getRecords();
  await setPlanTherapist(services, null);

  await saveItem(services, { ...openedItem, text: "Edited" }, THERAPIST_ID);

  expect(plan.getRecords()).toMatchObject([{ ...UNSHARED, text: "Edited" }]);
});

test("restoring an unshared item to a shared plan does not share it", async () => {
  const items = [SHARED, { id: "private", ...UNSHARED }];
  const { services, plan } = await startWithPlan(items);
  const item = plan.getRecord("private");
  await removeItem(services, item);

  await saveItem(services, item, THERAPIST_ID);

  expect(plan.getRecord("private")).toMatchObject(UNSHARED);
});

describe("Undo", () => {
  async function removeSharedItem(itemIds) {
    const items = itemIds.map((id) => ({ id, ...SHARED }));
    const { phone, services, plan } = await startWithPlan(items);
    const removal = await removeItem(services, plan.getRecord("removed"));
    await syncInOrder(phone);
    return { phone, items, services, plan, removal };
  }

  test("shares the only item of a shared plan again", async () => {
    const { phone, items, services, removal } = await removeSharedItem([
      "removed",
    ]);

    await restoreItem(services, removal);
    await syncInOrder(phone);

    expect(await readPlanItems(phone)).toMatchObject(items);
  });

  test("shares nothing after the plan was unshared", async () => {
    const { services, plan, removal } = await removeSharedItem([
      "removed",
      "other",
    ]);
    await setPlanTherapist(services, null);

    await restoreItem(services, removal);

    expect(plan.getRecord("removed")).toMatchObject(UNSHARED);
  });
});

test("the removal of a shared item is pending until it is pushed", async () => {
  const { phone, services, plan } = await startWithPlan([SHARED]);

  await removeItem(services, plan.getRecords()[0]);
  expect(plan.getPendingUnshares()).toHaveLength(1);

  await syncInOrder(phone);
  expect(plan.getPendingUnshares()).toEqual([]);
});

test("clearing ended sharing keeps the present therapist's", async () => {
  const presentItem = { id: "a", ...SHARED };
  const endedItem = { id: "b", sharedWithTherapistId: "former" };
  const { phone, services } = await startWithPlan([presentItem, endedItem]);
  phone.setOnline(true);

  await clearEndedSharing(services);
  await flushUnshares(services);

  expect(await readPlanItems(phone)).toMatchObject([presentItem, UNSHARED]);
});
