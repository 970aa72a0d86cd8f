import { createBulkRecordsQuery } from "#services/clientDetail/bulkRecordsQuery";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { createCoreAdapters } from "../../support/app/testDevice.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { readCollection } from "../../support/firebase/adminFirestore.js";
import { createSignedInClient } from "../../support/firebase/firebaseClient.js";
import {
  createDevice,
  editRecord,
  syncInOrder,
} from "../sync/support/devices.js";
import { createFirestoreServer } from "../sync/support/firestoreServer.js";
import { buildRegistration } from "../sync/support/records.js";

const ID = "entry";

let client, therapist, phone;

beforeEach(async () => {
  ({ client, therapist } = await createConnectedUsers());
  phone = await createDevice(await createFirestoreServer(client));
});

async function pushRegistration(overrides) {
  await phone.registrations.save(
    buildRegistration(client, { id: ID, ...overrides }),
  );
  await syncInOrder(phone);
}

/** Resolves with the growing list of results. Without a `version`, no trigger affects them. */
async function observeAsTherapist() {
  const services = {
    ...createCoreAdapters(),
    ...(await createSignedInClient(therapist)),
  };
  const { subscribe } = createBulkRecordsQuery(services, "registrations", {
    clientId: client.id,
    therapistId: therapist.id,
  });
  const results = [];
  const addResult = (result) => results.push(result);
  addTeardown(subscribe(addResult, addResult));
  await waitUntil(() =>
    expect(results).toMatchObject([{ records: [{ id: ID }] }]),
  );
  return results;
}

test("a bulk read keeps no text", async () => {
  await pushRegistration({
    text: "Secret text",
    situation: "Secret situation",
  });

  expect(JSON.stringify(await observeAsTherapist())).not.toContain("Secret");
});

test.each([
  [
    "a change to private",
    (journal) => editRecord(journal, ID, { isPrivate: true }),
  ],
  ["a deletion", (journal) => journal.remove(ID)],
])(
  "%s drops a bulk read without a trigger, before it is read again",
  async (_, unshareRecord) => {
    await pushRegistration();
    const results = await observeAsTherapist();

    await unshareRecord(phone.registrations);
    await syncInOrder(phone);

    await waitUntil(() =>
      expect(results.slice(1)).toMatchObject([undefined, { records: [] }]),
    );
  },
);

test("saving, editing and deleting a private entry send no signal", async () => {
  await pushRegistration({ isPrivate: true });
  await editRecord(phone.registrations, ID, { text: "Edited" });
  await syncInOrder(phone);
  await phone.registrations.remove(ID);
  await syncInOrder(phone);

  expect(await readCollection(`users/${client.id}/unshareSignals`)).toEqual([]);
});
