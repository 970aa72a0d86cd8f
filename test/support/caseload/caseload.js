import { randomUUID } from "node:crypto";

import { doc, writeBatch } from "firebase/firestore/lite";

import {
  buildConnectionDocument,
  buildUserDocument,
} from "../../../dev/seed/documents.js";
import { createTherapist } from "../account/accounts.js";
import { waitUntil } from "../common/waitUntil.js";
import { adminFirestore, readDocument } from "../firebase/adminFirestore.js";
import { buildSummary } from "./summaries.js";

/**
 * Returns a therapist with a client, who has no login, for each
 * `{ displayName, email?, summary? }`.
 */
export async function createCaseload(clients) {
  const therapist = await createTherapist();
  const batch = writeBatch(adminFirestore);
  for (const { summary, ...fields } of clients) {
    const id = randomUUID();
    const client = {
      id,
      role: "client",
      email: `${id}@example.org`,
      ...fields,
    };
    batch.set(doc(adminFirestore, "users", id), {
      ...buildUserDocument(client),
      activeTherapistId: therapist.id,
    });
    batch.set(doc(adminFirestore, "connections", id), {
      ...buildConnectionDocument({
        id,
        client,
        therapist,
        institutionName: "",
      }),
      summary: buildSummary(summary),
    });
  }
  await batch.commit();
  return therapist;
}

/** Waits for the triggers, whose write a listener that is being added could miss. */
export function waitForSummary(connectionId, expectedSummary) {
  return waitUntil(async () =>
    expect(await readDocument(`connections/${connectionId}`)).toMatchObject({
      summary: expectedSummary,
    }),
  );
}
