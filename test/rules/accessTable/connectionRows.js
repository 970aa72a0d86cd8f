import { serverTimestamp } from "firebase/firestore/lite";

import { FIXTURES } from "../support/fixtures.js";
import { setDocument, updateDocument } from "../support/operations.js";

const CLIENT = ["client"];
const THERAPIST = ["therapist"];
const MEMBERS = ["client", "therapist"];
const FORMER_MEMBERS = ["client", "formerTherapist"];

const MEMBERS_READ = { get: MEMBERS, list: MEMBERS };
const CLIENT_READS = { get: CLIENT, list: CLIENT };

/** Writes the fixture with the caller's id in `fields`, so only access can deny it. */
const writeAsCaller =
  (...fields) =>
  (caller, path) =>
    setDocument(caller, path, {
      ...FIXTURES[path],
      ...Object.fromEntries(fields.map((field) => [field, caller.userId])),
    });

/** Clients query by `clientId`, and therapists by `therapistFilter`. */
const filterByRole =
  (therapistFilter) =>
  ({ userId }) =>
    FIXTURES[`users/${userId}`]?.role === "therapist"
      ? therapistFilter
      : { clientId: "client" };

const CHAT_ROWS = [
  {
    path: "messages/sent",
    create: writeAsCaller("senderId"),
    allowed: { ...MEMBERS_READ, create: MEMBERS },
  },
  {
    path: "readReceipts/client",
    allowed: { ...MEMBERS_READ, create: CLIENT, update: CLIENT },
    allowedAfterEnd: { ...CLIENT_READS, create: CLIENT, update: CLIENT },
  },
  {
    path: "attachments/sent",
    create: writeAsCaller("ownerId"),
    allowed: { ...MEMBERS_READ, create: MEMBERS, delete: CLIENT },
  },
  {
    path: "attachments/sent/chunks/1",
    allowed: { ...MEMBERS_READ, create: CLIENT, delete: CLIENT },
  },
];

const AUTHORS_WRITE = {
  ...MEMBERS_READ,
  create: MEMBERS,
  update: CLIENT,
  delete: CLIENT,
};

const buildSessionContentRows = (collectionName, edit, allowedBySessionId) =>
  Object.entries(allowedBySessionId).map(([sessionId, allowed]) => ({
    path: `sessions/${sessionId}/${collectionName}/stored`,
    create: writeAsCaller("authorId"),
    update: (caller, path) => updateDocument(caller, path, edit),
    allowed,
  }));

export const CONNECTION_ROWS = [
  {
    path: "connections/pending",
    filter: () => ({ therapistId: "therapist", status: "pending" }),
    allowed: { get: THERAPIST, list: THERAPIST },
  },
  {
    path: "connections/active",
    filter: filterByRole({ therapistId: "therapist" }),
    allowed: MEMBERS_READ,
  },
  {
    path: "connections/ended",
    filter: filterByRole({ therapistId: "formerTherapist" }),
    allowed: { get: FORMER_MEMBERS, list: FORMER_MEMBERS },
  },
  ...CHAT_ROWS.flatMap(({ allowedAfterEnd = CLIENT_READS, ...row }) => [
    { ...row, path: `connections/active/${row.path}` },
    { ...row, path: `connections/ended/${row.path}`, allowed: allowedAfterEnd },
  ]),
  {
    path: "sessions/scheduled",
    filter: filterByRole({ activeTherapistId: "therapist" }),
    create: writeAsCaller("therapistId", "activeTherapistId"),
    allowed: {
      ...MEMBERS_READ,
      create: THERAPIST,
      update: THERAPIST,
    },
  },
  {
    path: "sessions/former",
    filter: filterByRole({ therapistId: "formerTherapist" }),
    allowed: CLIENT_READS,
  },
  ...buildSessionContentRows(
    "notes",
    { text: "Edited", updatedAt: serverTimestamp() },
    {
      scheduled: MEMBERS_READ,
      live: AUTHORS_WRITE,
      ended: MEMBERS_READ,
      former: CLIENT_READS,
    },
  ),
  ...buildSessionContentRows(
    "agendaTopics",
    { text: "Edited" },
    {
      scheduled: AUTHORS_WRITE,
      live: AUTHORS_WRITE,
      ended: MEMBERS_READ,
      former: CLIENT_READS,
    },
  ),
];
