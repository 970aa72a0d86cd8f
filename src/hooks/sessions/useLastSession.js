import { findLastSession, getSessionStart } from "#domain/sessions/session";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";
import { createEndedSessionsQuery } from "#services/sessions/sessionQueries";

/** Returns the last session held in a connection, or null. */
export function useLastSession(connectionId) {
  const services = useUserServices();
  const now = useCurrentMinute();
  const upcoming = useUpcomingSessions(connectionId);
  const {
    data: endedSessions = [],
    status,
    retry,
  } = useLiveQuery(
    connectionId
      ? createEndedSessionsQuery(services, { connectionId, maxCount: 1 })
      : null,
  );
  const sessions = connectionId ? [...endedSessions, ...upcoming.data] : [];
  return { data: findLastSession(sessions, now), status, retry };
}

/**
 * Returns the instant at which the last session started, or null. Its `endedAt`
 * can be days later.
 */
export function useLastSessionStart(connectionId) {
  const { data: session, ...loadState } = useLastSession(connectionId);
  return { data: session && getSessionStart(session), ...loadState };
}

/**
 * Returns the video link to prefill for a connection, or "". It never comes from
 * another connection, because it would admit this client to another's call.
 */
export function useLastVideoUrl(connectionId) {
  const { data: lastSession } = useLastSession(connectionId);
  const { data: upcomingSessions } = useUpcomingSessions(connectionId);
  const session = [lastSession, ...upcomingSessions].findLast(
    (candidate) =>
      candidate?.videoUrl && candidate.connectionId === connectionId,
  );
  return session?.videoUrl ?? "";
}
