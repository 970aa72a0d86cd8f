import { readFileSync } from "node:fs";

import { uniq } from "es-toolkit";

import {
  addAgendaTopic,
  addAttachment,
  addHelpTicket,
  addMessage,
  addNote,
  addSession,
  addSyncedRecord,
  setReadReceipt,
} from "./documents.js";
import { callFunction, SIGNED_OUT } from "./functions.js";

export const CLIENT_TEXT = "written by the client";
export const THERAPIST_TEXT = "written by the therapist";

/** Returns the name of every collection that firestore.rules mentions. */
export function listRuleCollections() {
  const matches = readFileSync("firestore.rules", "utf8").matchAll(
    /match \/(?!databases)(\S+)/g,
  );
  const pathSegments = [...matches].map(([, path]) => path.split("/"));
  return uniq(
    pathSegments.flatMap((segments) =>
      segments.filter((_, index) => index % 2 === 0),
    ),
  );
}

export function getCollectionNames(snapshots) {
  return uniq(snapshots.map(({ ref }) => ref.parent.id)).sort();
}

async function fillSharedCollections(user, text, { connectionId, sessionRef }) {
  const attachmentRef = await addAttachment(connectionId, user, {
    fileName: text,
    chunks: [text],
  });
  await addMessage(connectionId, user, {
    body: text,
    attachmentId: attachmentRef.id,
  });
  await setReadReceipt(connectionId, user, new Date());
  await addNote(sessionRef, user, text);
  await addHelpTicket(user, { message: text });
}

/** Stores a document in every collection that either member can write. */
export async function fillCollections(connection) {
  const { client, therapist, connectionId } = connection;
  await addSyncedRecord(client, "registrations", {
    text: CLIENT_TEXT,
    isPrivate: false,
  });
  await addSyncedRecord(client, "tasks", { title: CLIENT_TEXT });
  await addSyncedRecord(client, "bookmarks", { articleId: CLIENT_TEXT });
  await addSyncedRecord(client, "safetyPlanItems", {
    text: CLIENT_TEXT,
    sharedWithTherapistId: therapist.id,
  });
  await addAgendaTopic(
    await addSession(connection, "scheduled"),
    client,
    CLIENT_TEXT,
  );
  await callFunction(SIGNED_OUT, "requestSignInCode", { email: client.email });

  const parents = {
    connectionId,
    sessionRef: await addSession(connection, "ended"),
  };
  await addAgendaTopic(parents.sessionRef, client, CLIENT_TEXT);
  await fillSharedCollections(client, CLIENT_TEXT, parents);
  await fillSharedCollections(therapist, THERAPIST_TEXT, parents);
}
