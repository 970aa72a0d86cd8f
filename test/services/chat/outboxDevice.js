import { createOutbox } from "#services/chat/createOutbox";
import { createDraftStore } from "#services/drafts/createDraftStore";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { createSignedInClient } from "../../support/firebase/firebaseClient.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { createTestDevice } from "../../support/app/testDevice.js";
import { waitUntil } from "../../support/common/waitUntil.js";

async function startDevice(adapters, { firestore, userId, connectionId }) {
  const storage = createEncryptedStorage({ ...adapters, namespace: userId });
  const dependencies = { ...adapters, firestore, storage, userId };
  const mediaStore = adapters.createMediaStore({
    ...dependencies,
    connectionId,
  });

  const device = {
    ...adapters,
    connectionId,
    storage,
    mediaStore,
    outbox: null,
    setOnline: adapters.connectivity.setOnline,
    enqueue: (content) => device.outbox.enqueue({ connectionId, ...content }),
    waitUntilEmpty: () =>
      waitUntil(async () => expect(await device.countUnsent()).toBe(0)),
    async countUnsent() {
      await device.outbox.queue.load();
      return device.outbox.queue.getStatus().unsyncedCount;
    },
    async restart() {
      await device.outbox?.queue.stop();
      await adapters.fileSystem.clearCache();
      device.outbox = createOutbox({
        ...dependencies,
        drafts: createDraftStore(dependencies),
        getMediaStore: () => mediaStore,
      });
      device.outbox.queue.start();
    },
  };
  await device.restart();
  addTeardown(() => device.outbox.queue.stop());
  return device;
}

/** Returns a connected client's device, with its adapters and a running outbox. */
export async function createOutboxDevice(adapterOverrides) {
  const { client, connectionId } = await createConnectedUsers();
  const { firestore } = await createSignedInClient(client);
  const { adapters } = createTestDevice(adapterOverrides);
  return startDevice(adapters, { firestore, userId: client.id, connectionId });
}

/** Returns such a device without an account, so it must stay offline. */
export function createOfflineOutboxDevice() {
  const { adapters } = createTestDevice();
  adapters.connectivity.setOnline(false);
  return startDevice(adapters, {
    userId: "client",
    connectionId: "connection",
  });
}
