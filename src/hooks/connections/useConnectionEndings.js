import { noop } from "es-toolkit";
import { useEffect, useEffectEvent, useRef } from "react";

import { findNewEndings, listUndismissedEndings } from "#domain/connection";
import { useUserSettings } from "#hooks/app/useSettings";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";

/** Calls `onEndings` with the result of findNewEndings as connections end. */
export function useOnConnectionEndings(onEndings) {
  const { connections, status } = useConnections();
  const previousRef = useRef(connections);
  const reportEndings = useEffectEvent(onEndings);

  useEffect(() => {
    // A denied listener drops its connections, although none has ended.
    if (status !== "ready") {
      return;
    }
    const endings = findNewEndings(previousRef.current, connections);
    previousRef.current = connections;
    if (endings.length > 0) {
      reportEndings(endings);
    }
  }, [connections, status]);
}

/** Removes a therapist's copies of a connection's files when it ends. */
export function useEndedConnectionCleanup() {
  const { connectionFiles } = useUserServices();
  useOnConnectionEndings((endings) =>
    endings.forEach(({ id }) => connectionFiles.removeFiles(id)),
  );
}

/**
 * Returns the ended connections that the therapist has yet to dismiss. The
 * device stores one instant for this, and nothing that identifies a client.
 */
export function useUndismissedEndings() {
  const { connections } = useConnections();
  const [{ endingsDismissedUntil }, updateSettings] = useUserSettings();
  const endings = listUndismissedEndings(connections, endingsDismissedUntil);

  // After a failed write, the notice only returns at the next launch.
  function dismissEndings() {
    updateSettings({ endingsDismissedUntil: endings[0].endedAt }).catch(noop);
  }

  return { endings, dismissEndings };
}
