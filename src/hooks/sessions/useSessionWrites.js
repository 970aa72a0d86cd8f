import { useMutation } from "@tanstack/react-query";

import { useUserServices } from "#hooks/app/useUserServices";
import { getFormDraftKey } from "#services/sessions/sessionDrafts";
import {
  cancelSession,
  endSession,
  startSession,
} from "#services/sessions/sessionWrites";

export function useStartSession(sessionId) {
  const services = useUserServices();
  return useMutation({ mutationFn: () => startSession(services, sessionId) });
}

export function useEndSession(sessionId) {
  const services = useUserServices();
  return useMutation({ mutationFn: () => endSession(services, sessionId) });
}

/** `onSuccess` runs even if the deletion has unmounted the caller. */
export function useCancelSession(sessionId, { onSuccess }) {
  const services = useUserServices();
  return useMutation({
    mutationFn: () => cancelSession(services, sessionId),
    onSuccess: () => {
      services.drafts.removeDraft(getFormDraftKey({ sessionId }));
      onSuccess();
    },
  });
}
