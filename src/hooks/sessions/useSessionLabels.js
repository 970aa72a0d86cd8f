import { getOtherMember } from "#domain/connections/connection";
import { getDisplayStatus, getSessionStart } from "#domain/sessions/session";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useFormatters } from "#hooks/locale/useFormatters";

/** Returns the other member's `name`, the formatted `time` and the display `status`. */
export function useSessionLabels({ session, connection }) {
  const { userId } = useCurrentUser();
  const { formatInstant } = useFormatters();
  return {
    name: getOtherMember(connection, userId).name,
    time: formatInstant(getSessionStart(session)),
    status: getDisplayStatus(session, useCurrentMinute()),
  };
}
