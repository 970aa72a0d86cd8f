import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from "firebase/firestore";

import { ENDED_SESSION_PAGE_SIZE } from "#domain/session";
import { assertOnline } from "#services/app/connectivity";
import {
  fetchDocuments,
  subscribeToDocument,
  subscribeToQuery,
} from "#services/firebase/snapshots";

const UPCOMING_SESSIONS_KEY = ["upcomingSessions"];

function queryOwnSessions({ firestore, userId, role }, ...constraints) {
  const memberField = role === "client" ? "clientId" : "activeTherapistId";
  return query(
    collection(firestore, "sessions"),
    where(memberField, "==", userId),
    ...constraints,
  );
}

function queryEndedSessions(services, connectionId, ...constraints) {
  return queryOwnSessions(
    services,
    ...(connectionId ? [where("connectionId", "==", connectionId)] : []),
    where("status", "==", "ended"),
    orderBy("endedAt", "desc"),
    orderBy(documentId(), "desc"),
    ...constraints,
  );
}

function createLiveQuery(queryKey, firestoreQuery) {
  return {
    queryKey,
    subscribe: (onValue, onError) =>
      subscribeToQuery(firestoreQuery, onValue, onError),
    fetchValue: () => fetchDocuments(firestoreQuery),
  };
}

/** Returns the live query of a user's scheduled and live sessions, earliest first. */
export function createUpcomingSessionsQuery(services) {
  return createLiveQuery(
    UPCOMING_SESSIONS_KEY,
    queryOwnSessions(
      services,
      where("status", "in", ["scheduled", "live"]),
      orderBy("scheduledAt"),
    ),
  );
}

/** Returns whether a session is known to have ended or to have been deleted. */
export function isSessionClosed(queryClient, sessionId) {
  const sessions = queryClient.getQueryData(UPCOMING_SESSIONS_KEY)?.value;
  return sessions?.every(({ id }) => id !== sessionId) ?? false;
}

/**
 * Returns the live query of the `maxCount` sessions that ended last, in one
 * connection or, if `connectionId` is null, in all of the user's.
 */
export function createEndedSessionsQuery(services, { connectionId, maxCount }) {
  return createLiveQuery(
    ["endedSessions", connectionId, maxCount],
    queryEndedSessions(services, connectionId, limit(maxCount)),
  );
}

/** Resolves with the page of sessions that ended before the session `cursor`. */
export async function fetchOlderSessions(services, { connectionId, cursor }) {
  assertOnline(services.connectivity);
  return fetchDocuments(
    queryEndedSessions(
      services,
      connectionId,
      startAfter(new Date(cursor.endedAt), cursor.id),
      limit(ENDED_SESSION_PAGE_SIZE),
    ),
  );
}

export function createSessionQuery({ firestore }, sessionId) {
  return {
    queryKey: ["session", sessionId],
    subscribe: (onValue, onError) =>
      subscribeToDocument(
        doc(firestore, "sessions", sessionId),
        onValue,
        onError,
      ),
  };
}

function createContentQuery({ firestore }, sessionId, collectionName) {
  return createLiveQuery(
    ["session", sessionId, collectionName],
    query(
      collection(firestore, "sessions", sessionId, collectionName),
      orderBy("createdAt"),
    ),
  );
}

export function createNotesQuery(services, sessionId) {
  return createContentQuery(services, sessionId, "notes");
}

export function createTopicsQuery(services, sessionId) {
  return createContentQuery(services, sessionId, "agendaTopics");
}
