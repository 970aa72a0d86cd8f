import { useState } from "react";

import { getErrorReason } from "#domain/common/errors";
import { EMPTY_TASK_VALUES, taskValuesSchema } from "#domain/tasks/task";
import { mergeTaskValues } from "#domain/tasks/taskEdits";
import { useReportError } from "#hooks/app/useReportError";
import { useDraftForm } from "#hooks/drafts/useDraftForm";

/**
 * Returns the form that starts with `initialValues`, and keeps its changes as the
 * draft `draftKey` if `isDraftStored`. A submit passes
 * `{ base, edited, newTaskId }` to `mutation`, and after its success removes the
 * draft and calls `onSaved`.
 */
export function useTaskForm({
  draftKey,
  isDraftStored = true,
  initialValues,
  mutation,
  onSaved,
}) {
  const reportError = useReportError();
  const [base] = useState({ ...EMPTY_TASK_VALUES, ...initialValues });
  const { form, isDraftRestored, closeDraft, discardDraft } = useDraftForm({
    draftKey,
    schema: taskValuesSchema,
    defaultValues: base,
    toDraft: (values) => (isDraftStored ? { values, baseValues: base } : null),
    toValues: ({ values, baseValues }) =>
      mergeTaskValues({ base: baseValues, edited: values, current: base }),
    onSubmit: handleSubmit,
  });

  // The form explains an error that has a reason, such as "offline".
  function handleError(error) {
    if (getErrorReason(error) === "unknown") {
      reportError("tasks.save", error);
    }
  }

  function handleSubmit(edited, newTaskId) {
    // Unlike `onSuccess`, the promise also settles after the editor has closed.
    mutation
      .mutateAsync({ base, edited, newTaskId }, { onSuccess: onSaved })
      .then(closeDraft, handleError);
  }

  return { form, mutation, isDraftRestored, closeDraft, discardDraft };
}
