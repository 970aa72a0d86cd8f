// The rules must accept each kind of document that a conflict produces.
import {
  createDevicesWithRegistration,
  createTwoDevices,
  editRecord,
  getValues,
  readRegistrations,
  syncInOrder,
} from "./support/devices.js";
import { createFirestoreServer } from "./support/firestoreServer.js";
import {
  buildBookmark,
  buildSafetyPlanItem,
  buildTask,
} from "./support/records.js";

test("keeps both texts when two devices edit one entry offline", async () => {
  const { phone, tablet, id } = await createDevicesWithRegistration(
    createFirestoreServer,
  );
  await editRecord(phone.registrations, id, { text: "Phone" });
  await editRecord(tablet.registrations, id, { text: "Tablet" });

  await syncInOrder(phone, tablet, phone);

  for (const { registrations } of [phone, tablet]) {
    const copies = registrations
      .getRecords()
      .filter((record) => record.id !== id);
    expect(registrations.getRecord(id)).toMatchObject({
      text: "Tablet",
      isPrivate: false,
    });
    expect(copies).toMatchObject([
      { text: "Phone", isPrivate: true, conflictOfId: id },
    ]);
  }
});

test("replaces a tombstone with a conflicting edit", async () => {
  const { server, phone, tablet, id } = await createDevicesWithRegistration(
    createFirestoreServer,
  );
  await phone.registrations.remove(id);
  await editRecord(tablet.registrations, id, { text: "Tablet" });

  await syncInOrder(phone, tablet);

  expect(await readRegistrations(server)).toMatchObject([
    { id, text: "Tablet", isPrivate: true, conflictOfId: id },
  ]);
});

test("keeps the steps that two devices each add to one task offline", async () => {
  const { client, phone, tablet } = await createTwoDevices(
    createFirestoreServer,
    ["tasks"],
  );
  const { id } = await phone.tasks.save(buildTask(client));
  await syncInOrder(phone, tablet);
  const phoneStep = { id: "a", text: "Shoes", done: false };
  const tabletStep = { id: "b", text: "Coat", done: false };
  await editRecord(phone.tasks, id, { steps: [phoneStep] });
  await editRecord(tablet.tasks, id, { steps: [tabletStep] });

  await syncInOrder(phone, tablet, phone);

  expect(phone.tasks.getRecord(id).steps).toEqual([tabletStep, phoneStep]);
  expect(tablet.tasks.getRecord(id).steps).toEqual([tabletStep, phoneStep]);
});

test("keeps one bookmark when two devices add the same one", async () => {
  const { client, phone, tablet } = await createTwoDevices(
    createFirestoreServer,
    ["bookmarks"],
  );
  const savedAt = "2020-01-01T00:00:00.000Z";
  await phone.bookmarks.save(buildBookmark(client));
  await tablet.bookmarks.save(buildBookmark(client, { savedAt }));

  await syncInOrder(phone, tablet, phone);

  expect(getValues(phone.bookmarks, "savedAt")).toEqual([savedAt]);
});

test("keeps both texts when two devices edit one safety plan item", async () => {
  const { client, phone, tablet } = await createTwoDevices(
    createFirestoreServer,
    ["safetyPlanItems"],
  );
  const { id } = await phone.safetyPlanItems.save(buildSafetyPlanItem(client));
  await syncInOrder(phone, tablet);
  await editRecord(phone.safetyPlanItems, id, { text: "Phone" });
  await editRecord(tablet.safetyPlanItems, id, { text: "Tablet" });

  await syncInOrder(phone, tablet, phone);

  expect(getValues(phone.safetyPlanItems, "text")).toEqual(["Phone", "Tablet"]);
  expect(getValues(phone.safetyPlanItems, "conflictOfId")).toContain(id);
});
