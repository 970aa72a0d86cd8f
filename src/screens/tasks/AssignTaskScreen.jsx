import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { TaskEditor } from "#blocks/tasks/TaskEditor";
import { Notice } from "#components/feedback/Notice";
import { useToast } from "#components/feedback/Toast";
import { useConnection } from "#hooks/connections/useConnections";
import { useAssignTask } from "#hooks/tasks/useAssignedTasks";
import { useTaskForm } from "#hooks/tasks/useTaskForm";

export function AssignTaskScreen({ navigation, route }) {
  const { t } = useTranslation("tasks");
  const showToast = useToast();
  const { connectionId } = route.params;
  const { connection } = useConnection(connectionId);
  const taskForm = useTaskForm({
    draftKey: `assignedTask/${connectionId}`,
    mutation: useAssignTask(connection?.clientId),
    onSaved: () => {
      showToast({ message: t("assign.done") });
      navigation.goBack();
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
