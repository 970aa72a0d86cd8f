import { useEffect } from "react";

import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createReadAtQuery, markAsRead } from "#services/chat/readReceipts";

/** Returns the instant up to which `readerId` has read, or null. */
export function useReadAt(connectionId, readerId) {
  const services = useUserServices();
  const { data } = useLiveQuery(
    readerId ? createReadAtQuery(services, connectionId, readerId) : null,
  );
  return data ?? null;
}

/** Keeps the user's receipt at the instant `sentAt`, while `isEnabled`. */
export function useMarkAsRead(connectionId, { sentAt, isEnabled }) {
  const services = useUserServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isEnabled && isOnline && sentAt) {
      // After a failure, the messages stay unread until they are shown again.
      markAsRead(services, connectionId, sentAt).catch((error) => {
        // The rules deny a receipt once the connection has ended.
        if (error.code !== "permission-denied") {
          services.reportError("chat.markAsRead", error);
        }
      });
    }
  }, [services, connectionId, sentAt, isEnabled, isOnline]);
}
