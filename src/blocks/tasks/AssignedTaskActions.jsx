import { useNavigation } from "@react-navigation/native";
import { sortBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { WithdrawTaskSheet } from "#blocks/tasks/WithdrawTaskSheet";
import { LinkButton } from "#components/buttons/LinkButton";
import { Divider } from "#components/containers/Divider";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { ROUTES } from "#constants/routes";
import { createValuesFromTemplate } from "#domain/tasks/homework";
import { getTaskValues, isOpenTask } from "#domain/tasks/task";
import { useClock } from "#hooks/app/useClock";
import { useActiveConnections } from "#hooks/connections/useConnections";
import { spacing } from "#styles/tokens";

/** Copies `task.assignment`, which holds nothing of the client's, to any client. */
function UseAgainButton({ task, connectionId }) {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const clock = useClock();
  const { data: connections } = useActiveConnections();
  const [isChoosing, setIsChoosing] = useState(false);

  function openEditor(targetConnectionId) {
    navigation.navigate(ROUTES.ASSIGN_TASK, {
      connectionId: targetConnectionId,
      templateId: task.seriesId,
      initialValues: createValuesFromTemplate(
        task.assignment,
        clock.getInstant(),
      ),
    });
  }

  return (
    <>
      <LinkButton
        label={t("assigned.useAgain")}
        accessibilityLabel={t("assigned.useAgainLabel", { title: task.title })}
        onPress={() =>
          connections.length > 1
            ? setIsChoosing(true)
            : openEditor(connectionId)
        }
      />
      {isChoosing && (
        <OptionSheet
          isVisible
          title={t("assigned.chooseClient")}
          options={sortBy(connections, [
            ({ id }) => Number(id !== connectionId),
            "clientName",
          ]).map(({ id, clientName }) => ({ value: id, label: clientName }))}
          onChange={openEditor}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

/** What a therapist can do with a `task` that they assigned. */
export function AssignedTaskActions({ task, connectionId }) {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const { title, assignment } = task;

  function openEditor() {
    navigation.navigate(ROUTES.ASSIGN_TASK, {
      connectionId,
      taskId: task.id,
      initialValues: assignment ?? getTaskValues(task),
      // Format 1 did not record who wrote what.
      hasClientText: !assignment,
    });
  }

  if (!isOpenTask(task) && !assignment) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Divider />
      <View style={styles.actions}>
        {isOpenTask(task) && (
          <LinkButton
            label={t("common:edit")}
            accessibilityLabel={t("assigned.editLabel", { title })}
            onPress={openEditor}
          />
        )}
        {assignment && (
          <UseAgainButton task={task} connectionId={connectionId} />
        )}
        {isOpenTask(task) && (
          <LinkButton
            label={t("withdrawal.button")}
            accessibilityLabel={t("withdrawal.label", { title })}
            onPress={() => setIsWithdrawing(true)}
          />
        )}
      </View>
      {isWithdrawing && (
        <WithdrawTaskSheet
          task={task}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -spacing.md },
  actions: {
    columnGap: spacing.xl,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingTop: spacing.xs,
  },
});
