import { isEqual, noop } from "es-toolkit";
import { useEffect, useState } from "react";

import { createId } from "#domain/ids";
import {
  EMPTY_TASK_VALUES,
  getTaskValues,
  taskValuesSchema,
} from "#domain/task";
import { mergeTaskValues } from "#domain/taskEdits";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Calls `onChange(values)` when the values change, and not for other state. */
function subscribeToValues(form, onChange) {
  let previousValues = form.store.state.values;
  const subscription = form.store.subscribe(({ values }) => {
    if (values !== previousValues) {
      previousValues = values;
      onChange(values);
    }
  });
  return () => subscription.unsubscribe();
}

/**
 * Returns the form for `task`, or for a new task, and keeps its changes as the
 * draft `draftKey`. A submit passes `{ base, edited, newTaskId }` to `mutation`,
 * and after its success removes the draft and calls `onSaved`.
 */
export function useTaskForm({ draftKey, task, mutation, onSaved }) {
  const { drafts } = useUserServices();
  const [base] = useState(task ? getTaskValues(task) : EMPTY_TASK_VALUES);
  const [restoredValues, setRestoredValues] = useState(() => {
    const edits = drafts.getDraft(draftKey)?.edits;
    return edits ? mergeTaskValues({ ...edits, current: base }) : null;
  });
  const removeDraft = () => drafts.removeDraft(draftKey);

  function handleSubmit(edited) {
    const newTaskId = drafts.getDraft(draftKey)?.newTaskId ?? createId();
    // Unlike `onSuccess`, the promise also settles after the editor has closed.
    mutation
      .mutateAsync({ base, edited, newTaskId }, { onSuccess: onSaved })
      .then(removeDraft, noop);
  }

  const form = useSchemaForm({
    schema: taskValuesSchema,
    defaultValues: restoredValues ?? base,
    onSubmit: handleSubmit,
  });

  useEffect(
    () =>
      subscribeToValues(form, (edited) => {
        if (isEqual(edited, base)) {
          drafts.removeDraft(draftKey);
        } else {
          // A retry repeats the id, so it adds no second task. Changed values
          // need a new one, because `assignTask` never overwrites.
          const draft = { newTaskId: createId(), edits: { base, edited } };
          drafts.saveDraft(draftKey, draft);
        }
      }),
    [form, drafts, draftKey, base],
  );

  function discardDraft() {
    removeDraft();
    setRestoredValues(null);
    form.reset(base);
  }

  return {
    form,
    mutation,
    isDraftRestored: restoredValues !== null,
    discardDraft,
    removeDraft,
  };
}
