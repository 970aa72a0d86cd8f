import { useNavigation } from "@react-navigation/native";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SyncStateLabel } from "#blocks/journal/SyncStateLabel";
import { TaskDetail } from "#blocks/tasks/TaskDetail";
import { TaskSummary } from "#blocks/tasks/TaskSummary";
import { Touchable } from "#components/buttons/Touchable";
import { Checkbox } from "#components/inputs/Checkbox";
import { ROUTES } from "#constants/routes";
import { getLinkedRoute, getTaskKind } from "#domain/tasks/taskKinds";
import { useIsTaskSyncDelayed } from "#hooks/tasks/useTasks";
import { spacing } from "#styles/tokens";

// Half of the difference between a checkbox's touch target and its box.
const CHECKBOX_INSET = 10;

/**
 * A TaskItem's checkbox, beside a summary that opens its page. `children` are
 * further TaskDetails.
 */
export function TaskRow({ item, actions, isCompact, children }) {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const isSyncDelayed = useIsTaskSyncDelayed();

  function handleCheck(isDone) {
    if (isDone && getTaskKind(item).requiresRoute) {
      const { name, params } = getLinkedRoute(item);
      navigation.navigate(name, params);
    } else {
      actions.setTaskDone(item, isDone);
    }
  }

  return (
    <View style={styles.row}>
      <Checkbox
        label={item.title}
        isLabelHidden
        isRound
        isChecked={item.status === "done"}
        isDisabled={item.isLocked || item.status === "ended"}
        onChange={handleCheck}
      />
      <Touchable
        onPress={() => navigation.navigate(ROUTES.TASK, { taskId: item.id })}
        style={styles.summary}
      >
        <TaskSummary item={item} isCompact={isCompact}>
          {children}
          {item.isHidden && (
            <TaskDetail icon={CalendarOff} text={t("groups.ended")} />
          )}
          {item.assignedBy && (
            <TaskDetail
              icon={HeartHandshake}
              text={t("assigner.badge")}
              color="accent"
            />
          )}
          {item.syncState === "local" && isSyncDelayed && (
            <SyncStateLabel syncState="local" />
          )}
        </TaskSummary>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "flex-start",
    flexDirection: "row",
    gap: spacing.md - CHECKBOX_INSET,
    marginLeft: -CHECKBOX_INSET,
  },
  summary: { flex: 1, paddingVertical: CHECKBOX_INSET },
});
