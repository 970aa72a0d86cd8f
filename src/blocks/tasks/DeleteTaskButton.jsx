import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";
import { useTaskService } from "#hooks/tasks/useTasks";

export function DeleteTaskButton({ task, onDeleted }) {
  const { t } = useTranslation("tasks");
  const service = useTaskService();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => service.removeTask(task.id),
    onSuccess: onDeleted,
  });
  const errorMessage = useErrorMessage(deletion.error);
  const endsSeries = task.status === "open" && task.repeat !== "none";

  return (
    <>
      <Button
        label={t("deletion.button")}
        icon={Trash}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming && !deletion.isSuccess}
        title={t("deletion.title")}
        message={
          endsSeries
            ? t("deletion.routineMessage", { title: task.title })
            : t("deletion.message", { title: task.title })
        }
        confirmLabel={t("common:delete")}
        isDestructive
        isBusy={deletion.isPending}
        error={errorMessage}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
