import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import { Fragment, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StepProgress } from "#blocks/tasks/StepProgress";
import { TaskLoadState } from "#blocks/tasks/TaskLoadState";
import { TaskRow } from "#blocks/tasks/TaskRow";
import { useTaskActions } from "#blocks/tasks/useTaskActions";
import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { Divider } from "#components/containers/Divider";
import { Row } from "#components/containers/Row";
import { IconTile } from "#components/icons/IconTile";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { SectionHeader } from "#components/texts/SectionHeader";
import { ROUTES } from "#constants/routes";
import { selectTodayTasks } from "#domain/taskGroups";
import { useToday } from "#hooks/app/useClock";
import { useTasks } from "#hooks/tasks/useTasks";
import { spacing } from "#styles/tokens";

const TASK_LIMIT = 4;

/** Today's and overdue tasks, for Home. One that is ticked stays for the day. */
export function TodayTasksCard() {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const { tasks: allTasks, status, retry } = useTasks();
  const actions = useTaskActions();
  const today = useToday();
  const { tasks, remainingCount } = useMemo(
    () => selectTodayTasks(allTasks, { today, limit: TASK_LIMIT }),
    [allTasks, today],
  );
  const openTasks = () => navigation.navigate(ROUTES.TASKS);

  if (status !== "ready") {
    return <TaskLoadState status={status} onRetry={retry} rowCount={1} />;
  }
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t("today.title")}
        actionLabel={t("today.openAll")}
        onActionPress={openTasks}
      />
      {tasks.length === 0 && (
        <Row gap="md" style={styles.empty}>
          <IconTile icon={ListChecks} />
          <LabelWithDescription
            label={t("today.empty")}
            color="secondaryText"
          />
        </Row>
      )}
      {tasks.map((task, index) => (
        <Fragment key={task.id}>
          {index > 0 && <Divider />}
          <TaskRow task={task} actions={actions} routeName={ROUTES.TASK}>
            {task.steps.length > 0 && <StepProgress task={task} />}
          </TaskRow>
        </Fragment>
      ))}
      {remainingCount > 0 && (
        <LinkButton
          label={t("today.more", { remainingCount })}
          onPress={openTasks}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: spacing.sm },
  empty: { paddingVertical: spacing.sm },
});
