import { getConnectionId, LOGINS } from "../../seed/logins.js";

// These scenes change the stored data, and each `id` gets its own browser profile.
const OFFLINE_LOGIN = { ...LOGINS.client, id: "offline-client" };
const OUTDATED_LOGIN = { ...LOGINS.client, id: "outdated-client" };
const DISCHARGED_LOGIN = { ...LOGINS.dischargedClient, id: "unsent-client" };

function requireUpdate({ page }) {
  return page.route(/:batchGet/, (route) => {
    const [name] = route.request().postDataJSON().documents;
    if (!name.endsWith("/config/app")) {
      return route.continue();
    }
    const fields = { minimumAppVersion: { stringValue: "99.0.0" } };
    const found = { name, fields, updateTime: new Date().toISOString() };
    return route.fulfill({ json: [{ found }] });
  });
}

/** Runs in the page. Stores `envelope` under `storageKey`, encrypted as the app does. */
async function storeEnvelope({ userId, storageKey, envelope }) {
  const keyBytes = Uint8Array.from(
    atob(localStorage.getItem(`tidenote.${userId}`)),
    (character) => character.charCodeAt(0),
  );
  const key = await crypto.subtle.importKey("raw", keyBytes, "AES-GCM", false, [
    "encrypt",
  ]);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const ciphertext = await crypto.subtle.encrypt(
    { name: "AES-GCM", iv },
    key,
    new TextEncoder().encode(JSON.stringify(envelope)),
  );
  localStorage.setItem(
    `${userId}:${storageKey}`,
    btoa(String.fromCharCode(...iv, ...new Uint8Array(ciphertext))),
  );
}

export const scenes = [
  {
    name: "damaged-value",
    login: OFFLINE_LOGIN,
    async open({ page, waitForText }) {
      await page.evaluate(
        (key) => localStorage.setItem(key, "damaged"),
        `${LOGINS.client.id}:collections/outbox/0`,
      );
      await page.reload();
      await waitForText("layout:damage.title");
    },
  },
  {
    name: "offline-export",
    login: OFFLINE_LOGIN,
    async open({ press, waitForText, goOffline }) {
      await press("layout:settings");
      await waitForText("settings:sync.statuses.synced");
      await goOffline();
      await press(/JSON/);
      await press("transfer:json.start");
      await waitForText("transfer:json.incomplete");
    },
  },
  {
    name: "sign-out-pending-unshare",
    login: OFFLINE_LOGIN,
    async open({ press, goOffline }) {
      await press("layout:settings");
      await press("settings:data.safetyPlan");
      await goOffline();
      await press(/Sanne/, "switch");
      await press("common:back");
      await press("account:signOut.label");
    },
  },
  {
    name: "message-never-arrived",
    login: DISCHARGED_LOGIN,
    async open({ page, waitForText }) {
      const message = {
        id: "unsent",
        connectionId: getConnectionId(LOGINS.dischargedClient),
        body: "I am not doing well, please call me",
        attachment: null,
        createdAt: new Date().toISOString(),
        syncState: "failed",
      };
      await page.evaluate(storeEnvelope, {
        userId: LOGINS.dischargedClient.id,
        storageKey: "collections/outbox/0",
        envelope: { schemaVersion: 1, value: [message] },
      });
      await page.reload();
      await waitForText("notices:treatment.undelivered_one");
    },
  },
  {
    name: "outdated-journal",
    login: OUTDATED_LOGIN,
    prepare: requireUpdate,
    async open({ openTab, waitForText }) {
      await openTab("Journal");
      await waitForText("common:outdatedMessage");
    },
  },
  {
    name: "outdated-tasks",
    login: OUTDATED_LOGIN,
    prepare: requireUpdate,
    open: ({ openTab }) => openTab("Tasks"),
  },
  {
    name: "outdated-storage",
    login: OUTDATED_LOGIN,
    async open({ page, waitForText }) {
      await page.evaluate(storeEnvelope, {
        userId: LOGINS.client.id,
        storageKey: "schemaVersion",
        envelope: { schemaVersion: 99, value: 99 },
      });
      await page.reload();
      await waitForText("errors:reasons.update-required");
    },
  },
];
