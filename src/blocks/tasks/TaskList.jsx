import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { StarterRoutines } from "#blocks/tasks/StarterRoutines";
import { TaskCard } from "#blocks/tasks/TaskCard";
import { useTaskActions } from "#blocks/tasks/useTaskActions";
import { LoadState } from "#components/states/LoadState";
import { SectionHeader } from "#components/texts/SectionHeader";
import { groupTaskItems } from "#domain/tasks/taskGroups";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useTaskSeriesList } from "#hooks/tasks/useTasks";
import { spacing } from "#styles/tokens";

const RECENT_DONE_COUNT = 3;
const EXPANDED_GROUPS = ["overdue", "today", "undated"];
const MAX_EXPANDED_STEP_COUNT = 8;

function createRows(seriesList, { now, isHistoryShown }) {
  const doneLimit = isHistoryShown ? Infinity : RECENT_DONE_COUNT;
  return groupTaskItems(seriesList, { now, doneLimit }).flatMap(
    ({ name: groupName, items, totalCount }) => [
      {
        key: groupName,
        groupName,
        hasHistory: groupName === "done" && totalCount > RECENT_DONE_COUNT,
      },
      ...items.map((item) => ({ key: item.key, groupName, taskItem: item })),
    ],
  );
}

/** The client's tasks by group, below `header`; `empty` if there are none. */
export function TaskList({ header, empty }) {
  const { t } = useTranslation("tasks");
  const { data: seriesList, status, retry } = useTaskSeriesList();
  const actions = useTaskActions();
  const now = useCurrentMinute();
  const [isHistoryShown, setIsHistoryShown] = useState(false);
  const isReady = status === "ready";
  const rows = useMemo(
    () => createRows(seriesList, { now, isHistoryShown }),
    [seriesList, now, isHistoryShown],
  );
  const historyLabel = isHistoryShown ? t("showRecent") : t("showAll");

  function renderRow({ item: { taskItem, groupName, hasHistory } }) {
    if (!taskItem) {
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
        item={taskItem}
        actions={actions}
        isInitiallyExpanded={
          EXPANDED_GROUPS.includes(groupName) &&
          taskItem.steps.length <= MAX_EXPANDED_STEP_COUNT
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
        isReady ? (
          empty
        ) : (
          <LoadState
            isInline
            status={status}
            offlineMessage={t("errors.offline")}
            errorMessage={t("errors.notLoaded")}
            rowCount={3}
            onRetry={retry}
          />
        )
      }
      ListFooterComponent={
        isReady ? (
          <StarterRoutines tasks={seriesList.map(({ task }) => task)} />
        ) : null
      }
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
