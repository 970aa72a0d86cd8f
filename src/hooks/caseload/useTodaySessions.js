import { toDeviceDate } from "#domain/common/calendar";
import { useToday } from "#hooks/app/useClock";
import { useUserServices } from "#hooks/app/useUserServices";
import { useActiveConnections } from "#hooks/connections/useConnections";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createNextSessionsQuery } from "#services/sessions/nextSessionsQuery";

/** Returns `{ session, connection }` for each of today's sessions that has not ended. */
export function useTodaySessions() {
  const today = useToday();
  const { data: connections } = useActiveConnections();
  const {
    data: sessions = [],
    status,
    retry,
  } = useLiveQuery(createNextSessionsQuery(useUserServices()));
  const data = sessions
    .filter(({ scheduledAt }) => toDeviceDate(scheduledAt) === today)
    .map((session) => ({
      session,
      connection: connections.find(({ id }) => id === session.connectionId),
    }))
    .filter(({ connection }) => connection);
  return { data, status, retry };
}
