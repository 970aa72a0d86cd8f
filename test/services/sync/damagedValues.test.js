import { createConnectionsQuery } from "#services/connections/connectionQueries";

import {
  createClient,
  createConnectedUsers,
} from "../../support/account/accounts.js";
import {
  listStoredKeys,
  startServices,
} from "../../support/app/appServices.js";
import { writeMinimumVersion } from "../../support/app/minimumVersion.js";
import {
  damageValue,
  listQuarantinedTexts,
} from "../../support/app/storageDamage.js";
import { readMessageBodies } from "../../support/chat/chat.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { writeSyncedRecords } from "../../support/firebase/syncedRecords.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { writePlanItems } from "../../support/safetyPlan/safetyPlan.js";

const LOSS_KINDS_BY_PATTERN = [
  [/:collections\/(registrations|safetyPlanItems)\//, []],
  [/:collections\/outbox\//, ["messages"]],
  [/:drafts\//, ["drafts"]],
  [/:profile$/, []],
  [/^device:settings$/, []],
  [/(?<!^device):settings$/, ["settings"]],
  [/^device:currentUser$/, []],
  [/^device:appConfig$/, []],
  [/^auth:/, []],
  [/:schemaVersion$/, []],
  [/:sync\/cursors\//, []],
  [/:sync\/deviceId$/, []],
  [/:query-/, []],
];
// Other tests publish articles, so their shards vary in number. The cursor of an
// empty collection is no other kind of value than the two that are damaged.
const SKIPPED_KEY_PATTERN =
  /\/articles|:sync\/cursors\/(?!registrations|safetyPlanItems)/;

/** Leaves a closed phone with a value of every kind. */
async function createFilledDevice() {
  const { client, connectionId } = await createConnectedUsers();
  await writeMinimumVersion();
  await writeSyncedRecords(client, "registrations", [
    buildRegistration({ clientId: client.id }),
  ]);
  await writePlanItems(client, [{}]);
  const app = await startServices({ account: client });
  const services = app.clientServices;
  await services.sync.syncNow();
  app.adapters.connectivity.setOnline(false);
  await app.deviceSettings.update({ themeName: "dark" });
  await services.settings.update({ isAppLockEnabled: true });
  await services.drafts.saveDraft("chat/1", { text: "Half a thought" });
  await services.outbox.enqueue({ connectionId, body: "Unsent" });
  services.liveQueries.setValue(createConnectionsQuery(services).queryKey, []);
  const { keyValueStorage } = app.adapters;
  await waitUntil(() =>
    expect(keyValueStorage.values.has("device:appConfig")).toBe(true),
  );
  await app.close();
  app.adapters.connectivity.setOnline(true);
  return { client, connectionId, device: app.device, keyValueStorage };
}

async function relaunch({ client, device }, damagedKey) {
  const app = await startServices({ device });
  if (damagedKey.startsWith("auth:")) {
    await app.waitForStatus("signedOut");
    await app.account.runTransition(() =>
      app.credentials.signInWithPassword(client),
    );
  }
  await app.waitForStatus("signedIn");
  const services = app.account.store.getState().clientServices;
  await waitUntil(async () =>
    expect(await services.queues.syncNow()).toBe(true),
  );
  return { close: app.close, services };
}

test("the app recovers from damage to each kind of stored value", async () => {
  const phone = await createFilledDevice();
  const { client, connectionId, device, keyValueStorage } = phone;
  const stores = [keyValueStorage, device.adapters.keyStore];
  const snapshots = stores.map(({ values }) => new Map(values));
  const keys = [...keyValueStorage.values.keys()].filter(
    (key) => !SKIPPED_KEY_PATTERN.test(key),
  );
  for (const [pattern] of LOSS_KINDS_BY_PATTERN) {
    expect(keys).toContainEqual(expect.stringMatching(pattern));
  }

  for (const key of keys) {
    stores.forEach(({ values }, index) => {
      values.clear();
      snapshots[index].forEach((value, name) => values.set(name, value));
    });
    const damagedText = damageValue(keyValueStorage, key);

    const { services, close } = await relaunch(phone, key);
    await services.liveQueries.listStoredQueries();
    await services.outbox.enqueue({ connectionId, body: key });
    await waitUntil(() =>
      expect(services.outbox.collection.getRecords()).toEqual([]),
    );

    expect({
      key,
      quarantinedTexts: listQuarantinedTexts(keyValueStorage),
      lossKinds: services.damageReport.store.getState().lossKinds,
      isLocked: services.appLock.store.getState().isLocked,
      registrationCount: services.collections.registrations.getRecords().length,
      planItemCount: services.collections.safetyPlanItems.getRecords().length,
      lastMessage: (await readMessageBodies(connectionId)).at(-1),
    }).toEqual({
      key,
      quarantinedTexts: [damagedText],
      lossKinds:
        LOSS_KINDS_BY_PATTERN.find(([pattern]) => pattern.test(key))?.[1] ?? [],
      // A password has just been entered.
      isLocked: !key.startsWith("auth:"),
      registrationCount: 1,
      planItemCount: 1,
      lastMessage: key,
    });
    await waitUntil(() =>
      expect(services.profile.getProfile().email).toBe(client.email),
    );
    await close();
  }
});

describe("quarantined values", () => {
  async function startWithQuarantine() {
    const client = await createClient();
    const { device, deviceSettings, close } = await startServices({
      account: client,
    });
    await deviceSettings.update({ themeName: "dark" });
    await close();
    const { keyValueStorage } = device.adapters;
    const damagedTexts = ["device:settings", `${client.id}:profile`].map(
      (key) => damageValue(keyValueStorage, key),
    );
    return { ...(await startServices({ device })), client, damagedTexts };
  }

  test("survive a sign-out, with their encryption key", async () => {
    const { account, adapters, client, damagedTexts } =
      await startWithQuarantine();

    await account.signOut();

    expect(listQuarantinedTexts(adapters.keyValueStorage)).toEqual(
      damagedTexts,
    );
    expect(adapters.keyStore.values.has(`tidenote.${client.id}`)).toBe(true);
  });

  test("are removed with the account", async () => {
    const { account, adapters, client } = await startWithQuarantine();

    await account.deleteAccount(async () => {});

    expect(listQuarantinedTexts(adapters.keyValueStorage)).toEqual([]);
    expect(listStoredKeys(adapters, client)).toEqual([]);
  });
});
