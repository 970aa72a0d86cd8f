import { getOtherMember } from "#domain/connection";
import { getDisplayStatus, getSessionStart } from "#domain/session";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useUserServices } from "#hooks/app/useUserServices";
import { useFormatters } from "#hooks/locale/useFormatters";

/** Returns the other member's `name`, the formatted `time` and the display `status`. */
export function useSessionLabels({ session, connection }) {
  const { userId } = useUserServices();
  const { formatInstant } = useFormatters();
  return {
    name: getOtherMember(connection, userId).name,
    time: formatInstant(getSessionStart(session)),
    status: getDisplayStatus(session, useCurrentMinute()),
  };
}
