import { holdPush, pushWithLostReply } from "./support/commitInterceptor.js";
import { createOneDevice, editRecord, syncInOrder } from "./support/devices.js";
import { createMemoryServer } from "./support/memoryServer.js";
import { buildRegistration, buildSafetyPlanItem } from "./support/records.js";

const ID = "record";
const SHARED_ITEM = { id: ID, sharedWithTherapistId: "therapist" };

const setPrivate = (collection, isPrivate = true) =>
  editRecord(collection, ID, { isPrivate });
const countPending = (collection) => collection.getPendingUnshares().length;

/** Resolves with a phone whose collection `name` has one shared, unsynced record. */
async function createPhone(name = "registrations") {
  const { client, phone } = await createOneDevice(createMemoryServer, [name]);
  await phone[name].save(
    name === "registrations"
      ? buildRegistration(client, { id: ID })
      : buildSafetyPlanItem(client, SHARED_ITEM),
  );
  return phone;
}

describe.each([
  ["a change to private", "registrations", setPrivate],
  ["a deletion", "registrations", (collection) => collection.remove(ID)],
  [
    "an unshare of a plan item",
    "safetyPlanItems",
    (collection) => editRecord(collection, ID, { sharedWithTherapistId: null }),
  ],
])("%s", (description, name, unshareRecord) => {
  test("is pending until the server has it", async () => {
    const phone = await createPhone(name);
    await syncInOrder(phone);

    await unshareRecord(phone[name]);
    expect(countPending(phone[name])).toBe(1);

    await syncInOrder(phone);
    expect(countPending(phone[name])).toBe(0);
  });

  test("is pending if the reply to the first push was lost", async () => {
    const phone = await createPhone(name);
    await pushWithLostReply(phone);
    await phone.restart();

    await unshareRecord(phone[name]);

    expect(countPending(phone[name])).toBe(1);
  });

  test("stays pending across a sign-out", async () => {
    const phone = await createPhone(name);
    await syncInOrder(phone);
    await unshareRecord(phone[name]);

    await phone.sync.removeSyncedData();
    await phone.restart();

    expect(countPending(phone[name])).toBe(1);
  });

  test("is not pending if the record was never pushed", async () => {
    const phone = await createPhone(name);

    await unshareRecord(phone[name]);

    expect(countPending(phone[name])).toBe(0);
  });
});

test("an unshare during the first push is pending after its reply", async () => {
  const phone = await createPhone();
  const commit = await holdPush(phone);
  await setPrivate(phone.registrations);
  await commit.sendRequest();

  const nextCommit = phone.server.interceptNextCommit();
  commit.deliverReply();
  const unshareCommit = await nextCommit;
  const pendingCount = countPending(phone.registrations);
  await unshareCommit.sendRequest();
  unshareCommit.deliverReply();

  expect(pendingCount).toBe(1);
});

test("an unshare stays pending through a second unsynced edit", async () => {
  const phone = await createPhone();
  await syncInOrder(phone);
  await setPrivate(phone.registrations);

  await editRecord(phone.registrations, ID, { text: "Edited" });

  expect(countPending(phone.registrations)).toBe(1);
});

test("an unshare of a share that was never pushed is not pending", async () => {
  const phone = await createPhone();
  await syncInOrder(phone);
  await setPrivate(phone.registrations);
  await syncInOrder(phone);

  await setPrivate(phone.registrations, false);
  await setPrivate(phone.registrations);

  expect(countPending(phone.registrations)).toBe(0);
});
