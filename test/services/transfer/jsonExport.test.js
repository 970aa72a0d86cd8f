import { noop, range } from "es-toolkit";

import { createId } from "#domain/common/ids";
import { writeJsonExport } from "#services/transfer/writeJsonExport";
import { getAttachmentUri } from "#services/media/attachmentFiles";

import {
  createClient,
  createConnectedUsers,
} from "../../support/account/accounts.js";
import {
  interceptCallable,
  startServices,
} from "../../support/app/appServices.js";
import { buildPdf } from "../../support/chat/attachments.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { writeSyncedRecords } from "../../support/firebase/syncedRecords.js";

/** Starts services that have pulled `registrations`, and push nothing. */
async function startWithoutPush(account, registrations = []) {
  if (registrations.length > 0) {
    await writeSyncedRecords(account, "registrations", registrations);
  }
  const services = await startServices({ account });
  await services.clientServices.sync.syncNow();
  await services.pauseQueues();
  return services;
}

async function exportData({ userServices, adapters: { fileSystem } }, options) {
  const { uri } = await writeJsonExport(userServices, {
    fileSystem,
    signal: new AbortController().signal,
    onProgress: noop,
    ...options,
  });
  return JSON.parse(new TextDecoder().decode(fileSystem.readFile(uri)));
}

test("joins the pages of a large journal, with rising progress", async () => {
  const client = await createClient();
  const text = `"€\n${"€".repeat(4990)}😀`;
  const expected = range(250).map(() =>
    buildRegistration({ clientId: client.id, text }),
  );
  await writeSyncedRecords(client, "registrations", expected);
  const services = await startServices({ account: client });
  await services.pauseQueues();
  const fractions = [];

  const data = await exportData(services, {
    onProgress: ({ fraction }) => fractions.push(fraction),
  });

  expect(data).toMatchObject({
    format: "tidenote-export",
    version: 2,
    userId: client.id,
  });
  expect(data.registrations).toEqual(
    expected.sort((a, b) => (a.id < b.id ? -1 : 1)),
  );
  expect(fractions[0]).toBeLessThan(0.1);
  expect(fractions.at(-1)).toBe(1);
});

test("5 synced entries, 1 unsynced and 1 unsynced edit give 6, with the edit", async () => {
  const client = await createClient();
  const [added, ...synced] = range(6).map(() =>
    buildRegistration({ clientId: client.id }),
  );
  const services = await startWithoutPush(client, synced);
  const edited = { ...synced[0], text: "Edited" };
  await services.clientServices.collections.registrations.saveMany([
    added,
    edited,
  ]);

  const { registrations } = await exportData(services);

  expect(new Set(registrations)).toEqual(
    new Set([added, edited, ...synced.slice(1)]),
  );
});

test("omits an entry whose deletion has not synced", async () => {
  const client = await createClient();
  const registration = buildRegistration({ clientId: client.id });
  const services = await startWithoutPush(client, [registration]);
  await services.clientServices.collections.registrations.remove(
    registration.id,
  );

  expect((await exportData(services)).registrations).toEqual([]);
});

test("includes unsent messages with their files, and drafts", async () => {
  const { client, connectionId } = await createConnectedUsers();
  const services = await startWithoutPush(client);
  const { fileSystem } = services.adapters;
  const bytes = buildPdf();
  const attachment = {
    id: createId(),
    kind: "file",
    mime: "application/pdf",
    sizeBytes: bytes.length,
    fileName: "Plan.pdf",
  };
  fileSystem.writeFile(getAttachmentUri(fileSystem, attachment), bytes);
  await services.userServices.outbox.enqueue({
    connectionId,
    body: "My plan",
    attachment,
  });
  await services.userServices.drafts.saveDraft("chat/1", "Half a thought");

  expect(await exportData(services)).toMatchObject({
    messages: [{ body: "My plan", attachmentId: attachment.id, sentAt: null }],
    attachments: [{ ...attachment, connectionId, chunkCount: 1 }],
    chunks: [
      { id: "0", attachmentId: attachment.id, data: bytes.toString("base64") },
    ],
    drafts: [{ id: "chat/1", value: "Half a thought" }],
  });
});

test("includes profile changes that have not synced", async () => {
  const services = await startServices({ account: await createClient() });

  const { users } = await services.account.pauseServerAccess(async () => {
    await services.userServices.profile.update({
      gpPhone: "020 123",
      language: "nl",
    });
    return exportData(services);
  });

  expect(users).toMatchObject([
    {
      gpPhone: "020 123",
      preferences: { language: "nl", isUnreadMailEnabled: false },
    },
  ]);
});

test("a therapist's export holds no client's journal", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  const registration = buildRegistration({ clientId: client.id });
  await writeSyncedRecords(client, "registrations", [registration]);

  const data = await exportData(await startServices({ account: therapist }));

  expect(data.connections).toMatchObject([{ id: connectionId }]);
  expect(JSON.stringify(data)).not.toContain(registration.text);
});

test("requests a page again after a network error", async () => {
  const services = await startServices({ account: await createClient() });
  services.adapters.timeouts.minRetryDelayMs = 1;
  const intercept = jest.fn((sendRequest) => sendRequest());
  intercept.mockRejectedValueOnce(new Error("Network request failed"));
  interceptCallable("exportUserData", intercept);

  expect((await exportData(services)).users).toHaveLength(1);
});

test("exports the device's data if the server stays unreachable", async () => {
  const client = await createClient();
  const registration = buildRegistration({ clientId: client.id });
  const { clientServices, adapters } = await startWithoutPush(client, [
    registration,
  ]);
  adapters.timeouts.minRetryDelayMs = 1;
  interceptCallable("exportUserData", () =>
    Promise.reject(new Error("Network request failed")),
  );

  const data = await exportData({ userServices: clientServices, adapters });

  expect(data.registrations).toEqual([registration]);
  expect(data.incomplete.collections).toContain("messages");
});

test("an offline export has the collections of an online one", async () => {
  const { clientServices, adapters } = await startWithoutPush(
    await createClient(),
  );
  const services = { userServices: clientServices, adapters };
  const expectedKeys = [
    ...Object.keys(await exportData(services)),
    "incomplete",
  ];

  adapters.connectivity.setOnline(false);

  expect(Object.keys(await exportData(services)).sort()).toEqual(
    expectedKeys.sort(),
  );
});

test("leaves no partial file when it is cancelled", async () => {
  const services = await startServices({ account: await createClient() });
  const controller = new AbortController();

  const result = exportData(services, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow(/aborted/);
  expect(services.adapters.fileSystem.listUris()).toEqual([]);
});

test("fails instead of omitting records that the device cannot read", async () => {
  const { device, close } = await startServices({
    account: await createClient(),
  });
  await close();
  device.adapters.keyValueStorage.beforeRead = (keys) => {
    if (keys.some((key) => key.includes("collections/registrations/"))) {
      throw new Error("Disk read failed");
    }
  };

  const result = exportData(await startServices({ device }));

  await expect(result).rejects.toMatchObject({ reason: "storage-unreadable" });
});
