import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AssignedTaskCard } from "#blocks/tasks/AssignedTaskCard";
import { TaskLoadState } from "#blocks/tasks/TaskLoadState";
import { WithdrawTaskSheet } from "#blocks/tasks/WithdrawTaskSheet";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { EmptyState } from "#components/states/EmptyState";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { summarizeSeries } from "#domain/taskGroups";
import { useToday } from "#hooks/app/useClock";
import { useAssignedTasks } from "#hooks/tasks/useAssignedTasks";

const PAGE_SIZE = 20;

/** What the therapist assigned to the client of `connection`. Its parent scrolls. */
export function AssignedTaskList({ connection }) {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const today = useToday();
  const { tasks, status, retry } = useAssignedTasks(connection.clientId);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [taskToWithdraw, setTaskToWithdraw] = useState(null);
  const series = summarizeSeries(tasks, today);

  function openEditor() {
    navigation.navigate(ROUTES.ASSIGN_TASK, { connectionId: connection.id });
  }

  return (
    <Stack>
      <Button label={t("assign.title")} icon={Plus} onPress={openEditor} />
      {status !== "ready" && <TaskLoadState status={status} onRetry={retry} />}
      {series.slice(0, shownCount).map((task) => (
        <AssignedTaskCard
          key={task.seriesId}
          task={task}
          today={today}
          onWithdrawPress={() => setTaskToWithdraw(task)}
        />
      ))}
      {series.length > shownCount && (
        <Button
          label={t("assigned.showMore")}
          variant="text"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {status === "ready" && series.length === 0 ? (
        <EmptyState
          illustration="tasks"
          title={t("assigned.empty")}
          message={t("assigned.privacy")}
        />
      ) : (
        <AppText variant="caption" color="secondaryText" align="center">
          {t("assigned.privacy")}
        </AppText>
      )}
      {taskToWithdraw && (
        <WithdrawTaskSheet
          task={taskToWithdraw}
          onClose={() => setTaskToWithdraw(null)}
        />
      )}
    </Stack>
  );
}
