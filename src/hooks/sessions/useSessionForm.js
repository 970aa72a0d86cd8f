import { useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { createId } from "#domain/common/ids";
import {
  createSessionSchema,
  createSessionValues,
  getTypedText,
  pickChanges,
  toSessionDetails,
  toSessionValues,
} from "#domain/sessions/sessionForm";
import { listStartInstants } from "#domain/sessions/sessionSchedule";
import { useToday } from "#hooks/app/useClock";
import { useUserServices } from "#hooks/app/useUserServices";
import { useDraftForm } from "#hooks/drafts/useDraftForm";
import { useRequestReminderPermission } from "#hooks/reminders/useReminderPermission";
import { useLastVideoUrl } from "#hooks/sessions/useLastSession";
import { getFormDraftKey } from "#services/sessions/sessionDrafts";
import { createSession, updateSession } from "#services/sessions/sessionWrites";

function createBaseValues(session, options) {
  return session
    ? toSessionValues(session)
    : createSessionValues({ id: createId(), ...options });
}

/**
 * Returns the form for `session`, or for a new session in one of `connections`,
 * with `connectionId` and the slot of `previousSession` preselected. Once text
 * is typed, it is kept as a draft.
 */
export function useSessionForm({
  session,
  connectionId,
  previousSession,
  connections,
  onSaved,
}) {
  const services = useUserServices();
  const { clock } = services;
  const today = useToday();
  const requestPermission = useRequestReminderPermission("session");
  const sessionId = session?.id ?? null;
  const [baseValues] = useState(() =>
    createBaseValues(session, {
      connectionId,
      previousSession,
      now: clock.getInstant(),
    }),
  );

  function saveSession(values) {
    const videoUrl = values.videoUrl ?? lastVideoUrl;
    const details = toSessionDetails({ ...values, videoUrl });
    if (session) {
      const changes = pickChanges(details, toSessionDetails(baseValues));
      return updateSession(services, { sessionId, details: changes });
    }
    const connection = connections.find(({ id }) => id === values.connectionId);
    return createSession(services, {
      sessionId: values.id,
      connection,
      details,
      laterInstants: listStartInstants(values).slice(1),
    });
  }

  const mutation = useMutation({
    mutationFn: saveSession,
    onSuccess: () => {
      closeDraft();
      requestPermission();
    },
  });

  function toDraft(values) {
    const changes = pickChanges(values, baseValues);
    const text = getTypedText(changes);
    return text
      ? { sessionId, connectionId, text, values: session ? changes : values }
      : null;
  }

  const { form, isDraftRestored, closeDraft, discardDraft } = useDraftForm({
    draftKey: getFormDraftKey({ sessionId, connectionId }),
    schema: createSessionSchema({
      connectionIds: connections.map(({ id }) => id),
      today,
      savedDate: session ? baseValues.date : null,
    }),
    defaultValues: baseValues,
    toDraft,
    onSubmit: (values) => mutation.mutate(values, { onSuccess: onSaved }),
  });
  const lastVideoUrl = useLastVideoUrl(
    useStore(form.store, ({ values }) => values.connectionId),
  );

  return { form, mutation, lastVideoUrl, isDraftRestored, discardDraft };
}
