import { compact } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AssignerNotice } from "#blocks/tasks/AssignerNotice";
import { DeleteTaskButton } from "#blocks/tasks/DeleteTaskButton";
import { TaskEditor } from "#blocks/tasks/TaskEditor";
import { useToast } from "#components/feedback/Toast";
import { getTaskValues } from "#domain/tasks/task";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";
import { useTaskForm } from "#hooks/tasks/useTaskForm";
import { useSaveTask, useTaskSeries } from "#hooks/tasks/useTasks";

function ClientTaskEditor({ draftKey, taskId, initialValues }) {
  const { t } = useTranslation("tasks");
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const [openedSeries] = useState(useTaskSeries(taskId).data);
  const task = openedSeries?.task;
  const taskForm = useTaskForm({
    draftKey,
    initialValues: task ? getTaskValues(task) : initialValues,
    mutation: useSaveTask(taskId),
    onSaved: () => {
      showToast({ message: t("editor.saved") });
      closeScreen();
    },
  });

  return (
    <TaskEditor
      title={task ? t("editTask") : t("newTask")}
      taskForm={taskForm}
      submitLabel={t("common:save")}
      isAssignmentLocked={Boolean(task?.assignedBy)}
      header={task?.assignedBy && <AssignerNotice task={task} />}
    >
      {task && (
        <DeleteTaskButton
          series={openedSeries}
          onDeleted={taskForm.closeDraft}
        />
      )}
    </TaskEditor>
  );
}

/**
 * Edits the loaded task `route.params.taskId`, or a new task. That starts with
 * `route.params.initialValues`, such as `{ kind: "fearLadder" }`.
 */
export function TaskEditorScreen({ route }) {
  const { taskId, initialValues } = route.params ?? {};
  const draftKey = compact([
    "task",
    taskId ?? "new",
    initialValues?.kind,
    initialValues?.resourceId,
  ]).join("/");

  return (
    <ClientTaskEditor
      key={draftKey}
      draftKey={draftKey}
      taskId={taskId}
      initialValues={initialValues}
    />
  );
}
