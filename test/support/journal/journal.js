import { fireEvent } from "@testing-library/react-native";

import { ROUTES } from "#constants/routes";

import { createClient } from "../account/accounts.js";
import { launchApp } from "../app/launchApp.jsx";
import { renderScreen } from "../app/renderScreen.jsx";
import { waitUntil } from "../common/waitUntil.js";
import { readCollection } from "../firebase/adminFirestore.js";
import { writeSyncedRecords } from "../firebase/syncedRecords.js";
import { getAppServices } from "../app/launchRoute.js";
import { buildRegistration } from "./registrations.js";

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

/** Saves a registration on the phone of a launched `app`, without its editor. */
export function storeRegistration(app, overrides) {
  const { collections, userId } =
    getAppServices(app).account.store.getState().clientServices;
  return collections.registrations.save(
    buildRegistration({ clientId: userId, ...overrides }),
  );
}

function waitForJournal(app) {
  return waitUntil(
    () =>
      app.queryByText("No registrations yet") ??
      app.getAllByLabelText("Synced"),
  );
}

/** Returns `{ app, client }` on the Journal tab, after the first pull. */
export async function launchJournal({ client, registrations = [] } = {}) {
  client ??= await createClient();
  if (registrations.length > 0) {
    await writeRegistrations(client, registrations);
  }
  const app = await launchApp({ account: client });
  await app.openTab("Journal");
  await waitForJournal(app);
  await waitForTextRemoval(app, "Fetching your journal");
  return { app, client };
}

/** Renders the Journal with one registration for each of `overridesList`. */
export async function renderJournal(overridesList = []) {
  const registrations = overridesList.map((overrides) =>
    buildRegistration(overrides),
  );
  const app = await renderScreen(ROUTES.JOURNAL, {
    records: { registrations },
  });
  await waitForJournal(app);
  return app;
}

/** Renders the editor of a new registration, with a mood and `text` filled in. */
export async function renderRegistrationEditor({ mood = "6", text }, options) {
  const app = await renderScreen(ROUTES.REGISTRATION_EDITOR, options);
  await app.fill("Mood", mood);
  await app.fill(TEXT_LABEL, text);
  return app;
}

export function waitForTextRemoval(app, text) {
  return waitUntil(() => expect(app.queryAllByText(text).length).toBe(0));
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
