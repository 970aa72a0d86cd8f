import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { toDeviceDate } from "#domain/common/calendar";
import { isRoutine } from "#domain/tasks/schedule";
import { countDoneSteps } from "#domain/tasks/task";
import { hasTickableSteps } from "#domain/tasks/taskKinds";
import { useFormatters } from "#hooks/locale/useFormatters";

/** Returns the texts for a result of summarizeHomework, the same for both roles. */
export function useHomeworkLabels() {
  const { t } = useTranslation("tasks");
  const { formatDate } = useFormatters();

  /** "3 of 7 days", "2 of 4 steps" or "Done" */
  function describeProgress({ item, doneCount, dueCount: count }) {
    if (isRoutine(item)) {
      return item.repeat === "daily"
        ? t("homework.days", { doneCount, count })
        : t("homework.times", { doneCount, count });
    }
    const isDone = item.status === "done";
    const doneStepCount = countDoneSteps(item);
    const isPartlyTicked =
      hasTickableSteps(item) &&
      doneStepCount > 0 &&
      doneStepCount < item.steps.length;
    if (isPartlyTicked) {
      const counts = { doneCount: doneStepCount, count: item.steps.length };
      const steps = t("stepProgress", counts);
      return isDone ? t("homework.doneWithSteps", { steps }) : steps;
    }
    const openText = item.isSkipped
      ? t("attempts:skipped")
      : t("homework.open");
    return isDone ? t("groups.done") : openText;
  }

  /** Returns a sentence for each way in which the client changed the assignment. */
  function listChanges({ item, removedStepCount, hasChangedTiming }) {
    return compact([
      item.removedBy === "client" &&
        t("homework.removedOn", {
          date: formatDate(toDeviceDate(item.removedAt ?? item.updatedAt)),
        }),
      removedStepCount > 0 &&
        t("homework.removedSteps", { count: removedStepCount }),
      hasChangedTiming && t("homework.changedTiming"),
    ]);
  }

  return { describeProgress, listChanges };
}
