import { fireEvent, waitFor } from "@testing-library/react-native";

import { createClient } from "./accounts.js";
import { readCollection } from "./adminFirestore.js";
import { launchApp } from "./launchApp.jsx";
import { buildRegistration } from "./registrations.js";
import { writeSyncedRecords } from "./syncedRecords.js";

export const TEXT_LABEL = "In your own words";
export const SHARD_KEY_PREFIX = "collections/registrations/";

/** Writes one registration to the server for each of `overridesList`. */
export function writeRegistrations(client, overridesList) {
  const registrations = overridesList.map((overrides) =>
    buildRegistration({ clientId: client.id, ...overrides }),
  );
  return writeSyncedRecords(client, "registrations", registrations);
}

export function readRegistrations(client) {
  return readCollection(`users/${client.id}/registrations`);
}

/** Returns `{ app, client }` on the Journal tab, after the first pull. */
export async function launchJournal({ client, registrations = [] } = {}) {
  client ??= await createClient();
  if (registrations.length > 0) {
    await writeRegistrations(client, registrations);
  }
  const app = await launchApp({ account: client });
  await app.openTab("Journal");
  await app.findAllByText(/^(Synced|No registrations yet)$/);
  await waitForTextRemoval(app, "Fetching your journal");
  return { app, client };
}

export function waitForTextRemoval(app, text) {
  return waitFor(() => expect(app.queryAllByText(text).length).toBe(0));
}

export async function startRegistration(app, { mood = "6", text }) {
  await app.press("New registration");
  await app.fill("Mood", mood);
  await app.fill(TEXT_LABEL, text);
}

/** Presses Save, and waits for the editor to close. */
export async function saveRegistration(app) {
  await app.press("Save");
  await waitForTextRemoval(app, TEXT_LABEL);
}

export async function addRegistration(app, fields) {
  await startRegistration(app, fields);
  await saveRegistration(app);
}

export async function openRegistration(app, text) {
  fireEvent.press(await app.findByText(text));
  await app.findByLabelText(TEXT_LABEL);
}

/** Returns the visible texts that match `pattern`, from top to bottom. */
export function getTexts(app, pattern) {
  return app.queryAllByText(pattern).map(({ props }) => props.children);
}
