import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import { Fragment, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TaskDetail } from "#blocks/tasks/TaskDetail";
import { TaskRow } from "#blocks/tasks/TaskRow";
import { useTaskActions } from "#blocks/tasks/useTaskActions";
import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { Divider } from "#components/containers/Divider";
import { Row } from "#components/containers/Row";
import { IconTile } from "#components/icons/IconTile";
import { LoadState } from "#components/states/LoadState";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { SectionHeader } from "#components/texts/SectionHeader";
import { ROUTES } from "#constants/routes";
import { countDoneSteps } from "#domain/tasks/task";
import { selectTodayItems } from "#domain/tasks/taskGroups";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useTaskSeriesList } from "#hooks/tasks/useTasks";
import { spacing } from "#styles/tokens";

const TASK_LIMIT = 4;

/** The tasks that are due, for Home. One that is ticked stays for the day. */
export function TodayTasksCard() {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const { data: seriesList, status, retry } = useTaskSeriesList();
  const actions = useTaskActions();
  const now = useCurrentMinute();
  const { items, remainingCount } = useMemo(
    () => selectTodayItems(seriesList, { now, limit: TASK_LIMIT }),
    [seriesList, now],
  );
  const openTasks = () => navigation.navigate(ROUTES.TASKS);

  if (status !== "ready") {
    return (
      <LoadState
        isInline
        status={status}
        offlineMessage={t("errors.offline")}
        errorMessage={t("errors.notLoaded")}
        onRetry={retry}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t("today.title")}
        actionLabel={t("today.openAll")}
        onActionPress={openTasks}
      />
      {items.length === 0 && (
        <Row gap="md" style={styles.empty}>
          <IconTile icon={ListChecks} />
          <LabelWithDescription
            label={t("today.empty")}
            color="secondaryText"
          />
        </Row>
      )}
      {items.map((item, index) => (
        <Fragment key={item.seriesId}>
          {index > 0 && <Divider />}
          <TaskRow item={item} actions={actions} isCompact>
            {item.status === "open" && countDoneSteps(item) > 0 && (
              <TaskDetail
                icon={ListChecks}
                text={t("stepProgress", {
                  doneCount: countDoneSteps(item),
                  count: item.steps.length,
                })}
              />
            )}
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
