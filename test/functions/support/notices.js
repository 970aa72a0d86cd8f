import { randomUUID } from "node:crypto";

import { buildSessionDocument } from "../../../dev/seed/sessionDocument.js";
import { DAY_MS } from "../../../functions/src/config/durations.js";
import { firestore, functions } from "./functions.js";

export const getFutureDate = (dayCount) =>
  new Date(Date.now() + dayCount * DAY_MS);

export async function listNotices(user) {
  const { docs } = await firestore.collection(`users/${user.id}/notices`).get();
  return docs.map((notice) => notice.data());
}

export async function listNoticeKinds(user) {
  return (await listNotices(user)).map(({ kind }) => kind);
}

/** Runs `write()`, and returns the event that it causes for `documentRef`. */
export async function captureEvent(documentRef, write) {
  const before = await documentRef.get();
  await write();
  return { data: { before, after: await documentRef.get() } };
}

/** Merges `fields` into a session, runs its trigger and returns the event. */
export async function changeSession(sessionRef, fields) {
  const event = await captureEvent(sessionRef, () =>
    sessionRef.set(fields, { merge: true }),
  );
  await functions.handleSessionChange.run(event);
  return event;
}

export async function bookSession(
  { client, therapist, connectionId },
  { id = randomUUID(), dayCount = 1, ...fields } = {},
) {
  const sessionRef = firestore.doc(`sessions/${id}`);
  await changeSession(
    sessionRef,
    buildSessionDocument({
      id,
      connectionId,
      clientId: client.id,
      therapistId: therapist.id,
      status: "scheduled",
      scheduledAt: getFutureDate(dayCount),
      ...fields,
    }),
  );
  return sessionRef;
}

export function cancelSession(sessionRef, fields) {
  return changeSession(sessionRef, {
    status: "ended",
    cancelledAt: new Date(),
    ...fields,
  });
}

export function startSession(sessionRef, startedAt = new Date()) {
  return changeSession(sessionRef, { status: "live", startedAt });
}
