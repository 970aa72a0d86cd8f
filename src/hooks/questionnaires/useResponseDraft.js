import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { createId } from "#domain/common/ids";
import { createResponse } from "#domain/questionnaires/response";
import { useClientServices } from "#hooks/app/useClientServices";
import { useClock } from "#hooks/app/useClock";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useDraft } from "#hooks/drafts/useDraft";
import { useTaskSeries } from "#hooks/tasks/useTasks";

const DRAFT_KEY_PREFIX = "questionnaire/";

/** Returns the questionnaire of each draft, in the version that it started with. */
export function useStartedQuestionnaires() {
  const { drafts } = useClientServices();
  return useStore(
    drafts.store,
    useShallow((draftsByKey) =>
      Object.keys(draftsByKey)
        .filter((key) => key.startsWith(DRAFT_KEY_PREFIX))
        .map((key) => draftsByKey[key].questionnaire),
    ),
  );
}

/**
 * Returns the unfinished response to a localised `questionnaire`, which stays on
 * the device until `finishMutation` saves it. `linkedTask` is the `{ id, date }`
 * of the task that opened it, if any.
 */
export function useResponseDraft(questionnaire, { linkedTask, onFinished }) {
  const { drafts, collections } = useClientServices();
  const clock = useClock();
  const { data: connection } = useActiveConnection();
  const draftKey = DRAFT_KEY_PREFIX + questionnaire.id;
  const storedDraft = useDraft(draftKey);

  const finishMutation = useMutation({
    async mutationFn(finishedDraft) {
      // The response has the id of its draft, so a retry cannot duplicate it.
      await collections.questionnaireResponses.save(
        createResponse(finishedDraft.questionnaire, {
          ...finishedDraft,
          now: clock.getInstant(),
        }),
      );
      await drafts.removeDraft(draftKey);
    },
    onSuccess: (_result, finishedDraft) => onFinished(finishedDraft),
  });

  const draft = {
    questionnaire,
    optionIndexes: questionnaire.questions.map(() => null),
    questionIndex: 0,
    // Null until the user overrides the default from the assignment.
    isPrivate: null,
    ...(storedDraft ??
      (finishMutation.isError ? null : finishMutation.variables)),
    ...(linkedTask && { linkedTask }),
  };
  const task = useTaskSeries(draft.linkedTask?.id).data?.task;
  const isTaskCurrent = Boolean(task) && !task.isHidden;
  const isAssigned =
    isTaskCurrent && task.assignedBy === connection?.therapistId;
  const resolvedDraft = {
    ...draft,
    isPrivate: draft.isPrivate ?? !isAssigned,
    linkedTask: isTaskCurrent ? draft.linkedTask : null,
  };

  function updateDraft(changes) {
    // Answers that were given as private stay so if a task opens the draft later.
    const isPrivate = resolvedDraft.isPrivate || draft.isPrivate;
    return drafts.saveDraft(draftKey, {
      id: createId(),
      ...draft,
      isPrivate,
      ...changes,
    });
  }

  return {
    draft: resolvedDraft,
    isStored: storedDraft !== undefined,
    updateDraft,
    discardDraft: () => drafts.removeDraft(draftKey),
    finishDraft: () => finishMutation.mutate(resolvedDraft),
    finishMutation,
  };
}
