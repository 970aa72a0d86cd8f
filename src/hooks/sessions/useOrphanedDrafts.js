import { pick } from "es-toolkit";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { hasText } from "#domain/sessionNotes";
import { useUserServices } from "#hooks/app/useUserServices";
import { useActiveConnections } from "#hooks/connections/useConnections";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";
import { selectSessionDraftKeys } from "#services/sessions/sessionDrafts";

/**
 * Returns the drafts that can no longer be saved, because their session or
 * connection has closed, as `{ key, text, remove }`: those of `sessionId`, or all.
 */
export function useOrphanedDrafts(sessionId) {
  const { drafts } = useUserServices();
  const upcoming = useUpcomingSessions();
  const active = useActiveConnections();

  function isOrphaned(draft) {
    const parentId = draft.sessionId ?? draft.connectionId;
    const parents = [...upcoming.sessions, ...active.connections];
    return parentId !== null && parents.every(({ id }) => id !== parentId);
  }

  function selectOrphans(draftsByKey) {
    if (upcoming.status !== "ready" || active.status !== "ready") {
      return {};
    }
    const keys = selectSessionDraftKeys(draftsByKey).filter((key) => {
      const draft = draftsByKey[key];
      const isInScope = !sessionId || draft.sessionId === sessionId;
      return isInScope && hasText(draft) && isOrphaned(draft);
    });
    return pick(draftsByKey, keys);
  }

  const orphansByKey = useStore(drafts.store, useShallow(selectOrphans));
  return Object.entries(orphansByKey).map(([key, { text }]) => ({
    key,
    text,
    remove: () => drafts.removeDraft(key),
  }));
}
