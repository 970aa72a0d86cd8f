import { useEffect, useRef } from "react";

import { findNewlyEndedConnections } from "#domain/connections/connection";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";

/** Removes a therapist's copies of a connection's files when it ends. */
export function useEndedConnectionCleanup() {
  const { connectionFiles } = useUserServices();
  const { data: connections, status } = useConnections();
  const previousRef = useRef(connections);

  useEffect(() => {
    // A denied listener drops its connections, although none has ended.
    if (status !== "ready") {
      return;
    }
    const endings = findNewlyEndedConnections(previousRef.current, connections);
    previousRef.current = connections;
    endings.forEach(({ id }) => connectionFiles.removeFiles(id));
  }, [connectionFiles, connections, status]);
}
