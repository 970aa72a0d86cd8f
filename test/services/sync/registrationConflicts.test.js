import { pushWithLostReply } from "./support/commitInterceptor.js";
import {
  createDevicesWithRegistration,
  editRecord,
  getValues,
  syncInOrder,
} from "./support/devices.js";

let phone;
let tablet;
let id;

beforeEach(async () => {
  ({ phone, tablet, id } = await createDevicesWithRegistration());
});

test("keeps both texts when two devices edit one entry offline", async () => {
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

describe.each([
  ["before", () => syncInOrder(phone, tablet, phone)],
  ["after", () => syncInOrder(tablet, phone, tablet)],
])("when the phone syncs %s the tablet's edit", (_, syncDevices) => {
  beforeEach(() => editRecord(tablet.registrations, id, { text: "Tablet" }));

  test("'Only for me' makes the entry and its copy private", async () => {
    await editRecord(phone.registrations, id, { isPrivate: true });

    await syncDevices();

    for (const { registrations } of [phone, tablet]) {
      expect(getValues(registrations, "text")).toEqual(["Original", "Tablet"]);
      expect(getValues(registrations, "isPrivate")).toEqual([true, true]);
    }
  });

  test("a delete loses to the edit, which becomes private", async () => {
    await phone.registrations.remove(id);

    await syncDevices();

    for (const { registrations } of [phone, tablet]) {
      expect(registrations.getRecords()).toMatchObject([
        { id, text: "Tablet", isPrivate: true },
      ]);
    }
  });
});
