import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { TaskEditor } from "#blocks/tasks/TaskEditor";
import { Notice } from "#components/feedback/Notice";
import { useToast } from "#components/feedback/Toast";
import { useConnection } from "#hooks/connections/useConnections";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";
import { useAssignTask } from "#hooks/tasks/useAssignedTasks";
import { useTaskForm } from "#hooks/tasks/useTaskForm";

export function AssignTaskScreen({ route }) {
  const { t } = useTranslation("tasks");
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const { connectionId } = route.params;
  const { connection } = useConnection(connectionId);
  const taskForm = useTaskForm({
    draftKey: `assignedTask/${connectionId}`,
    mutation: useAssignTask(connection?.clientId),
    onSaved: () => {
      showToast({ message: t("assign.done") });
      closeScreen();
    },
  });

  return (
    <TaskEditor
      title={t("assign.title")}
      taskForm={taskForm}
      submitLabel={t("assign.submit")}
      notice={
        connection?.status === "active" ? (
          <Notice
            icon={UserRound}
            title={t("assign.recipient", { name: connection.clientName })}
            message={t("assign.explanation")}
          />
        ) : (
          <Notice tone="danger" message={t("errors:reasons.not-connected")} />
        )
      }
    />
  );
}
