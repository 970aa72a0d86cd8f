import { createOutbox } from "#services/chat/createOutbox";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";

import { createConnectedUsers } from "../../support/accounts.js";
import { createSignedInClient } from "../../support/firebaseClient.js";
import { addTeardown } from "../../support/teardowns.js";
import { createTestDevice } from "../../support/testDevice.js";
import { waitUntil } from "../../support/waitUntil.js";

/** Returns a connected client's device, with its adapters and a running outbox. */
export async function createOutboxDevice(adapterOverrides) {
  const { client, connectionId } = await createConnectedUsers();
  const { firestore } = await createSignedInClient(client);
  const { adapters } = createTestDevice(adapterOverrides);
  const storage = createEncryptedStorage({ ...adapters, namespace: client.id });
  const dependencies = { ...adapters, firestore, storage, userId: client.id };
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
      waitUntil(async () => expect(await device.outbox.countUnsent()).toBe(0)),
    async restart() {
      await device.outbox?.stop();
      await adapters.fileSystem.clearCache();
      device.outbox = createOutbox({
        ...dependencies,
        getMediaStore: () => mediaStore,
      });
      device.outbox.start();
    },
  };
  await device.restart();
  addTeardown(() => device.outbox.stop());
  return device;
}
