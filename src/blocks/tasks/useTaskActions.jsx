import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useTapGuard } from "#components/buttons/TapGuard";
import { useToast } from "#components/feedback/Toast";
import { setStepStatus } from "#domain/tasks/taskProgress";
import { useReportError } from "#hooks/app/useReportError";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useTaskService } from "#hooks/tasks/useTasks";

/**
 * Returns the stable actions on TaskItems. A completion offers Undo, and a
 * failed write is reported in a toast.
 */
export function useTaskActions() {
  const reportError = useReportError();
  const { t } = useTranslation("tasks");
  const service = useTaskService();
  const showToast = useToast();
  const { blockTaps } = useTapGuard();
  const { formatShortDay } = useFormatters();

  return useMemo(() => {
    function showError(error) {
      reportError("tasks.update", error);
      showToast({ message: t("errors.notSaved") });
    }

    async function applyCompletion(setDone, isDone) {
      const { nextDate, isCompletion } = await setDone(isDone);
      if (isCompletion) {
        showToast({
          message: nextDate
            ? t("completedWithNext", { day: formatShortDay(nextDate) })
            : t("completed"),
          actionLabel: t("common:undo"),
          onActionPress: () => setDone(false).catch(showError),
        });
      }
    }

    function setTaskDone(item, isDone) {
      blockTaps();
      const setDone = (value) => service.setTaskDone(item, value);
      applyCompletion(setDone, isDone).catch(showError);
    }

    function setStepDone(item, stepId, isDone) {
      // Only a new status moves the row, so other steps can be ticked quickly.
      if (setStepStatus(item, stepId, isDone).status !== item.status) {
        blockTaps();
      }
      const setDone = (value) => service.setStepDone(item, stepId, value);
      applyCompletion(setDone, isDone).catch(showError);
    }

    return {
      setTaskDone,
      setStepDone,
      retrySync: ({ seriesId }) => service.retrySync(seriesId).catch(showError),
    };
  }, [service, blockTaps, reportError, showToast, t, formatShortDay]);
}
