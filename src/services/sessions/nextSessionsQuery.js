import dayjs from "dayjs";
import { noop } from "es-toolkit";
import { limit, where } from "firebase/firestore";

import { toDeviceDate } from "#domain/common/calendar";
import { subscribeToQuery } from "#services/firebase/snapshots";
import {
  createUpcomingSessionsQuery,
  queryUpcomingSessions,
} from "#services/sessions/sessionQueries";

const MAX_THERAPIST_SESSION_COUNT = 30;

function subscribeFromToday(services, onValue, onError) {
  const { clock } = services;
  let startDate = null;
  let unsubscribeFromQuery = noop;

  function resubscribeOnDateChange() {
    const today = toDeviceDate(clock.getTime());
    if (today !== startDate) {
      startDate = today;
      unsubscribeFromQuery();
      const sessionsQuery = queryUpcomingSessions(
        services,
        where("scheduledAt", ">=", dayjs(today).toDate()),
        limit(MAX_THERAPIST_SESSION_COUNT),
      );
      unsubscribeFromQuery = subscribeToQuery(sessionsQuery, onValue, onError);
    }
  }

  const unsubscribeFromClock = clock.subscribe(resubscribeOnDateChange);
  resubscribeOnDateChange();
  return () => {
    unsubscribeFromClock();
    unsubscribeFromQuery();
  };
}

/**
 * Returns the live query that stays open from the launch: all of a client's
 * upcoming sessions, or a therapist's first ones from today on.
 */
export function createNextSessionsQuery(services) {
  if (services.role === "client") {
    return createUpcomingSessionsQuery(services);
  }
  return {
    queryKey: ["nextSessions"],
    subscribe: (onValue, onError) =>
      subscribeFromToday(services, onValue, onError),
  };
}
