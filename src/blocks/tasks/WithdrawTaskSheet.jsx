import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";
import { useUnassignTask } from "#hooks/tasks/useAssignedTasks";

export function WithdrawTaskSheet({ task, onClose }) {
  const { t } = useTranslation("tasks");
  const showToast = useToast();
  const unassignMutation = useUnassignTask(task);
  const errorMessage = useErrorMessage(unassignMutation.error);

  function handleSuccess() {
    showToast({ message: t("withdrawal.done") });
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible
      title={t("withdrawal.title")}
      message={t("withdrawal.message", { title: task.title })}
      confirmLabel={t("withdrawal.confirm")}
      isDestructive
      isBusy={unassignMutation.isPending}
      error={errorMessage}
      onConfirm={() =>
        unassignMutation.mutate(undefined, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    />
  );
}
