// Builders of server-written documents, shared by the seed and the tests.

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60_000;

export function buildUserDocument({ id, role, displayName, email }) {
  return {
    id,
    authId: id,
    role,
    displayName,
    email,
    gpPhone: null,
    activeTherapistId: null,
    createdAt: new Date(),
    deletedAt: null,
    tokensValidAfter: 0,
    preferences: {
      language: "en",
      isUnreadMailEnabled: true,
      crisisCountry: null,
      customCrisisPhone: null,
    },
  };
}

export function buildTherapistProfileDocument({ userId, institutionId }) {
  return { userId, institutionId, availabilityNote: "", deactivatedAt: null };
}

export function buildConnectionDocument({
  id,
  client,
  therapist,
  institutionName,
  institutionCrisisLine = null,
  connectedAt = new Date(),
}) {
  return {
    id,
    status: "active",
    inviteCode: "REDEEMED",
    invitedEmail: null,
    expiresAt: connectedAt,
    createdAt: connectedAt,
    connectedAt,
    endedAt: null,
    endedBy: null,
    therapistId: therapist.id,
    therapistName: therapist.displayName,
    therapistEmail: therapist.email,
    institutionName,
    institutionCrisisLine,
    clientId: client.id,
    clientName: client.displayName,
    clientEmail: client.email,
    lastMessageAt: null,
    unreadCounts: {},
    unreadMailSince: {},
  };
}

export function buildInviteDocument({
  inviteCode,
  invitedEmail = null,
  createdAt = new Date(),
  ...connection
}) {
  const client = { id: null, displayName: null, email: null };
  return {
    ...buildConnectionDocument({ ...connection, client, connectedAt: null }),
    status: "pending",
    inviteCode,
    invitedEmail,
    createdAt,
    expiresAt: new Date(createdAt.getTime() + INVITE_LIFETIME_MS),
  };
}

/** Adds the sync fields to `records`, with revisions after `lastRevision`. */
export function buildSyncedDocuments(records, lastRevision) {
  return records.map((record, index) => {
    const revision = lastRevision + index + 1;
    return {
      isDeleted: false,
      ...record,
      revision,
      deviceId: "server",
      saveIds: [`seed-${revision}`],
    };
  });
}
