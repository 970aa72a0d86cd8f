import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SyncStateLabel } from "#blocks/journal/SyncStateLabel";
import { KIND_ICONS } from "#blocks/tasks/kindIcons";
import { TaskDetail } from "#blocks/tasks/TaskDetail";
import { TaskSummary } from "#blocks/tasks/TaskSummary";
import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { ArticleCover } from "#components/illustrations/ArticleCover";
import { Checkbox } from "#components/inputs/Checkbox";
import { Badge } from "#components/labels/Badge";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { getKindName, getTaskKind } from "#domain/tasks/taskKinds";
import { useAssigner, useIsTaskSyncDelayed } from "#hooks/tasks/useTasks";
import { spacing } from "#styles/tokens";

function AssignerDetail({ task }) {
  const { t } = useTranslation("tasks");
  const assigner = useAssigner(task);
  const name = assigner.name ?? t("assigner.unknownName");

  return assigner.isConnected ? (
    <TaskDetail
      icon={Eye}
      text={t("assigner.seesProgress", { name })}
      color="accent"
    />
  ) : (
    <TaskDetail icon={EyeOff} text={t("assigner.disconnected", { name })} />
  );
}

/** The top of a task's page: what to do and when, with its tick. */
export function TaskHeader({ item, actions }) {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const isSyncDelayed = useIsTaskSyncDelayed();
  const kindName = getKindName(item);

  return (
    <Card style={styles.card}>
      <ArticleCover
        category={getTaskKind(item).coverCategory}
        seed={item.seriesId}
        height={96}
      />
      <Stack gap="sm" style={styles.content}>
        <Row justify="space-between">
          <Badge
            icon={KIND_ICONS[kindName]}
            label={t(`kinds.${kindName}.name`)}
          />
          {!item.isHidden && (
            <LinkButton
              label={t("common:edit")}
              onPress={() =>
                navigation.navigate(ROUTES.TASK_EDITOR, { taskId: item.id })
              }
              style={styles.editButton}
            />
          )}
        </Row>
        <Row align="flex-start" gap="xs">
          {!item.isHidden && item.status !== "ended" && (
            <Checkbox
              label={item.title}
              isLabelHidden
              isRound
              isChecked={item.status === "done"}
              onChange={(isDone) => actions.setTaskDone(item, isDone)}
              style={styles.checkbox}
            />
          )}
          <View style={styles.summary}>
            <TaskSummary item={item} titleVariant="heading">
              {item.syncState === "local" && isSyncDelayed && (
                <SyncStateLabel syncState="local" />
              )}
            </TaskSummary>
          </View>
        </Row>
        {item.instructions !== "" && <AppText>{item.instructions}</AppText>}
        {item.assignedBy && <AssignerDetail task={item} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", padding: 0 },
  content: { padding: spacing.lg },
  editButton: { alignItems: "flex-end", marginVertical: -spacing.md },
  checkbox: { marginLeft: -10, marginVertical: -9 },
  summary: { flex: 1 },
});
