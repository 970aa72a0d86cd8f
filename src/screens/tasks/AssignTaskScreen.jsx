import { compact } from "es-toolkit";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { StarterPicker } from "#blocks/tasks/StarterPicker";
import { TaskEditor } from "#blocks/tasks/TaskEditor";
import { Notice } from "#components/feedback/Notice";
import { useToast } from "#components/feedback/Toast";
import { useConnection } from "#hooks/connections/useConnections";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";
import { useSaveAssignedTask } from "#hooks/tasks/useAssignedTasks";
import { useTaskForm } from "#hooks/tasks/useTaskForm";

/**
 * Assigns a task to the client of `connectionId`, or edits the assigned
 * `taskId`. `initialValues` are those of that task or of the task `templateId`.
 * With `hasClientText` no draft is stored, as it would be on the therapist's disk.
 */
export function AssignTaskScreen({ route }) {
  const { t } = useTranslation("tasks");
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const { connectionId, taskId, templateId, initialValues, hasClientText } =
    route.params;
  const { data: connection } = useConnection(connectionId);
  const taskForm = useTaskForm({
    draftKey: compact([
      "assignedTask",
      connectionId,
      taskId,
      templateId && `copy/${templateId}`,
    ]).join("/"),
    isDraftStored: !hasClientText,
    initialValues,
    mutation: useSaveAssignedTask(connection?.clientId, taskId),
    onSaved: () => {
      showToast({ message: taskId ? t("assign.edited") : t("assign.done") });
      closeScreen();
    },
  });

  return (
    <TaskEditor
      title={taskId ? t("assign.editTitle") : t("assign.title")}
      taskForm={taskForm}
      submitLabel={taskId ? t("common:save") : t("assign.submit")}
      header={
        <>
          {connection?.status === "active" ? (
            <Notice
              icon={UserRound}
              title={t("assign.recipient", { name: connection.clientName })}
              message={
                taskId ? t("assign.editExplanation") : t("assign.explanation")
              }
            />
          ) : (
            <Notice tone="danger" message={t("errors:reasons.not-connected")} />
          )}
          {!taskId && <StarterPicker form={taskForm.form} />}
        </>
      }
    />
  );
}
