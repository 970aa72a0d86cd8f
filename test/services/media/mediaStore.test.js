import { Buffer } from "node:buffer";

import { range } from "es-toolkit";

import { DEFAULT_TIMEOUTS } from "#constants/timeouts";
import { MAX_ATTACHMENT_BYTES } from "#domain/chat/attachment";
import { CHUNK_BYTES } from "#services/media/attachmentFiles";
import { createFirestoreMediaStore } from "#services/media/createFirestoreMediaStore";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import { createMemoryMediaServer } from "../../fakes/memoryMediaStore.js";
import { createConnectedUsers } from "../../support/account/accounts.js";
import {
  buildPdf,
  buildZip,
  hashBytes,
  writePickedFile,
} from "../../support/chat/attachments.js";
import { writeDocuments } from "../../support/firebase/adminFirestore.js";
import { createSignedInClient } from "../../support/firebase/firebaseClient.js";

const id = "attachment-1";

function createDevice(createMediaStore, dependencies) {
  const fileSystem = createMemoryFileSystem();
  const store = createMediaStore({
    ...dependencies,
    fileSystem,
    timeouts: DEFAULT_TIMEOUTS,
  });
  return {
    store,
    fileSystem,
    putBytes: (bytes, { name, ...meta } = {}) =>
      store.put(writePickedFile(fileSystem, bytes, name), { id, ...meta }),
    downloadHash: async () =>
      hashBytes(fileSystem.readFile(await store.getUrl(id))),
  };
}

async function createFirestoreDevices(users) {
  const { client, therapist, connectionId } =
    users ?? (await createConnectedUsers());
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

  test("keeps a file name that contains a path", async () => {
    const name = "../Café plan (1).pdf";

    const attachment = await sender.putBytes(buildPdf(), { name });

    expect(attachment.fileName).toBe(name);
  });

  test("caches a file under a sanitized name", async () => {
    await sender.putBytes(buildPdf(), { name: "../Café plan (1).pdf" });

    await recipient.store.getUrl(id);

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

describe("a file of exactly 20 MB", () => {
  const SIZE_BYTES = 20 * 1_048_576;

  test("is split into chunks and joined unchanged", async () => {
    const [sender, recipient] = createMemoryDevices();
    const bytes = buildPdf(SIZE_BYTES);

    await sender.putBytes(bytes);

    expect(await recipient.downloadHash()).toBe(hashBytes(bytes));
  });

  test("passes the rules up to its last chunk, and downloads in order", async () => {
    const users = await createConnectedUsers();
    const [sender, recipient] = await createFirestoreDevices(users);
    const bytes = buildPdf(SIZE_BYTES);
    const chunksPath = `connections/${users.connectionId}/attachments/${id}/chunks`;
    // The emulator is slow with large documents, so these chunks hold one byte.
    const middleIndexes = range(1, SIZE_BYTES / CHUNK_BYTES - 1);
    await putFirstChunkOnly(sender, bytes);
    await writeDocuments(
      Object.fromEntries(
        middleIndexes.map((index) => [
          `${chunksPath}/${index}`,
          { data: Buffer.of(index).toString("base64") },
        ]),
      ),
    );

    await sender.putBytes(bytes);

    const expectedBytes = Buffer.concat([
      bytes.subarray(0, CHUNK_BYTES),
      Buffer.from(middleIndexes),
      bytes.subarray(-CHUNK_BYTES),
    ]);
    expect(await recipient.downloadHash()).toBe(hashBytes(expectedBytes));
  });
});
