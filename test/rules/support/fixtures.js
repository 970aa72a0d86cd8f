import {
  buildAgendaTopic,
  buildAttachment,
  buildBookmark,
  buildChunk,
  buildHelpTicket,
  buildMessage,
  buildNote,
  buildPreferences,
  buildRegistration,
  buildSafetyPlanItem,
  buildSession,
  buildTask,
  PAST_DATE,
  STORED_REVISION,
} from "./documents.js";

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

const buildSyncedFixtures = (collectionName, documents) => ({
  [`users/client/syncCounters/${collectionName}`]: {
    revision: STORED_REVISION,
  },
  ...keyByPath(
    `users/client/${collectionName}`,
    documents.map((document, index) => ({ ...document, revision: index + 1 })),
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

  ...buildSyncedFixtures("registrations", [
    buildRegistration({ id: "shared" }),
    buildRegistration({ id: "private", isPrivate: true }),
  ]),
  ...buildSyncedFixtures("tasks", [
    buildTask({ id: "own" }),
    buildTask({ id: "assigned", assignedBy: "therapist" }),
    buildTask({ id: "former", assignedBy: "formerTherapist" }),
  ]),
  ...buildSyncedFixtures("bookmarks", [buildBookmark({ id: "sleep" })]),
  ...buildSyncedFixtures("safetyPlanItems", [
    buildSafetyPlanItem({ id: "private" }),
    buildSafetyPlanItem({ id: "shared", sharedWithTherapistId: "therapist" }),
    buildSafetyPlanItem({
      id: "former",
      sharedWithTherapistId: "formerTherapist",
    }),
  ]),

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

  "articles/sleep": { id: "sleep", title: "Sleep", revision: 1 },
  "syncCounters/articles": { revision: 1 },
  "helpTickets/stored": buildHelpTicket({ id: "stored" }),
  "institutions/clinic": { id: "clinic", therapistCode: "ABCDEFGHJKMN" },
  "signInCodes/stored": { expiresAt: PAST_DATE },
  "rateLimits/stored": { expiresAt: PAST_DATE },
};
