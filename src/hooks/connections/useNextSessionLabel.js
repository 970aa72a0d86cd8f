import { useTranslation } from "react-i18next";

import { useUserServices } from "#hooks/app/useUserServices";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createUpcomingSessionsQuery } from "#services/sessions/upcomingSessionsQuery";

/** Describes a connection's live or next session, or returns null. */
export function useNextSessionLabel(connectionId) {
  const { t } = useTranslation("connections");
  const { formatInstant } = useFormatters();
  const { data } = useLiveQuery(createUpcomingSessionsQuery(useUserServices()));
  const session = data?.find((next) => next.connectionId === connectionId);

  if (!session) {
    return null;
  }
  return session.status === "live"
    ? t("nextSession.live")
    : t("nextSession.scheduled", { time: formatInstant(session.scheduledAt) });
}
