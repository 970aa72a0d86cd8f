import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { ROUTES } from "#constants/routes";
import { toDeviceDate } from "#domain/calendar";
import { createId } from "#domain/ids";
import { useSaveTask } from "#hooks/tasks/useTasks";

/** Returns a function that adds a starter routine as a daily task from today. */
export function useAddStarterRoutine() {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const showToast = useToast();
  const save = useSaveTask();

  function createValues({ name, dueTime }) {
    const stepTexts = t(`starters.${name}.steps`, { returnObjects: true });
    return {
      title: t(`starters.${name}.title`),
      dueDate: toDeviceDate(new Date()),
      dueTime,
      repeat: "daily",
      steps: stepTexts.map((text) => ({ id: createId(), text })),
    };
  }

  return async function addRoutine(taskId, routine) {
    const edited = createValues(routine);
    try {
      await save.mutateAsync({ newTaskId: taskId, edited });
      showToast({
        message: t("starters.added"),
        actionLabel: t("common:edit"),
        onActionPress: () =>
          navigation.navigate(ROUTES.TASK_EDITOR, { taskId }),
      });
    } catch {
      showToast({ message: t("errors.notSaved") });
    }
  };
}
