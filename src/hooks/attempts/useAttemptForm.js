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

function getDraftKeyPrefix({ seriesId }, plannedAttempt) {
  const prefix = `attempt/${seriesId}/`;
  return plannedAttempt ? `${prefix}${plannedAttempt.id}/` : prefix;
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
  const removeAttemptDrafts = useRemoveAttemptDrafts();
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
    draftKey: getDraftKeyPrefix(item, plannedAttempt) + status,
    schema: attemptValuesSchema,
    defaultValues,
    toDraft: (values) => ({ values: pick(values, FIELDS_BY_STATUS[status]) }),
    onSubmit: (values, id) => mutation.mutate({ ...values, id, status }),
  });

  function handleSaved() {
    Keyboard.dismiss();
    closeDraft();
    if (plannedAttempt) {
      removeAttemptDrafts(item, plannedAttempt);
    }
    onSaved?.();
  }

  function handleError(error) {
    if (getErrorReason(error) === "unknown") {
      reportError("tasks.saveAttempt", error);
    }
  }

  return { form, mutation };
}

/** Returns a function that removes the drafts of a task, or of one of its attempts. */
export function useRemoveAttemptDrafts() {
  const { drafts } = useUserServices();
  return (task, plannedAttempt) =>
    drafts.removeDraftsByPrefix(getDraftKeyPrefix(task, plannedAttempt));
}
