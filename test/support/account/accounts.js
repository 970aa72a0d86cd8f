import { randomUUID } from "node:crypto";

import { sampleSize, toMerged } from "es-toolkit";

import {
  buildConnectionDocument,
  buildTherapistProfileDocument,
  buildUserDocument,
} from "../../../dev/seed/documents.js";
import { buildSummary } from "../caseload/summaries.js";
import {
  updateDocument,
  writeDocument,
  writeDocuments,
} from "../firebase/adminFirestore.js";
import { EMULATOR_ENVIRONMENT } from "../firebase/emulatorEnvironment.js";

const { projectId, ports } = EMULATOR_ENVIRONMENT;
const AUTH_ADMIN_URL = `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${projectId}`;

export const TEST_PASSWORD = "correct horse battery";

/** Calls the Auth emulator's admin API, such as "accounts:update". */
async function callAuthAdmin(method, body) {
  const response = await fetch(`${AUTH_ADMIN_URL}/${method}`, {
    method: "POST",
    headers: {
      Authorization: "Bearer owner",
      "Content-Type": "application/json",
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} failed: ${await response.text()}`);
  }
  return response.json();
}

export function createEmail(prefix = "user") {
  return `${prefix}-${randomUUID()}@example.org`;
}

/** Creates a verified Auth account with a role claim, and no user document. */
export async function createAuthAccount({
  role,
  displayName,
  email = createEmail(role),
}) {
  const { localId: id } = await callAuthAdmin("accounts", {
    email,
    password: TEST_PASSWORD,
    emailVerified: true,
  });
  await callAuthAdmin("accounts:update", {
    localId: id,
    customAttributes: JSON.stringify({ role }),
  });
  return { id, role, displayName, email, password: TEST_PASSWORD };
}

// The unread mail's trigger waits 5 s, and the emulator delays all other triggers.
function buildTestUser(account) {
  return toMerged(buildUserDocument(account), {
    preferences: { isUnreadMailEnabled: false },
  });
}

function buildInstitution() {
  return {
    id: randomUUID(),
    name: "Harbour Clinic",
    therapistCode: sampleSize([..."ACDEFHJKMNPRTWXY3479"], 12).join(""),
    createdAt: new Date(),
  };
}

export async function createInstitution() {
  const institution = buildInstitution();
  await writeDocument(`institutions/${institution.id}`, institution);
  return institution;
}

function createClientLogin(overrides) {
  return createAuthAccount({
    role: "client",
    displayName: "Robin",
    ...overrides,
  });
}

/** Returns a registered `{ id, role, displayName, email, password }`. */
export async function createClient(overrides) {
  const client = await createClientLogin(overrides);
  await writeDocument(`users/${client.id}`, buildTestUser(client));
  return client;
}

/** Returns a `therapist` with a login, and the `documents` that register them. */
async function prepareTherapist({ institution, ...overrides } = {}) {
  const account = await createAuthAccount({
    role: "therapist",
    displayName: "Sam Vos",
    ...overrides,
  });
  const documents = { [`users/${account.id}`]: buildTestUser(account) };
  if (!institution) {
    institution = buildInstitution();
    documents[`institutions/${institution.id}`] = institution;
  }
  documents[`therapistProfiles/${account.id}`] = buildTherapistProfileDocument({
    userId: account.id,
    institutionId: institution.id,
  });
  return { therapist: { ...account, institution }, documents };
}

export async function createTherapist(options) {
  const { therapist, documents } = await prepareTherapist(options);
  await writeDocuments(documents);
  return therapist;
}

function buildActiveConnection(client, therapist) {
  return buildConnectionDocument({
    id: randomUUID(),
    client,
    therapist,
    institutionName: therapist.institution.name,
  });
}

/** Writes an active connection, and returns its id. */
export async function connectUsers(client, therapist) {
  const connection = buildActiveConnection(client, therapist);
  await writeDocument(`connections/${connection.id}`, connection);
  await updateDocument(`users/${client.id}`, {
    activeTherapistId: therapist.id,
  });
  return connection.id;
}

/** Unlike `connectUsers`, this updates no user document, so no trigger runs. */
export async function createConnectedUsers() {
  const client = await createClientLogin();
  const { therapist, documents } = await prepareTherapist();
  const connection = buildActiveConnection(client, therapist);
  await writeDocuments({
    ...documents,
    [`users/${client.id}`]: {
      ...buildTestUser(client),
      activeTherapistId: therapist.id,
    },
    [`connections/${connection.id}`]: {
      ...connection,
      summary: buildSummary(),
    },
  });
  return { client, therapist, connectionId: connection.id };
}
