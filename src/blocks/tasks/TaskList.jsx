import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { StarterRoutines } from "#blocks/tasks/StarterRoutines";
import { TaskCard } from "#blocks/tasks/TaskCard";
import { TaskLoadState } from "#blocks/tasks/TaskLoadState";
import { useTaskActions } from "#blocks/tasks/useTaskActions";
import { SectionHeader } from "#components/texts/SectionHeader";
import { groupTasks } from "#domain/taskGroups";
import { useToday } from "#hooks/app/useClock";
import { useTasks } from "#hooks/tasks/useTasks";
import { spacing } from "#styles/tokens";

const RECENT_DONE_COUNT = 3;
const EXPANDED_GROUPS = ["overdue", "today", "undated"];
const MAX_EXPANDED_STEP_COUNT = 8;

function createRows(groups, isHistoryShown) {
  return groups.flatMap(({ name: groupName, tasks }) => {
    const hasHistory = groupName === "done" && tasks.length > RECENT_DONE_COUNT;
    const shownTasks =
      hasHistory && !isHistoryShown ? tasks.slice(0, RECENT_DONE_COUNT) : tasks;
    return [
      { key: groupName, groupName, hasHistory },
      ...shownTasks.map((task) => ({ key: task.id, groupName, task })),
    ];
  });
}

/** The client's tasks by group, below `header`; `empty` if there are none. */
export function TaskList({ header, empty }) {
  const { t } = useTranslation("tasks");
  const { tasks, status, retry } = useTasks();
  const actions = useTaskActions();
  const today = useToday();
  const [isHistoryShown, setIsHistoryShown] = useState(false);
  const isReady = status === "ready";
  const rows = useMemo(
    () => (isReady ? createRows(groupTasks(tasks, today), isHistoryShown) : []),
    [isReady, tasks, today, isHistoryShown],
  );
  const historyLabel = isHistoryShown ? t("showRecent") : t("showAll");

  function renderRow({ item: { task, groupName, hasHistory } }) {
    if (!task) {
      return (
        <SectionHeader
          title={t(`groups.${groupName}`)}
          actionLabel={hasHistory && historyLabel}
          onActionPress={() => setIsHistoryShown(!isHistoryShown)}
          style={styles.groupHeader}
        />
      );
    }
    return (
      <TaskCard
        task={task}
        actions={actions}
        isInitiallyExpanded={
          EXPANDED_GROUPS.includes(groupName) &&
          task.steps.length <= MAX_EXPANDED_STEP_COUNT
        }
        style={styles.card}
      />
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isReady ? empty : <TaskLoadState status={status} onRetry={retry} />
      }
      ListFooterComponent={isReady ? <StarterRoutines tasks={tasks} /> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  groupHeader: { paddingVertical: 10 },
  card: { marginBottom: spacing.md },
  footer: { paddingBottom: spacing.xl, paddingTop: spacing.md },
});
