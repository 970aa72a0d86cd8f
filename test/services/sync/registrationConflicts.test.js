import { sortBy } from "es-toolkit";

import { pushWithLostReply } from "./support/commitInterceptor.js";
import {
  createDevicesWithRegistration,
  editRecord,
  getValues,
  syncInOrder,
} from "./support/devices.js";
import { createMemoryServer } from "./support/memoryServer.js";

let phone;
let tablet;
let id;

beforeEach(async () => {
  ({ phone, tablet, id } =
    await createDevicesWithRegistration(createMemoryServer));
});

test("keeps both texts when an edit arrives while the editor is open", async () => {
  const openedRecord = phone.registrations.getRecord(id);
  await editRecord(tablet.registrations, id, { text: "Tablet" });
  await syncInOrder(tablet, phone);

  await phone.registrations.save({ ...openedRecord, text: "Phone" });
  await syncInOrder(phone, tablet);

  expect(getValues(tablet.registrations, "text")).toEqual(["Phone", "Tablet"]);
});

test("keeps text that an old draft never saw, even if its device wrote last", async () => {
  const draft = { ...phone.registrations.getRecord(id), text: "Draft" };
  await editRecord(tablet.registrations, id, { text: "Tablet" });
  await syncInOrder(tablet, phone);
  await editRecord(phone.registrations, id, { mood: 9 });
  await syncInOrder(phone);

  await phone.registrations.save(draft);
  await syncInOrder(phone);

  expect(getValues(phone.registrations, "text")).toEqual(["Draft", "Tablet"]);
});

test("makes no copy when the device's own push lands while the editor is open", async () => {
  const openedRecord = await editRecord(phone.registrations, id, {
    text: "First",
  });
  await syncInOrder(phone);

  await phone.registrations.save({ ...openedRecord, text: "Second" });
  await syncInOrder(phone);

  expect(getValues(phone.registrations, "text")).toEqual(["Second"]);
});

test("makes one copy when the reply to a conflicting push is lost", async () => {
  await editRecord(phone.registrations, id, { text: "Phone" });
  await editRecord(tablet.registrations, id, { text: "Tablet" });
  await syncInOrder(tablet);

  await pushWithLostReply(phone);
  await syncInOrder(phone);

  expect(getValues(phone.registrations, "text")).toEqual(["Phone", "Tablet"]);
});

test("keeps an entry private when it is edited after the lost reply to a conflict", async () => {
  await editRecord(tablet.registrations, id, { isPrivate: true });
  await syncInOrder(tablet);
  await editRecord(phone.registrations, id, { text: "First" });
  await pushWithLostReply(phone);

  await editRecord(phone.registrations, id, { text: "Second" });
  await syncInOrder(phone);

  expect(phone.registrations.getRecord(id)).toMatchObject({
    text: "Second",
    isPrivate: true,
  });
});

test("shares a private entry when the user clears isPrivate without a conflict", async () => {
  await editRecord(tablet.registrations, id, { isPrivate: true });
  await syncInOrder(tablet, phone);

  await editRecord(phone.registrations, id, { isPrivate: false });
  await syncInOrder(phone, tablet);

  expect(getValues(tablet.registrations, "isPrivate")).toEqual([false]);
});

test("keeps a removed sentence out when the other device changes only the mood", async () => {
  await editRecord(phone.registrations, id, { text: "Shorter" });
  await editRecord(tablet.registrations, id, { mood: 9 });

  await syncInOrder(phone, tablet);

  expect(tablet.registrations.getRecords()).toMatchObject([
    { text: "Shorter", mood: 9, isPrivate: false },
  ]);
});

test("merges a restored draft against the version that its editor opened", async () => {
  const base = JSON.parse(JSON.stringify(phone.registrations.getRecord(id)));
  await editRecord(tablet.registrations, id, { text: "Shorter" });
  await syncInOrder(tablet, phone);
  await phone.restart();

  await phone.registrations.save({ ...base, mood: 9 }, { base });
  await syncInOrder(phone);

  expect(phone.registrations.getRecords()).toMatchObject([
    { text: "Shorter", mood: 9 },
  ]);
});

test("keeps an unsynced unshare that an open editor never saw", async () => {
  const base = phone.registrations.getRecord(id);
  await editRecord(phone.registrations, id, { isPrivate: true });

  await phone.registrations.save({ ...base, mood: 9 }, { base });

  expect(phone.registrations.getRecords()).toMatchObject([
    { isPrivate: true, mood: 9 },
  ]);
});

test("keeps an edit private if an unsynced save shared the entry meanwhile", async () => {
  const base = await editRecord(phone.registrations, id, { isPrivate: true });
  await editRecord(phone.registrations, id, { isPrivate: false });

  await phone.registrations.save({ ...base, text: "Secret" }, { base });
  await syncInOrder(phone, tablet);

  expect(tablet.registrations.getRecords()).toMatchObject([
    { isPrivate: true, text: "Secret" },
  ]);
});

test("keeps an unsynced text that an old draft never saw, as one private copy", async () => {
  const base = phone.registrations.getRecord(id);
  await editRecord(phone.registrations, id, { text: "Saved" });

  await phone.registrations.save({ ...base, text: "Draft" }, { base });
  await syncInOrder(phone, tablet);

  expect(sortBy(tablet.registrations.getRecords(), ["text"])).toMatchObject([
    { id, text: "Draft" },
    { conflictOfId: id, text: "Saved", isPrivate: true },
  ]);
});

test("keeps the removal of a sentence whose push got no reply", async () => {
  await editRecord(phone.registrations, id, { text: "Original. Secret" });
  await pushWithLostReply(phone);
  await editRecord(phone.registrations, id, { text: "Original" });
  await editRecord(tablet.registrations, id, { mood: 9 });

  await syncInOrder(tablet, phone);

  expect(phone.registrations.getRecords()).toMatchObject([
    { text: "Original", mood: 9 },
  ]);
});

describe.each([
  ["before", () => syncInOrder(phone, tablet, phone)],
  ["after", () => syncInOrder(tablet, phone, tablet)],
])("when the phone syncs %s the tablet's edit", (_, syncDevices) => {
  beforeEach(() => editRecord(tablet.registrations, id, { text: "Tablet" }));

  test("'Only for me' makes the edited entry private", async () => {
    await editRecord(phone.registrations, id, { isPrivate: true });

    await syncDevices();

    for (const { registrations } of [phone, tablet]) {
      expect(getValues(registrations, "text")).toEqual(["Tablet"]);
      expect(getValues(registrations, "isPrivate")).toEqual([true]);
    }
  });

  test("a delete loses to the edit, which becomes private", async () => {
    await phone.registrations.remove(id);

    await syncDevices();

    for (const { registrations } of [phone, tablet]) {
      expect(registrations.getRecords()).toMatchObject([
        { id, text: "Tablet", isPrivate: true, conflictOfId: id },
      ]);
    }
  });
});
