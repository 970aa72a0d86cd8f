import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AssignerLabel } from "#blocks/tasks/AssignerLabel";
import { TaskSummary } from "#blocks/tasks/TaskSummary";
import { Touchable } from "#components/buttons/Touchable";
import { Checkbox } from "#components/inputs/Checkbox";
import { spacing } from "#styles/tokens";

// Half of the difference between a checkbox's touch target and its box.
const CHECKBOX_INSET = 10;

/** A task's checkbox, beside a summary that opens the task in `routeName`. */
export function TaskRow({ task, actions, routeName, children }) {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <Checkbox
        label={task.title}
        isLabelHidden
        isRound
        isChecked={task.status === "done"}
        onChange={(isDone) => actions.setTaskDone(task.id, isDone)}
      />
      <Touchable
        onPress={() => navigation.navigate(routeName, { taskId: task.id })}
        style={styles.summary}
      >
        <TaskSummary task={task} />
        {task.assignedBy && <AssignerLabel task={task} />}
        {children}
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
  summary: { flex: 1, gap: spacing.xs, paddingVertical: CHECKBOX_INSET },
});
