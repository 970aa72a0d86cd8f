import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { isOpenTask } from "#domain/task";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useTaskService } from "#hooks/tasks/useTasks";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns the stable actions of a list of tasks. A completion offers Undo, and
 * a failed write is reported in a toast.
 */
export function useTaskActions() {
  const { t } = useTranslation("tasks");
  const service = useTaskService();
  const showToast = useToast();
  const { formatShortDay } = useFormatters();
  const lastTapRef = useRef({ taskId: null, time: 0 });

  return useMemo(() => {
    const showError = () => showToast({ message: t("errors.notSaved") });

    function getCompletionMessage(nextInstance) {
      return nextInstance && isOpenTask(nextInstance)
        ? t("completedWithNext", { day: formatShortDay(nextInstance.dueDate) })
        : t("completed");
    }

    async function applyTick(setDone, isDone) {
      const { nextInstance, isCompletion } = await setDone(isDone);
      if (isCompletion) {
        showToast({
          message: getCompletionMessage(nextInstance),
          actionLabel: t("common:undo"),
          onActionPress: () => setDone(false).catch(showError),
        });
      }
    }

    function setTaskDone(taskId, isDone) {
      const time = Date.now();
      const lastTap = lastTapRef.current;
      // The first tap of a double tap moves another task under the second.
      if (
        taskId !== lastTap.taskId &&
        Math.abs(time - lastTap.time) < DOUBLE_TAP_INTERVAL_MS
      ) {
        return;
      }
      lastTapRef.current = { taskId, time };
      const setDone = (value) => service.setTaskDone(taskId, value);
      applyTick(setDone, isDone).catch(showError);
    }

    function setStepDone(taskId, stepId, isDone) {
      const setDone = (value) => service.setStepDone(taskId, stepId, value);
      applyTick(setDone, isDone).catch(showError);
    }

    return {
      setTaskDone,
      setStepDone,
      retrySync: (taskId) => service.retrySync(taskId).catch(showError),
    };
  }, [service, showToast, t, formatShortDay]);
}
