import {
  buildConnectionDocument,
  buildInviteDocument,
} from "../../../dev/seed/documents.js";
import { buildSessionDocument } from "../../../dev/seed/sessionDocument.js";

/** The users of `renderScreen`. Record builders default to the same ids. */
export const OFFLINE_ACCOUNTS = {
  client: {
    id: "client",
    role: "client",
    displayName: "Robin",
    email: "robin@example.org",
  },
  therapist: {
    id: "therapist",
    role: "therapist",
    displayName: "Sam Vos",
    email: "sam@example.org",
  },
};

const CONNECTION_FIELDS = {
  ...OFFLINE_ACCOUNTS,
  institutionName: "Harbour Clinic",
};

/** A listener delivers each timestamp as an ISO string. */
function convertToQueryValue(document) {
  return JSON.parse(JSON.stringify(document));
}

/** Returns an active connection between OFFLINE_ACCOUNTS. */
export function buildConnection(overrides) {
  return convertToQueryValue({
    ...buildConnectionDocument({ ...CONNECTION_FIELDS, id: "connection" }),
    ...overrides,
  });
}

/** Returns a session of `buildConnection()`, by default one that is live now. */
export function buildSession(overrides) {
  return convertToQueryValue(
    buildSessionDocument({
      id: "session",
      connectionId: "connection",
      clientId: OFFLINE_ACCOUNTS.client.id,
      therapistId: OFFLINE_ACCOUNTS.therapist.id,
      status: "live",
      scheduledAt: new Date(),
      ...overrides,
    }),
  );
}

/** Returns an open invite of the therapist in OFFLINE_ACCOUNTS. */
export function buildInvite(inviteCode) {
  return convertToQueryValue(
    buildInviteDocument({ ...CONNECTION_FIELDS, id: "invite", inviteCode }),
  );
}
