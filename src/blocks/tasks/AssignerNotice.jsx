import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { useAssigner } from "#hooks/tasks/useTasks";

/** Tells a client who edits an assigned `task` that the therapist sees the edit. */
export function AssignerNotice({ task }) {
  const { t } = useTranslation("tasks");
  const { name, isConnected } = useAssigner(task);

  if (!isConnected) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon={Eye}
      message={t("assigner.seesChanges", {
        name: name ?? t("assigner.unknownName"),
      })}
    />
  );
}
