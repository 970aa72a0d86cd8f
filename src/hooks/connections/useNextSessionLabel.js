import { useTranslation } from "react-i18next";

import { useFormatters } from "#hooks/locale/useFormatters";
import { useNextSession } from "#hooks/sessions/useNextSession";

/** Describes a connection's live or next session, or returns null. */
export function useNextSessionLabel(connectionId) {
  const { t } = useTranslation("connections");
  const { formatInstant } = useFormatters();
  const session = useNextSession(connectionId);

  if (!session) {
    return null;
  }
  return t(`nextSession.${session.status}`, {
    time: formatInstant(session.scheduledAt),
  });
}
