import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useTapGuard } from "#components/buttons/TapGuard";
import { useToast } from "#components/feedback/Toast";
import { ROUTES } from "#constants/routes";
import { useReportError } from "#hooks/app/useReportError";
import { useStarterValues } from "#hooks/tasks/useStarterValues";
import { useSaveTask } from "#hooks/tasks/useTasks";

/** Returns a function that adds the starter `name` as the task `taskId`. */
export function useAddStarterRoutine() {
  const reportError = useReportError();
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const showToast = useToast();
  const { blockTaps } = useTapGuard();
  const createStarterValues = useStarterValues();
  const saveMutation = useSaveTask();

  return async function addRoutine(taskId, name) {
    blockTaps();
    const edited = createStarterValues(name);
    try {
      await saveMutation.mutateAsync({ newTaskId: taskId, edited });
      showToast({
        message: t("starters.added"),
        actionLabel: t("common:edit"),
        onActionPress: () =>
          navigation.navigate(ROUTES.TASK_EDITOR, { taskId }),
      });
    } catch (error) {
      reportError("tasks.addRoutine", error);
      showToast({ message: t("errors.notSaved") });
    }
  };
}
