import { MAX_ATTACHMENT_BYTES } from "#domain/attachment";
import { CHUNK_BYTES } from "#services/media/attachmentFiles";
import { createFirestoreMediaStore } from "#services/media/createFirestoreMediaStore";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import { createMemoryMediaServer } from "../../fakes/memoryMediaStore.js";
import { createConnectedUsers } from "../../support/accounts.js";
import {
  buildPdf,
  buildZip,
  hashBytes,
  writePickedFile,
} from "../../support/attachments.js";
import { createSignedInClient } from "../../support/firebaseClient.js";
import { addTeardown } from "../../support/teardowns.js";

const id = "attachment-1";

function createDevice(createMediaStore, dependencies) {
  const fileSystem = createMemoryFileSystem();
  const store = createMediaStore({ ...dependencies, fileSystem });
  return {
    store,
    fileSystem,
    putBytes: (bytes, { name, ...meta } = {}) =>
      store.put(writePickedFile(fileSystem, bytes, name), { id, ...meta }),
    downloadHash: async () =>
      hashBytes(fileSystem.readFile(await store.getUrl(id))),
  };
}

async function createFirestoreDevices() {
  const { client, therapist, connectionId } = await createConnectedUsers();
  return Promise.all(
    [client, therapist].map(async (account) => {
      const { firestore } = await createSignedInClient(account);
      const dependencies = { firestore, userId: account.id, connectionId };
      return createDevice(createFirestoreMediaStore, dependencies);
    }),
  );
}

function createMemoryDevices() {
  const { createMediaStore } = createMemoryMediaServer();
  return [createDevice(createMediaStore), createDevice(createMediaStore)];
}

async function putFirstChunkOnly(device, bytes) {
  const controller = new AbortController();
  const upload = device.putBytes(bytes, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(upload).rejects.toThrow("aborted");
}

describe.each([
  ["Firestore", createFirestoreDevices],
  ["memory", createMemoryDevices],
])("the %s MediaStore", (_name, createDevices) => {
  let sender;
  let recipient;

  beforeEach(async () => {
    [sender, recipient] = await createDevices();
  });

  test("delivers a file of exactly 20 MB to the other device", async () => {
    const bytes = buildPdf(20 * 1_048_576);
    // The emulator keeps every document in memory for the rest of the run.
    addTeardown(() => sender.store.remove(id));

    await sender.putBytes(bytes);

    expect(await recipient.downloadHash()).toBe(hashBytes(bytes));
  });

  test.each([
    ["too-large", () => buildPdf(MAX_ATTACHMENT_BYTES + 1)],
    ["empty", () => buildPdf(0)],
    ["unsupported", buildZip],
  ])(
    "refuses a file that is %s, and stores nothing",
    async (reason, buildBytes) => {
      const upload = sender.putBytes(buildBytes(), { name: "notes.pdf" });

      await expect(upload).rejects.toMatchObject({ reason });
      await expect(recipient.store.getUrl(id)).rejects.toMatchObject({
        reason: "not-found",
      });
    },
  );

  test("keeps a name with a path, and caches the file under a plain one", async () => {
    const name = "../Café plan (1).pdf";

    const attachment = await sender.putBytes(buildPdf(), { name });
    await recipient.store.getUrl(id);

    expect(attachment.fileName).toBe(name);
    expect(recipient.fileSystem.listUris()).toEqual([
      "file:///cache/attachments/attachment-1/_Cafe_plan_1_.pdf",
    ]);
  });

  test("reports the progress of an upload", async () => {
    const onProgress = jest.fn();

    await sender.putBytes(buildPdf(CHUNK_BYTES + 1), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test("downloads a file once, with progress", async () => {
    await sender.putBytes(buildPdf(CHUNK_BYTES + 1));
    const onProgress = jest.fn();

    await recipient.store.getUrl(id, { onProgress });
    await recipient.store.getUrl(id, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test("resumes an interrupted upload at its next chunk", async () => {
    const bytes = buildPdf(CHUNK_BYTES + 1);
    await putFirstChunkOnly(sender, bytes);
    const onProgress = jest.fn();

    await sender.putBytes(bytes, { onProgress });

    expect(onProgress.mock.calls).toEqual([[1]]);
    expect(await recipient.downloadHash()).toBe(hashBytes(bytes));
  });

  test("leaves no file after a download that fails halfway", async () => {
    await putFirstChunkOnly(sender, buildPdf(CHUNK_BYTES + 1));

    await expect(recipient.store.getUrl(id)).rejects.toThrow();

    expect(recipient.fileSystem.listUris()).toEqual([]);
  });

  test("removes a file, also when asked twice", async () => {
    await sender.putBytes(buildPdf());

    await sender.store.remove(id);
    await sender.store.remove(id);

    await expect(recipient.store.getUrl(id)).rejects.toMatchObject({
      reason: "not-found",
    });
  });

  test("removes the chunks of an interrupted 20 MB upload", async () => {
    await putFirstChunkOnly(sender, buildPdf(MAX_ATTACHMENT_BYTES));
    const otherBytes = buildPdf();

    await sender.store.remove(id);
    await sender.putBytes(otherBytes);

    expect(await recipient.downloadHash()).toBe(hashBytes(otherBytes));
  });
});
