import dayjs from "dayjs";
import {
  and,
  collection,
  doc,
  documentId,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  where,
} from "firebase/firestore";

import {
  ENDED_SESSION_PAGE_SIZE,
  listClosedSessionIds,
} from "#domain/sessions/session";
import { DURATION_OPTIONS } from "#domain/sessions/sessionForm";
import { assertOnline } from "#services/app/connectivity";
import {
  fetchQueryFromServer,
  subscribeToDocument,
  subscribeToQuery,
} from "#services/firebase/snapshots";

const UPCOMING_SESSIONS_KEY = ["upcomingSessions"];
export const CANCELLED_SESSION_PAGE_SIZE = 50;
// Of one session's notes, and of its agenda topics.
const MAX_CONTENT_COUNT = 500;
const MAX_LIVE_SESSION_COUNT = 3;
// For one client, this is ten years of weekly sessions.
const MAX_UPCOMING_SESSION_COUNT = 520;
/** The limit of Firestore's "in" operator. */
export const MAX_SESSION_ID_COUNT = 30;

function filterByMember({ userId, role }) {
  const memberField = role === "client" ? "clientId" : "activeTherapistId";
  return where(memberField, "==", userId);
}

function queryOwnSessions(services, ...constraints) {
  return query(
    collection(services.firestore, "sessions"),
    filterByMember(services),
    ...constraints,
  );
}

function filterByConnection(connectionId) {
  return connectionId ? [where("connectionId", "==", connectionId)] : [];
}

function queryEndedSessions(services, connectionId, ...constraints) {
  return queryOwnSessions(
    services,
    ...filterByConnection(connectionId),
    where("status", "==", "ended"),
    // Excludes cancelled sessions.
    where("endedAt", "!=", null),
    orderBy("endedAt", "desc"),
    orderBy(documentId(), "desc"),
    ...constraints,
  );
}

function createLiveQuery(services, queryKey, firestoreQuery) {
  return {
    queryKey,
    subscribe: (onValue, onError) =>
      subscribeToQuery(firestoreQuery, onValue, onError),
    fetchValue: (options) =>
      fetchQueryFromServer(services, firestoreQuery, options),
  };
}

export function queryUpcomingSessions(services, ...constraints) {
  return queryOwnSessions(
    services,
    where("status", "in", ["scheduled", "live"]),
    orderBy("scheduledAt"),
    ...constraints,
  );
}

/**
 * Returns the live query of the scheduled and live sessions, earliest first, in
 * one connection or, without `connectionId`, in all of a client's.
 */
export function createUpcomingSessionsQuery(services, connectionId) {
  return createLiveQuery(
    services,
    UPCOMING_SESSIONS_KEY.concat(connectionId ?? []),
    queryUpcomingSessions(
      services,
      ...filterByConnection(connectionId),
      limit(MAX_UPCOMING_SESSION_COUNT),
    ),
  );
}

/** Returns the live query of a therapist's first `maxCount` scheduled and live sessions. */
export function createCaseloadSessionsQuery(services, maxCount) {
  return createLiveQuery(
    services,
    ["caseloadSessions", maxCount],
    queryUpcomingSessions(services, limit(maxCount)),
  );
}

/**
 * Returns the live query of the scheduled sessions that can overlap a session at
 * one of `startInstants`. Firestore's limit of 100 filters allows 24 instants.
 */
export function createNearbySessionsQuery(services, startInstants) {
  const marginMinutes = Math.max(...DURATION_OPTIONS);
  const ranges = startInstants.map((instant) =>
    and(
      where(
        "scheduledAt",
        ">",
        dayjs(instant).subtract(marginMinutes, "minute").toDate(),
      ),
      where(
        "scheduledAt",
        "<",
        dayjs(instant).add(marginMinutes, "minute").toDate(),
      ),
    ),
  );
  return createLiveQuery(
    services,
    ["nearbySessions", startInstants],
    query(
      collection(services.firestore, "sessions"),
      and(
        filterByMember(services),
        where("status", "==", "scheduled"),
        or(...ranges),
      ),
      orderBy("scheduledAt"),
      limit(MAX_UPCOMING_SESSION_COUNT),
    ),
  );
}

/** Returns the live query of those of `sessionIds` that the user can read. */
export function createSessionsByIdQuery(services, sessionIds) {
  return createLiveQuery(
    services,
    ["sessionsById", sessionIds],
    queryOwnSessions(services, where("id", "in", sessionIds)),
  );
}

/** Returns the live query of the user's oldest sessions with the status "live". */
export function createLiveSessionsQuery(services) {
  return createLiveQuery(
    services,
    ["liveSessions"],
    queryOwnSessions(
      services,
      where("status", "==", "live"),
      orderBy("scheduledAt"),
      limit(MAX_LIVE_SESSION_COUNT),
    ),
  );
}

/** Resolves with whether a session has ended, or has been cancelled. */
export async function isSessionClosed(services, sessionId) {
  const sessions =
    services.queryClient.getQueryData(UPCOMING_SESSIONS_KEY)?.value ??
    (await createSessionsByIdQuery(services, [sessionId]).fetchValue());
  return listClosedSessionIds([sessionId], sessions).length > 0;
}

/**
 * Returns the live query of the `maxCount` sessions that ended last, in one
 * connection or, if `connectionId` is null, in all of the user's.
 */
export function createEndedSessionsQuery(services, { connectionId, maxCount }) {
  return createLiveQuery(
    services,
    ["endedSessions", connectionId, maxCount],
    queryEndedSessions(services, connectionId, limit(maxCount)),
  );
}

/** Returns the live query of the sessions cancelled last, in one connection or all. */
export function createCancelledSessionsQuery(
  services,
  connectionId,
  maxCount = CANCELLED_SESSION_PAGE_SIZE,
) {
  return createLiveQuery(
    services,
    ["cancelledSessions", connectionId, maxCount],
    queryOwnSessions(
      services,
      ...filterByConnection(connectionId),
      orderBy("cancelledAt", "desc"),
      limit(maxCount),
    ),
  );
}

/** Resolves with the page of sessions that ended before the session `cursor`. */
export async function fetchOlderSessions(services, { connectionId, cursor }) {
  assertOnline(services.connectivity);
  return fetchQueryFromServer(
    services,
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

function createContentQuery(services, sessionId, collectionName) {
  return createLiveQuery(
    services,
    ["session", sessionId, collectionName],
    query(
      collection(services.firestore, "sessions", sessionId, collectionName),
      orderBy("createdAt"),
      limit(MAX_CONTENT_COUNT),
    ),
  );
}

export function createNotesQuery(services, sessionId) {
  return createContentQuery(services, sessionId, "notes");
}

export function createTopicsQuery(services, sessionId) {
  return createContentQuery(services, sessionId, "agendaTopics");
}
