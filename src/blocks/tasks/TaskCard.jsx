import { isEqual } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { KIND_ICONS } from "#blocks/tasks/kindIcons";
import { TaskDetail } from "#blocks/tasks/TaskDetail";
import { TaskRow } from "#blocks/tasks/TaskRow";
import { TaskSteps } from "#blocks/tasks/TaskSteps";
import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { getKindName, hasTickableSteps } from "#domain/tasks/taskKinds";

/**
 * A client's TaskItem with tickable steps. `actions` comes from useTaskActions.
 * Each change derives all items again, so props are compared by value.
 */
export const TaskCard = memo(function TaskCard({
  item,
  actions,
  isInitiallyExpanded,
  style,
}) {
  const { t } = useTranslation("tasks");
  const kindName = getKindName(item);

  return (
    <Card style={[styles.card, style]}>
      <TaskRow item={item} actions={actions}>
        {kindName !== "todo" && (
          <TaskDetail
            icon={KIND_ICONS[kindName]}
            text={t(`kinds.${kindName}.name`)}
          />
        )}
      </TaskRow>
      {item.status === "open" && hasTickableSteps(item) && (
        <TaskSteps
          item={item}
          actions={actions}
          isInitiallyExpanded={isInitiallyExpanded}
        />
      )}
      {item.syncState === "failed" && (
        <LinkButton
          label={t("retrySync")}
          color="danger"
          onPress={() => actions.retrySync(item)}
        />
      )}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});
