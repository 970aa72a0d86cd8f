import { compact, pick, uniq } from "es-toolkit";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { hasText } from "#domain/sessionNotes/sessionNotes";
import { listClosedSessionIds } from "#domain/sessions/session";
import { useUserServices } from "#hooks/app/useUserServices";
import { useActiveConnections } from "#hooks/connections/useConnections";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { useClosedSessionIds } from "#hooks/sessions/useClosedSessionIds";
import { createNextSessionsQuery } from "#services/sessions/nextSessionsQuery";
import { selectSessionDraftKeys } from "#services/sessions/sessionDrafts";

/**
 * Returns the drafts that can no longer be saved, because their session or
 * connection has closed, as `{ key, text, remove }`: those of `sessionId`, or all.
 */
export function useOrphanedDrafts(sessionId) {
  const services = useUserServices();
  const { drafts } = services;
  const { data: nextSessions = [] } = useLiveQuery(
    createNextSessionsQuery(services),
  );
  const active = useActiveConnections();

  function selectKeys(draftsByKey) {
    return selectSessionDraftKeys(draftsByKey).filter((key) => {
      const draft = draftsByKey[key];
      return (!sessionId || draft.sessionId === sessionId) && hasText(draft);
    });
  }

  // Each write of a live note creates and removes its draft, which must not add a
  // listener each time. So the sessions that are known to be open are excluded.
  function selectSessionIds(draftsByKey) {
    const ids = selectKeys(draftsByKey).map(
      (key) => draftsByKey[key].sessionId,
    );
    return listClosedSessionIds(uniq(compact(ids)), nextSessions);
  }

  const closedSessionIds = useClosedSessionIds(
    useStore(drafts.store, useShallow(selectSessionIds)),
  );

  function isOrphaned(draft) {
    if (draft.sessionId) {
      return closedSessionIds.includes(draft.sessionId);
    }
    return (
      draft.connectionId !== null &&
      active.status === "ready" &&
      active.data.every(({ id }) => id !== draft.connectionId)
    );
  }

  function selectOrphans(draftsByKey) {
    const keys = selectKeys(draftsByKey).filter((key) =>
      isOrphaned(draftsByKey[key]),
    );
    return pick(draftsByKey, keys);
  }

  const orphansByKey = useStore(drafts.store, useShallow(selectOrphans));
  return Object.entries(orphansByKey).map(([key, { text }]) => ({
    key,
    text,
    remove: () => drafts.removeDraft(key),
  }));
}
