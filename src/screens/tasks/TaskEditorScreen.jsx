import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AssignerNotice } from "#blocks/tasks/AssignerNotice";
import { DeleteTaskButton } from "#blocks/tasks/DeleteTaskButton";
import { TaskEditor } from "#blocks/tasks/TaskEditor";
import { useToast } from "#components/feedback/Toast";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";
import { useTaskForm } from "#hooks/tasks/useTaskForm";
import { useSaveTask, useTask } from "#hooks/tasks/useTasks";

function ClientTaskEditor({ taskId }) {
  const { t } = useTranslation("tasks");
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const [openedTask] = useState(useTask(taskId).task);

  function closeEditor(message) {
    showToast({ message });
    closeScreen();
  }

  const taskForm = useTaskForm({
    draftKey: `task/${taskId ?? "new"}`,
    task: openedTask,
    mutation: useSaveTask(taskId),
    onSaved: () => closeEditor(t("editor.saved")),
  });

  function handleDeleted() {
    taskForm.removeDraft();
    closeEditor(t("deletion.done"));
  }

  return (
    <TaskEditor
      title={openedTask ? t("editTask") : t("newTask")}
      taskForm={taskForm}
      submitLabel={t("common:save")}
      notice={openedTask?.assignedBy && <AssignerNotice task={openedTask} />}
    >
      {openedTask && (
        <DeleteTaskButton task={openedTask} onDeleted={handleDeleted} />
      )}
    </TaskEditor>
  );
}

/** Edits the loaded task `route.params.taskId`, or a new task. */
export function TaskEditorScreen({ route }) {
  const taskId = route.params?.taskId;
  return <ClientTaskEditor key={taskId} taskId={taskId} />;
}
