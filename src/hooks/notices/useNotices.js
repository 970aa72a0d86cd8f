import { useStore } from "zustand";

import {
  deriveLegacyNotices,
  listVisibleNotices,
} from "#domain/notices/notice";
import { useUserSettings } from "#hooks/app/useSettings";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createNoticesQuery } from "#services/notices/notices";

/** Returns the undismissed notices, once the connections that name people have loaded. */
export function useNotices() {
  const services = useUserServices();
  const { data: notices = [] } = useLiveQuery(createNoticesQuery(services));
  const { data: connections, status } = useConnections();
  const [settings] = useUserSettings();
  const { dismissedVersionIds } = useStore(services.noticeSync.store);

  if (status !== "ready") {
    return [];
  }
  const legacyNotices =
    services.role === "therapist"
      ? deriveLegacyNotices(connections, settings.endingsDismissedUntil)
      : [];
  return listVisibleNotices(
    [...notices, ...legacyNotices],
    dismissedVersionIds,
  );
}
