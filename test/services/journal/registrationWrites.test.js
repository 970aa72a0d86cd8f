import {
  countPendingUnshares,
  deleteRegistration,
  saveRegistration,
} from "#services/journal/registrationWrites";
import { createPersistedValues } from "#services/storage/createPersistedValues";

import { pushWithLostReply } from "../sync/support/commitInterceptor.js";
import { createOneDevice, syncInOrder } from "../sync/support/devices.js";
import { buildRegistration } from "../sync/support/records.js";

const ID = "registration";
let phone;
let settings;

const getServices = () => ({ settings, collections: phone.sync.collections });
const getRegistration = () => phone.registrations.getRecord(ID);
const getPendingCount = () => countPendingUnshares(getServices());

function saveChanges(changes) {
  return saveRegistration(getServices(), { ...getRegistration(), ...changes });
}

beforeEach(async () => {
  const devices = await createOneDevice();
  phone = devices.phone;
  settings = createPersistedValues({
    storage: phone.storage,
    key: "settings",
    defaultValues: { lastSharedRevisions: {} },
  });
  await settings.load();
  await phone.registrations.save(buildRegistration(devices.client, { id: ID }));
});

describe.each([
  ["a change to private", () => saveChanges({ isPrivate: true })],
  ["a deletion", () => deleteRegistration(getServices(), getRegistration())],
])("%s", (description, unshareRegistration) => {
  test("is pending until the server has it", async () => {
    await syncInOrder(phone);

    await unshareRegistration();
    expect(getPendingCount()).toBe(1);

    await syncInOrder(phone);
    expect(getPendingCount()).toBe(0);
  });

  test("is pending if the reply to the first push was lost", async () => {
    await pushWithLostReply(phone);
    await phone.restart();

    await unshareRegistration();

    expect(getPendingCount()).toBe(1);
  });

  test("is not pending if the registration was never pushed", async () => {
    await unshareRegistration();

    expect(getPendingCount()).toBe(0);
  });
});

test("an unshare stays pending through a second unsynced edit", async () => {
  await syncInOrder(phone);
  await saveChanges({ isPrivate: true });

  await saveChanges({ text: "Edited" });

  expect(getPendingCount()).toBe(1);
});

test("an edit after a synced unshare is no pending unshare", async () => {
  await syncInOrder(phone);
  await saveChanges({ isPrivate: true });
  await syncInOrder(phone);

  await saveChanges({ text: "Edited" });

  expect(getPendingCount()).toBe(0);
});
