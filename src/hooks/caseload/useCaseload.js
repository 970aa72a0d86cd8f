import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { sortCaseload } from "#domain/caseload/caseload";
import { listActiveConnections } from "#domain/connections/connection";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useConnections } from "#hooks/connections/useConnections";

/** Returns a therapist's active connections in `sortOrder`, one of SORT_ORDERS. */
export function useCaseload(sortOrder) {
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const { data: connections, status, retry } = useConnections();
  const caseload = useMemo(
    () =>
      sortCaseload(listActiveConnections(connections), sortOrder, {
        language,
        now,
      }),
    [connections, sortOrder, language, now],
  );

  return { data: caseload, status: isOnline ? status : "offline", retry };
}
