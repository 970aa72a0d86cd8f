import { useMutation } from "@tanstack/react-query";
import { pick } from "es-toolkit";
import { useState } from "react";
import { Keyboard } from "react-native";

import { getErrorReason } from "#domain/common/errors";
import {
  attemptValuesSchema,
  EMPTY_ATTEMPT_VALUES,
} from "#domain/attempts/attempt";
import { useReportError } from "#hooks/app/useReportError";
import { useUserServices } from "#hooks/app/useUserServices";
import { useDraftForm } from "#hooks/drafts/useDraftForm";
import { useTaskService } from "#hooks/tasks/useTasks";

const VALUE_NAMES = Object.keys(EMPTY_ATTEMPT_VALUES);
// The values that each form edits, by the status that it saves.
const FIELDS_BY_STATUS = {
  planned: ["rung", "prediction", "expectedRating"],
  done: ["outcome", "actualRating"],
  skipped: ["outcome"],
};

function getDraftKey({ seriesId }, status) {
  return `attempt/${seriesId}/${status}`;
}

/**
 * Returns the form that saves an attempt with `status` for the TaskItem `item`,
 * and keeps its input as a draft. It continues `plannedAttempt`, if any.
 */
export function useAttemptForm({
  item,
  status,
  plannedAttempt,
  initialRung = null,
  onSaved,
}) {
  const service = useTaskService();
  const reportError = useReportError();
  const [defaultValues] = useState(() =>
    plannedAttempt
      ? pick(plannedAttempt, VALUE_NAMES)
      : { ...EMPTY_ATTEMPT_VALUES, rung: initialRung },
  );
  const mutation = useMutation({
    mutationFn: (attempt) => service.saveAttempt(item, attempt, plannedAttempt),
    onSuccess: handleSaved,
    onError: handleError,
  });
  const { form, closeDraft } = useDraftForm({
    draftKey: getDraftKey(item, status),
    schema: attemptValuesSchema,
    defaultValues,
    toDraft: (values) => ({ values: pick(values, FIELDS_BY_STATUS[status]) }),
    onSubmit: (values, id) => mutation.mutate({ ...values, id, status }),
  });

  function handleSaved() {
    Keyboard.dismiss();
    closeDraft();
    onSaved?.();
  }

  function handleError(error) {
    if (getErrorReason(error) === "unknown") {
      reportError("tasks.saveAttempt", error);
    }
  }

  return { form, mutation };
}

/** Returns a function that removes the unsaved attempts of a task. */
export function useRemoveAttemptDrafts() {
  const { drafts } = useUserServices();
  return (task) =>
    Object.keys(FIELDS_BY_STATUS).forEach((status) =>
      drafts.removeDraft(getDraftKey(task, status)),
    );
}
