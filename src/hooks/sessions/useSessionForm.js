import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { createId } from "#domain/ids";
import {
  createSessionSchema,
  createSessionValues,
  getTypedText,
  pickChanges,
  toSessionDetails,
  toSessionValues,
} from "#domain/sessionForm";
import { useToday } from "#hooks/app/useClock";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";
import { useRequestReminderPermission } from "#hooks/reminders/useReminderPermission";
import { getFormDraftKey } from "#services/sessions/sessionDrafts";
import { createSession, updateSession } from "#services/sessions/sessionWrites";

function createBaseValues(session, connectionId) {
  const now = new Date().toISOString();
  return session
    ? toSessionValues(session)
    : createSessionValues({ id: createId(), connectionId, now });
}

/**
 * Returns the form for `session`, or for a new session in one of `connections`,
 * with `connectionId` preselected. Once text is typed, it is kept as a draft.
 */
export function useSessionForm({
  session,
  connectionId,
  connections,
  onSaved,
}) {
  const services = useUserServices();
  const { drafts } = services;
  const today = useToday();
  const requestPermission = useRequestReminderPermission("session");
  const sessionId = session?.id ?? null;
  const draftKey = getFormDraftKey({ sessionId, connectionId });
  const [baseValues] = useState(() => createBaseValues(session, connectionId));
  const [restoredValues, setRestoredValues] = useState(
    () => drafts.getDraft(draftKey)?.values ?? null,
  );

  function saveSession(values) {
    const details = toSessionDetails(values);
    if (session) {
      const changes = pickChanges(details, toSessionDetails(baseValues));
      return updateSession(services, { sessionId, details: changes });
    }
    const connection = connections.find(({ id }) => id === values.connectionId);
    return createSession(services, {
      sessionId: values.id,
      connection,
      details,
    });
  }

  const mutation = useMutation({
    mutationFn: saveSession,
    onSuccess: () => {
      drafts.removeDraft(draftKey);
      requestPermission();
    },
  });

  function saveDraft(values) {
    const changes = pickChanges(values, baseValues);
    const text = getTypedText(changes);
    if (!text) {
      return drafts.removeDraft(draftKey);
    }
    return drafts.saveDraft(draftKey, {
      sessionId,
      connectionId,
      text,
      values: session ? changes : values,
    });
  }

  const form = useSchemaForm({
    schema: createSessionSchema({
      connectionIds: connections.map(({ id }) => id),
      today,
      savedDate: session ? baseValues.date : null,
    }),
    defaultValues: { ...baseValues, ...restoredValues },
    listeners: { onChange: ({ formApi }) => saveDraft(formApi.state.values) },
    onSubmit: (values) => mutation.mutate(values, { onSuccess: onSaved }),
  });

  function discardDraft() {
    drafts.removeDraft(draftKey);
    setRestoredValues(null);
    form.reset(baseValues);
  }

  return {
    form,
    mutation,
    isDraftRestored: restoredValues !== null,
    discardDraft,
  };
}
