import { isLeftLive } from "#domain/sessions/session";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createLiveSessionsQuery } from "#services/sessions/sessionQueries";

/** Returns the oldest session with the display status "leftLive", or null. */
export function useLeftLiveSession() {
  const now = useCurrentMinute();
  const { data } = useLiveQuery(createLiveSessionsQuery(useUserServices()));
  return data?.find((session) => isLeftLive(session, now)) ?? null;
}
