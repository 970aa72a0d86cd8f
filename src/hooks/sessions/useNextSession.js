import { findNextSession } from "#domain/sessions/session";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";

/** Returns the live or else the next scheduled session of a connection, or null. */
export function useNextSession(connectionId) {
  const { data: sessions } = useUpcomingSessions(connectionId);
  return findNextSession(sessions, useCurrentMinute());
}
