import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { useAssigner, useTaskSeries } from "#hooks/tasks/useTasks";

/** For a private record that completes `taskId`: the assigner still sees the tick. */
export function SharedCompletionNotice({ taskId }) {
  const { t } = useTranslation("tasks");
  const assignedBy = useTaskSeries(taskId).data?.task.assignedBy;
  const { name, isConnected } = useAssigner({ assignedBy });

  if (!assignedBy || !isConnected) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon={Eye}
      message={t("assigner.seesCompletion", {
        name: name ?? t("assigner.unknownName"),
      })}
    />
  );
}
