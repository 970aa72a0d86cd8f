import { useMutation } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { RemovalButton } from "#blocks/forms/RemovalButton";
import { useToast } from "#components/feedback/Toast";
import { keepsHistoryOnRemoval } from "#domain/tasks/taskSeries";
import { useRemoveAttemptDrafts } from "#hooks/attempts/useAttemptForm";
import { useCloseTaskScreens } from "#hooks/tasks/useCloseTaskScreens";
import { useTaskService } from "#hooks/tasks/useTasks";

/** Removes the task of `series`, calls `onDeleted`, and closes its screens. */
export function DeleteTaskButton({ series, onDeleted }) {
  const { t } = useTranslation("tasks");
  const service = useTaskService();
  const showToast = useToast();
  const removeAttemptDrafts = useRemoveAttemptDrafts();
  const closeTaskScreens = useCloseTaskScreens();
  const { task } = series;
  const deleteMutation = useMutation({
    mutationFn: () => service.removeTask(task.id),
    onSuccess: handleDeleted,
  });
  const messages = [
    keepsHistoryOnRemoval(series)
      ? t("deletion.routineMessage", { title: task.title })
      : t("deletion.message", { title: task.title }),
    task.assignedBy && !task.isHidden && t("deletion.assignedMessage"),
  ];

  function handleDeleted() {
    removeAttemptDrafts(task);
    onDeleted?.();
    showToast({ message: t("deletion.done") });
    closeTaskScreens(task);
  }

  return (
    <RemovalButton
      label={t("deletion.button")}
      icon={Trash}
      title={t("deletion.title")}
      message={compact(messages).join(" ")}
      mutation={deleteMutation}
    />
  );
}
