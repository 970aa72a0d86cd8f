import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";
import { useUnassignTask } from "#hooks/tasks/useAssignedTasks";

export function WithdrawTaskSheet({ task, onClose }) {
  const { t } = useTranslation("tasks");
  const showToast = useToast();
  const withdrawal = useUnassignTask(task);
  const errorMessage = useErrorMessage(withdrawal.error);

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
      isBusy={withdrawal.isPending}
      error={errorMessage}
      onConfirm={() =>
        withdrawal.mutate(undefined, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    />
  );
}
