import { uniq } from "es-toolkit";
import { readFileSync } from "node:fs";

import { OWN_COLLECTION_NAMES } from "../../support/common/ownCollections.js";
import { writeDocuments } from "./database.js";
import {
  addAgendaTopic,
  addAttachment,
  addHelpTicket,
  addMessage,
  addNote,
  addNotice,
  addPrivateNote,
  addSession,
  setReadReceipt,
} from "./documents.js";
import { issueCode } from "./signInCodes.js";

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
  const fieldsByCollection = {
    registrations: { text: CLIENT_TEXT, isPrivate: false },
    tasks: { title: CLIENT_TEXT },
    activities: { name: CLIENT_TEXT },
    bookmarks: { articleId: CLIENT_TEXT },
    safetyPlanItems: { text: CLIENT_TEXT, sharedWithTherapistId: therapist.id },
  };
  const syncedDocuments = OWN_COLLECTION_NAMES.flatMap((name) => [
    [`users/${client.id}/syncCounters/${name}`, { revision: 1 }],
    [
      `users/${client.id}/${name}/first`,
      {
        id: "first",
        revision: 1,
        saveIds: ["first-save"],
        isDeleted: false,
        ...(fieldsByCollection[name] ?? { text: CLIENT_TEXT }),
      },
    ],
  ]);
  await writeDocuments({
    ...Object.fromEntries(syncedDocuments),
    [`users/${client.id}/unshareSignals/registrations`]: { id: "signal" },
  });
  await addAgendaTopic(
    await addSession(connection, "scheduled"),
    client,
    CLIENT_TEXT,
  );
  await addNotice(client);
  await addPrivateNote(connection, THERAPIST_TEXT);
  await issueCode(client.email);

  const parents = {
    connectionId,
    sessionRef: await addSession(connection, "ended"),
  };
  await addAgendaTopic(parents.sessionRef, client, CLIENT_TEXT);
  await fillSharedCollections(client, CLIENT_TEXT, parents);
  await fillSharedCollections(therapist, THERAPIST_TEXT, parents);
}
