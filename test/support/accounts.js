import { randomUUID } from "node:crypto";

import { sampleSize } from "es-toolkit";

import {
  buildConnectionDocument,
  buildTherapistProfileDocument,
  buildUserDocument,
} from "../../dev/seed/documents.js";
import { updateDocument, writeDocument } from "./adminFirestore.js";
import { EMULATOR_ENVIRONMENT } from "./emulatorEnvironment.js";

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

async function createAccount({ role, displayName, email = createEmail(role) }) {
  const { localId: id } = await callAuthAdmin("accounts", {
    email,
    password: TEST_PASSWORD,
    emailVerified: true,
  });
  await callAuthAdmin("accounts:update", {
    localId: id,
    customAttributes: JSON.stringify({ role }),
  });
  const account = { id, role, displayName, email, password: TEST_PASSWORD };
  await writeDocument(`users/${id}`, buildUserDocument(account));
  return account;
}

export async function createInstitution() {
  const institution = {
    id: randomUUID(),
    name: "Harbour Clinic",
    therapistCode: sampleSize([..."ACDEFHJKMNPRTWXY3479"], 12).join(""),
    createdAt: new Date(),
  };
  await writeDocument(`institutions/${institution.id}`, institution);
  return institution;
}

/** Returns a registered `{ id, role, displayName, email, password }`. */
export function createClient(overrides) {
  return createAccount({ role: "client", displayName: "Robin", ...overrides });
}

export async function createTherapist({ institution, ...overrides } = {}) {
  institution ??= await createInstitution();
  const account = await createAccount({
    role: "therapist",
    displayName: "Sam Vos",
    ...overrides,
  });
  await writeDocument(
    `therapistProfiles/${account.id}`,
    buildTherapistProfileDocument({
      userId: account.id,
      institutionId: institution.id,
    }),
  );
  return { ...account, institution };
}

/** Writes an active connection, and returns its id. */
export async function connectUsers(client, therapist) {
  const id = randomUUID();
  await writeDocument(
    `connections/${id}`,
    buildConnectionDocument({
      id,
      client,
      therapist,
      institutionName: therapist.institution.name,
    }),
  );
  await updateDocument(`users/${client.id}`, {
    activeTherapistId: therapist.id,
  });
  return id;
}

export async function createConnectedUsers() {
  const client = await createClient();
  const therapist = await createTherapist();
  const connectionId = await connectUsers(client, therapist);
  return { client, therapist, connectionId };
}
