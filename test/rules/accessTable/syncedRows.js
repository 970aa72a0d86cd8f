import { isEqual, pick } from "es-toolkit";

import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";

import { OWN_COLLECTION_NAMES } from "../../support/common/ownCollections.js";
import { buildTombstone, STORED_REVISION } from "../support/documents.js";
import { pushDocuments, setDocument } from "../support/operations.js";
import { listSyncedRecords, VALID_RECORDS } from "../support/syncedRecords.js";

const OWNER = ["client"];
const OWNER_AND_THERAPIST = ["client", "therapist"];
const PRIVATE = { get: OWNER, list: OWNER, create: OWNER, update: OWNER };
const SHARED = {
  ...PRIVATE,
  get: OWNER_AND_THERAPIST,
  list: OWNER_AND_THERAPIST,
};
const NEXT_REVISION = { revision: STORED_REVISION + 1 };

// Only `assignTask` creates an assigned task.
const SERVER_CREATED_PATHS = [
  "users/client/tasks/assigned",
  "users/client/tasks/former",
];

/** The therapist may read exactly the records that the definition's query matches. */
function buildRow(collectionName, record) {
  const path = `users/client/${collectionName}/${record.id}`;
  const { therapistRead } = COLLECTION_DEFINITIONS[collectionName];
  const sharedValues = therapistRead?.getFieldValues("therapist");
  const storedValues = pick(record, Object.keys(sharedValues ?? {}));
  const nextDocument =
    collectionName in VALID_RECORDS
      ? { ...record, ...NEXT_REVISION }
      : buildTombstone({ id: record.id });
  const pushDocument = (caller) =>
    pushDocuments(caller, collectionName, [nextDocument]);
  return {
    path,
    filter: () => storedValues,
    create: pushDocument,
    update: pushDocument,
    allowed: {
      ...(isEqual(storedValues, sharedValues) ? SHARED : PRIVATE),
      ...(SERVER_CREATED_PATHS.includes(path) && { create: [] }),
    },
  };
}

export const RECORD_ROWS = OWN_COLLECTION_NAMES.flatMap((name) =>
  listSyncedRecords(name).map((record) => buildRow(name, record)),
);

const raiseCounter = (caller, path) => setDocument(caller, path, NEXT_REVISION);

export const SYNCED_ROWS = [
  ...RECORD_ROWS,
  {
    path: "users/client/syncCounters/registrations",
    create: raiseCounter,
    update: raiseCounter,
    allowed: PRIVATE,
  },
  {
    path: "users/client/unshareSignals/registrations",
    allowed: { get: OWNER_AND_THERAPIST, create: OWNER, update: OWNER },
  },
];
