import { useMutation } from "@tanstack/react-query";

import { videoUrlFormSchema } from "#domain/sessions/sessionForm";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";
import { getFormDraftKey } from "#services/sessions/sessionDrafts";
import {
  cancelSeries,
  cancelSession,
  endSession,
  markSessionMissed,
  startSession,
  updateVideoUrl,
} from "#services/sessions/sessionWrites";

/** Ends the same client's `liveSession` first, if there is one. */
export function useStartSession(sessionId, liveSession) {
  const services = useUserServices();
  return useMutation({
    async mutationFn() {
      if (liveSession) {
        await endSession(services, liveSession.id);
      }
      await startSession(services, sessionId);
    },
  });
}

export function useEndSession(sessionId) {
  const services = useUserServices();
  return useMutation({ mutationFn: () => endSession(services, sessionId) });
}

export function useMarkSessionMissed(sessionId) {
  const services = useUserServices();
  return useMutation({
    mutationFn: () => markSessionMissed(services, sessionId),
  });
}

/**
 * Cancels a session and the `laterSessionIds` of its series. `onSuccess` runs
 * even if the cancellation has unmounted the caller.
 */
export function useCancelSession(sessionId, { laterSessionIds, onSuccess }) {
  const services = useUserServices();
  return useMutation({
    mutationFn: () =>
      laterSessionIds.length > 0
        ? cancelSeries(services, [sessionId, ...laterSessionIds])
        : cancelSession(services, sessionId),
    onSuccess: () => {
      services.drafts.removeDraft(getFormDraftKey({ sessionId }));
      onSuccess();
    },
  });
}

/** Returns the form of the link of `session`, which `laterSessionIds` also get. */
export function useVideoUrlForm(session, { laterSessionIds, onSaved }) {
  const services = useUserServices();
  const mutation = useMutation({
    mutationFn: (videoUrl) =>
      updateVideoUrl(services, {
        sessionIds: [session.id, ...laterSessionIds],
        videoUrl,
      }),
    onSuccess: onSaved,
  });
  const form = useSchemaForm({
    schema: videoUrlFormSchema,
    defaultValues: { videoUrl: session.videoUrl ?? "" },
    onSubmit: ({ videoUrl }) => mutation.mutate(videoUrl || null),
  });
  return { form, mutation };
}
