import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { Button } from "#components/buttons/Button";
import { useTaskService } from "#hooks/tasks/useTasks";

export function DeleteTaskButton({ task, onDeleted }) {
  const { t } = useTranslation("tasks");
  const service = useTaskService();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => service.removeTask(task.id),
    onSuccess: onDeleted,
  });
  const endsSeries = task.status === "open" && task.repeat !== "none";

  return (
    <>
      <Button
        label={t("deletion.button")}
        icon={Trash}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <MutationSheet
        isVisible={isConfirming}
        title={t("deletion.title")}
        message={
          endsSeries
            ? t("deletion.routineMessage", { title: task.title })
            : t("deletion.message", { title: task.title })
        }
        confirmLabel={t("common:delete")}
        isDestructive
        mutation={deletion}

        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
