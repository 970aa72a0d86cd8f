import { useMemo } from "react";

import { toDeviceDate } from "#domain/common/calendar";
import { getSessionStart } from "#domain/sessions/session";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createEndedSessionsQuery } from "#services/sessions/sessionQueries";

// Two sessions a week, for 90 days and for over two years.
const MAX_SESSION_COUNT = 26;
const MAX_LONG_VIEW_SESSION_COUNT = 250;

/**
 * Returns the dates of the newest ended sessions of one connection or, if
 * `connectionId` is null, of all. It is empty until they have loaded.
 */
export function useSessionDates(connectionId, { isLongView }) {
  const services = useUserServices();
  const hasConnections = useConnections().data.length > 0;
  const maxCount = isLongView ? MAX_LONG_VIEW_SESSION_COUNT : MAX_SESSION_COUNT;
  const { data: sessions } = useLiveQuery(
    hasConnections
      ? createEndedSessionsQuery(services, { connectionId, maxCount })
      : null,
  );
  return useMemo(
    () =>
      (sessions ?? []).map((session) => toDeviceDate(getSessionStart(session))),
    [sessions],
  );
}
