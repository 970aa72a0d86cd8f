import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StepDisclosure } from "#blocks/tasks/StepDisclosure";
import { TaskRow } from "#blocks/tasks/TaskRow";
import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { Checkbox } from "#components/inputs/Checkbox";
import { ROUTES } from "#constants/routes";

/** A client's task with tickable steps. `actions` comes from useTaskActions. */
export const TaskCard = memo(function TaskCard({
  task,
  actions,
  isInitiallyExpanded,
  style,
}) {
  const { t } = useTranslation("tasks");

  return (
    <Card style={[styles.card, style]}>
      <TaskRow task={task} actions={actions} routeName={ROUTES.TASK_EDITOR} />
      <StepDisclosure
        task={task}
        isInitiallyExpanded={isInitiallyExpanded}
        renderStep={(step) => (
          <Checkbox
            key={step.id}
            label={step.text}
            isChecked={step.done}
            onChange={(isDone) => actions.setStepDone(task.id, step.id, isDone)}
          />
        )}
      />
      {task.syncState === "failed" && (
        <LinkButton
          label={t("retrySync")}
          color="danger"
          onPress={() => actions.retrySync(task.id)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});
