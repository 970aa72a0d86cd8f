import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "#constants/routes";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useNextSession } from "#hooks/sessions/useNextSession";

/** Returns a client's live or next `session`, or null, and the therapist's `name`. */
export function useHomeSession() {
  const navigation = useNavigation();
  const { data: connection } = useActiveConnection();
  const session = useNextSession(connection?.id);
  return {
    session: connection && session,
    name: connection?.therapistName,
    openRoom: () =>
      navigation.navigate(ROUTES.SESSION_ROOM, { sessionId: session.id }),
  };
}
