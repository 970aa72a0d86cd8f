import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import {
  applyGoalValues,
  getGoalValues,
  goalValuesSchema,
} from "#domain/goals/goal";
import { useClientServices } from "#hooks/app/useClientServices";
import { useClock, useToday } from "#hooks/app/useClock";
import { useDraftForm } from "#hooks/drafts/useDraftForm";

/** Returns the form and the mutations of `goal`, or of a new goal if it is null. */
export function useGoalForm(goal, { onDone }) {
  const { collections, drafts } = useClientServices();
  const clock = useClock();
  const today = useToday();
  const draftKey = `goal/${goal?.id ?? "new"}`;
  // A restored draft is an edit of the version that it opened.
  const [base] = useState(() => drafts.getDraft(draftKey)?.base ?? goal);
  const [defaultValues] = useState(() => getGoalValues(base, today));

  const saveMutation = useMutation({
    mutationFn: ({ values, newId }) =>
      collections.goals.save(
        applyGoalValues(base, values, { newId, now: clock.getInstant() }),
        { base: base ?? undefined },
      ),
    onSuccess: handleDone,
  });
  const removeMutation = useMutation({
    mutationFn: () => collections.goals.remove(goal.id),
    onSuccess: handleDone,
  });
  const draftForm = useDraftForm({
    draftKey,
    schema: goalValuesSchema,
    defaultValues,
    toDraft: (values) => ({ base, values }),
    onSubmit: (values, newId) => saveMutation.mutate({ values, newId }),
  });

  function handleDone() {
    draftForm.closeDraft();
    onDone();
  }

  return { ...draftForm, saveMutation, removeMutation };
}
