import {
  listOverlaps,
  listStartInstants,
} from "#domain/sessions/sessionSchedule";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import {
  createLiveSessionsQuery,
  createNearbySessionsQuery,
} from "#services/sessions/sessionQueries";

/** Returns the therapist's other sessions that overlap one of the form's `values`. */
export function useOverlaps(values) {
  const services = useUserServices();
  const { data: liveSessions = [] } = useLiveQuery(
    createLiveSessionsQuery(services),
  );
  const { data: nearbySessions = [] } = useLiveQuery(
    createNearbySessionsQuery(services, listStartInstants(values)),
  );
  return listOverlaps(values, [...liveSessions, ...nearbySessions]);
}
