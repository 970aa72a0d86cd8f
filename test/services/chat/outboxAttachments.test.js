import { MAX_ATTACHMENT_BYTES } from "#domain/chat/attachment";
import { CHUNK_BYTES } from "#services/media/attachmentFiles";
import { pickAttachment } from "#services/media/pickAttachment";

import { createMemoryMediaServer } from "../../fakes/memoryMediaStore.js";
import {
  connectUsers,
  createClient,
  createConnectedUsers,
} from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { damageValue } from "../../support/app/storageDamage.js";
import { createTestDevice } from "../../support/app/testDevice.js";
import { allowErrors } from "../../support/app/reportedErrors.js";
import {
  buildPdf,
  hashBytes,
  selectInDocumentPicker,
  writePickedFile,
} from "../../support/chat/attachments.js";
import { readMessageBodies } from "../../support/chat/chat.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  interceptRequests,
  matchCommit,
} from "../../support/firebase/requestInterceptor.js";
import {
  createOfflineOutboxDevice,
  createOutboxDevice,
} from "./outboxDevice.js";

const ANDROID_MAX_VALUE_LENGTH = 2_000_000;

async function enqueuePdf(device, bytes = buildPdf(CHUNK_BYTES + 1)) {
  selectInDocumentPicker(writePickedFile(device.fileSystem, bytes));
  const { attachment } = await pickAttachment(device.fileSystem, "files");
  return device.enqueue({ attachment });
}

test("sends an attachment after a restart has cleared the cache", async () => {
  const device = await createOutboxDevice();
  device.setOnline(false);
  const bytes = buildPdf(CHUNK_BYTES + 1);
  const { attachment } = await enqueuePdf(device, bytes);

  await device.restart();
  device.setOnline(true);
  await device.waitUntilEmpty();

  await device.fileSystem.clearCache();
  const uri = await device.mediaStore.getUrl(attachment.id);
  expect(hashBytes(device.fileSystem.readFile(uri))).toBe(hashBytes(bytes));
});

test.each([
  ["attachment", "chunkCount"],
  ["last chunk", "/chunks/"],
])(
  "sends a file after the reply to its %s is lost",
  async (_name, commitText) => {
    const device = await createOutboxDevice({
      timeouts: { minRetryDelayMs: 1 },
    });
    const commits = interceptRequests(
      matchCommit(commitText),
      async (sendRequest) => {
        await sendRequest();
        throw new TypeError("Network request failed");
      },
    );

    await enqueuePdf(device, buildPdf());
    await device.waitUntilEmpty();

    expect(commits.count).toBe(1);
    expect(await readMessageBodies(device.connectionId)).toHaveLength(1);
  },
);

test("stores an unsent file encrypted", async () => {
  const device = await createOfflineOutboxDevice();
  const bytes = buildPdf();

  await enqueuePdf(device, bytes);

  const storedText = [...device.keyValueStorage.values.values()].join();
  expect(storedText.length).toBeGreaterThan(bytes.length);
  expect(storedText).not.toContain(bytes.toString("base64", 0, 30));
});

test("stores 20 MB in values that Android can read back", async () => {
  const device = await createOfflineOutboxDevice();

  await enqueuePdf(device, buildPdf(MAX_ATTACHMENT_BYTES));

  const values = [...device.keyValueStorage.values.values()];
  const maxLength = Math.max(...values.map((value) => value.length));
  expect(maxLength).toBeLessThan(ANDROID_MAX_VALUE_LENGTH);
});

test("keeps every storage key of an unsent attachment at sign-out", async () => {
  const device = await createOfflineOutboxDevice();
  await enqueuePdf(device);
  const storedKeys = await device.storage.listKeys();

  const keptKeys = await device.outbox.queue.removeSyncedData();

  expect(keptKeys.sort()).toEqual(storedKeys.sort());
});

test("leaves nothing in the storage once an attachment is sent", async () => {
  const device = await createOutboxDevice();

  await enqueuePdf(device);

  await waitUntil(async () =>
    expect(await device.storage.listKeys()).toEqual([]),
  );
});

test("removes a half-stored file at the next launch", async () => {
  const device = await createOfflineOutboxDevice();
  device.keyValueStorage.beforeWrite = jest
    .fn()
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error("Disk full"));
  await expect(enqueuePdf(device)).rejects.toThrow("Disk full");

  await device.restart();

  await waitUntil(async () =>
    expect(await device.storage.listKeys()).toEqual([]),
  );
});

test("keeps the files while the outbox cannot be read", async () => {
  const device = await createOfflineOutboxDevice();
  await enqueuePdf(device);
  const storedKeys = await device.storage.listKeys();
  device.keyValueStorage.beforeRead = () => Promise.reject(new Error("I/O"));

  await device.restart();
  const keptKeys = await device.outbox.queue.removeSyncedData();

  expect(keptKeys.sort()).toEqual(storedKeys.sort());
});

test("leaves nothing behind when an upload is removed halfway", async () => {
  const server = createMemoryMediaServer();
  const device = await createOutboxDevice({
    createMediaStore: server.createMediaStore,
  });
  const heldChunk = server.holdChunk(1);
  const { id } = await enqueuePdf(device);
  const releaseChunk = await heldChunk;

  await device.outbox.remove(id);
  releaseChunk();
  await device.enqueue({ body: "Later" });
  await device.waitUntilEmpty();

  expect(await readMessageBodies(device.connectionId)).toEqual(["Later"]);
  expect(server.filesById.size).toBe(0);
  expect(await device.storage.listKeys()).toEqual([]);
  expect(device.fileSystem.listUris()).toEqual([]);
});

test("an upload delays only the later messages of its own chat", async () => {
  const { therapist, connectionId: otherId } = await createConnectedUsers();
  const connectionId = await connectUsers(await createClient(), therapist);
  const { createMediaStore, holdChunk } = createMemoryMediaServer();
  const device = createTestDevice({ createMediaStore });
  const { userServices } = await startServices({ account: therapist, device });
  const enqueue = (content) =>
    userServices.outbox.enqueue({ connectionId, ...content });
  const heldChunk = holdChunk(1);
  await enqueuePdf({ ...device.adapters, enqueue });
  await heldChunk;

  await enqueue({ body: "Same chat" });
  await enqueue({ connectionId: otherId, body: "Other chat" });

  await waitUntil(async () =>
    expect(await readMessageBodies(otherId)).toEqual(["Other chat"]),
  );
  expect(await readMessageBodies(connectionId)).toEqual([]);
});

test("a message whose stored file is damaged fails alone", async () => {
  allowErrors("chat.sendMessage");
  const device = await createOutboxDevice();
  device.setOnline(false);
  const { id } = await enqueuePdf(device);
  await device.enqueue({ body: "Later" });
  const keys = [...device.keyValueStorage.values.keys()];
  damageValue(
    device.keyValueStorage,
    keys.find((key) => key.includes("unsentFiles/")),
  );

  await device.restart();
  device.setOnline(true);

  await waitUntil(() =>
    expect(device.outbox.collection.getRecords()).toMatchObject([
      { id, syncState: "failed" },
    ]),
  );
  expect(await readMessageBodies(device.connectionId)).toEqual(["Later"]);
});

test("writes no message for an upload that fails", async () => {
  allowErrors("chat.sendMessage");
  const server = createMemoryMediaServer();
  const device = await createOutboxDevice({
    createMediaStore: server.createMediaStore,
  });
  server.beforeChunk = () => Promise.reject(new Error("Upload failed"));

  const { id } = await enqueuePdf(device);

  await waitUntil(() =>
    expect(device.outbox.collection.getRecord(id).syncState).toBe("failed"),
  );
  expect(await readMessageBodies(device.connectionId)).toEqual([]);
});
