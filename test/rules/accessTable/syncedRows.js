import { pick } from "es-toolkit";

import { STORED_REVISION } from "../support/documents.js";
import { FIXTURES } from "../support/fixtures.js";
import { pushDocuments, setDocument } from "../support/operations.js";

const OWNER = ["client"];
const OWNER_AND_THERAPIST = ["client", "therapist"];
const PRIVATE = { get: OWNER, list: OWNER, create: OWNER, update: OWNER };
const SHARED = {
  ...PRIVATE,
  get: OWNER_AND_THERAPIST,
  list: OWNER_AND_THERAPIST,
};
const NEXT_REVISION = { revision: STORED_REVISION + 1 };

function buildRows(collectionName, filterFields, allowedByDocumentId) {
  return Object.entries(allowedByDocumentId).map(([documentId, allowed]) => {
    const path = `users/client/${collectionName}/${documentId}`;
    const push = (caller) =>
      pushDocuments(caller, collectionName, [
        { ...FIXTURES[path], ...NEXT_REVISION },
      ]);
    return {
      path,
      filter: () => pick(FIXTURES[path], filterFields),
      create: push,
      update: push,
      allowed,
    };
  });
}

const raiseCounter = (caller, path) => setDocument(caller, path, NEXT_REVISION);

export const SYNCED_ROWS = [
  ...buildRows("registrations", ["isPrivate"], {
    shared: SHARED,
    private: PRIVATE,
  }),
  ...buildRows("tasks", ["assignedBy"], {
    own: PRIVATE,
    assigned: { ...SHARED, create: [] },
    former: { ...PRIVATE, create: [] },
  }),
  ...buildRows("bookmarks", [], { sleep: PRIVATE }),
  ...buildRows("safetyPlanItems", ["sharedWithTherapistId"], {
    private: PRIVATE,
    shared: SHARED,
    former: PRIVATE,
  }),
  {
    path: "users/client/syncCounters/registrations",
    create: raiseCounter,
    update: raiseCounter,
    allowed: PRIVATE,
  },
];
