import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { TaskPage } from "#blocks/tasks/TaskPage";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { ROUTES } from "#constants/routes";
import { isVisibleToOwner } from "#domain/tasks/taskSeries";
import { useTaskSeries } from "#hooks/tasks/useTasks";

/** The page of the task `route.params.taskId`, as a row or a reminder opens it. */
export function TaskScreen({ navigation, route }) {
  const { t } = useTranslation("tasks");
  const { data: series, status, retry } = useTaskSeries(route.params.taskId);

  if (series && isVisibleToOwner(series)) {
    return <TaskPage key={series.task.seriesId} series={series} />;
  }
  return (
    <ScreenLayout title={t("task")}>
      <LoadState
        isInline
        status={status}
        offlineMessage={t("errors.offline")}
        errorMessage={t("errors.notLoaded")}
        onRetry={retry}
      >
        <EmptyState
          illustration="tasks"
          title={t("errors.notFound")}
          actionLabel={t("today.openAll")}
          onActionPress={() =>
            navigation.popTo(ROUTES.MAIN, { screen: ROUTES.TASKS })
          }
        />
      </LoadState>
    </ScreenLayout>
  );
}
