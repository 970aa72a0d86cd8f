import { OWN_COLLECTION_NAMES } from "../../support/common/ownCollections.js";
import {
  buildAgendaTopic,
  buildAttachment,
  buildChunk,
  buildHelpTicket,
  buildMessage,
  buildNote,
  buildPreferences,
  buildPrivateNote,
  buildSession,
  PAST_DATE,
  STORED_REVISION,
} from "./documents.js";
import { listSyncedRecords } from "./syncedRecords.js";

export const TOKENS_VALID_AFTER = 1_500_000_000;

/** Returns `documents` as an object keyed by their paths in `collectionPath`. */
export function keyByPath(collectionPath, documents) {
  return Object.fromEntries(
    documents.map((document) => [`${collectionPath}/${document.id}`, document]),
  );
}

const buildUser = (id, role, activeTherapistId = null) => ({
  id,
  authId: id,
  role,
  displayName: id,
  email: `${id}@example.org`,
  gpPhone: null,
  activeTherapistId,
  createdAt: PAST_DATE,
  deletedAt: null,
  tokensValidAfter: TOKENS_VALID_AFTER,
  preferences: buildPreferences(),
});

const buildTherapistFixtures = (userId) => ({
  [`users/${userId}`]: buildUser(userId, "therapist"),
  [`therapistProfiles/${userId}`]: {
    userId,
    institutionId: "clinic",
    availabilityNote: "",
    deactivatedAt: null,
  },
});

const buildSyncedFixtures = (collectionName) => ({
  [`users/client/syncCounters/${collectionName}`]: {
    revision: STORED_REVISION,
  },
  ...keyByPath(
    `users/client/${collectionName}`,
    listSyncedRecords(collectionName).map((record, index) => ({
      ...record,
      revision: index + 1,
    })),
  ),
});

// A connection's id is its status.
function buildConnectionFixtures(status, therapistId) {
  const path = `connections/${status}`;
  const ids = { id: "sent", connectionId: status };
  return {
    [path]: { id: status, status, clientId: "client", therapistId },
    [`${path}/messages/sent`]: buildMessage(ids),
    [`${path}/readReceipts/client`]: { readAt: PAST_DATE },
    [`${path}/attachments/sent`]: buildAttachment(ids),
    [`${path}/attachments/sent/chunks/1`]: buildChunk(),
  };
}

function buildSessionFixtures(overrides) {
  const path = `sessions/${overrides.id}`;
  return {
    [path]: buildSession(overrides),
    [`${path}/notes/stored`]: buildNote({ id: "stored" }),
    [`${path}/agendaTopics/stored`]: buildAgendaTopic({ id: "stored" }),
  };
}

/**
 * The database at the start of each test, keyed by path. `client` is connected
 * to `therapist`, and was connected to `formerTherapist`. Every message, upload,
 * note and topic is the client's.
 */
export const FIXTURES = {
  "users/client": buildUser("client", "client", "therapist"),
  "users/otherClient": buildUser("otherClient", "client", "otherTherapist"),
  ...buildTherapistFixtures("therapist"),
  ...buildTherapistFixtures("formerTherapist"),
  ...buildTherapistFixtures("otherTherapist"),

  ...Object.assign({}, ...OWN_COLLECTION_NAMES.map(buildSyncedFixtures)),

  "users/client/notices/stored": {
    id: "stored",
    kind: "taskAssigned",
    isSeen: false,
    isMailed: true,
  },

  "users/therapist/privateNotes/stored": buildPrivateNote({ id: "stored" }),
  "users/formerTherapist/privateNotes/stored": buildPrivateNote({
    id: "stored",
    connectionId: "ended",
  }),

  "connections/pending": {
    id: "pending",
    status: "pending",
    inviteCode: "ABCDEFGH",
    clientId: null,
    therapistId: "therapist",
  },
  ...buildConnectionFixtures("active", "therapist"),
  ...buildConnectionFixtures("ended", "formerTherapist"),

  ...buildSessionFixtures({ id: "scheduled", status: "scheduled" }),
  ...buildSessionFixtures({ id: "live", status: "live" }),
  ...buildSessionFixtures({ id: "ended", status: "ended" }),
  ...buildSessionFixtures({
    id: "former",
    status: "ended",
    connectionId: "ended",
    therapistId: "formerTherapist",
    activeTherapistId: null,
  }),

  "config/app": { minimumAppVersion: "1.0.0" },
  "articles/sleep": { id: "sleep", title: "Sleep", revision: 1 },
  "questionnaires/harbour": { id: "harbour", revision: 1 },
  "users/client/unshareSignals/registrations": { id: "signal" },
  "syncCounters/articles": { revision: 1 },
  "helpTickets/stored": buildHelpTicket({ id: "stored" }),
  "institutions/clinic": { id: "clinic", therapistCode: "ABCDEFGHJKMN" },
  "signInCodes/stored": { expiresAt: PAST_DATE },
  "auditEvents/stored": { type: "dataExported", userIds: ["client"] },
  "users/therapist/secondFactors/stored": { secret: "ABCD", lastTimeStep: 0 },
  "rateLimits/stored": { expiresAt: PAST_DATE },
  "deletedAccounts/stored": {},
};
