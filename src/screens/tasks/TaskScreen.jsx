import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { TaskCard } from "#blocks/tasks/TaskCard";
import { TaskLoadState } from "#blocks/tasks/TaskLoadState";
import { useTaskActions } from "#blocks/tasks/useTaskActions";
import { Button } from "#components/buttons/Button";
import { LinkButton } from "#components/buttons/LinkButton";
import { EmptyState } from "#components/states/EmptyState";
import { ROUTES } from "#constants/routes";
import { useTask } from "#hooks/tasks/useTasks";

/** One task with its steps, as Home and a reminder open it. */
export function TaskScreen({ navigation, route }) {
  const { t } = useTranslation("tasks");
  const { taskId } = route.params;
  const { task, status, retry } = useTask(taskId);
  const actions = useTaskActions();

  if (!task) {
    return (
      <ScreenLayout title={t("task")}>
        {status === "ready" ? (
          <EmptyState
            illustration="tasks"
            title={t("errors.notFound")}
            actionLabel={t("today.openAll")}
            onActionPress={() =>
              navigation.popTo(ROUTES.MAIN, { screen: ROUTES.TASKS })
            }
          />
        ) : (
          <TaskLoadState status={status} onRetry={retry} rowCount={1} />
        )}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t("task")}
      titleAction={
        <LinkButton
          label={t("common:edit")}
          onPress={() => navigation.navigate(ROUTES.TASK_EDITOR, { taskId })}
          style={styles.editButton}
        />
      }
      footer={
        task.status === "open" && (
          <Button
            label={t("markDone")}
            icon={Check}
            onPress={() => actions.setTaskDone(taskId, true)}
          />
        )
      }
    >
      <TaskCard task={task} actions={actions} isInitiallyExpanded />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  editButton: { alignItems: "flex-end" },
});
