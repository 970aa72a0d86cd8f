import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StepDisclosure } from "#blocks/tasks/StepDisclosure";
import { TaskSummary } from "#blocks/tasks/TaskSummary";
import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { Badge } from "#components/labels/Badge";
import { AppText } from "#components/texts/AppText";
import { toDeviceDate } from "#domain/calendar";
import { getGroupName } from "#domain/taskGroups";
import { useFormatters } from "#hooks/locale/useFormatters";
import { spacing } from "#styles/tokens";

const GROUP_TONES = { overdue: "accent", today: "primary", done: "success" };

function StepStatus({ step: { text, done } }) {
  const { t } = useTranslation("tasks");

  return (
    <Row
      accessible
      aria-label={
        done
          ? t("assigned.doneStep", { text })
          : t("assigned.openStep", { text })
      }
      align="flex-start"
      style={styles.step}
    >
      <Icon
        icon={done ? CircleCheck : Circle}
        color={done ? "success" : "inputBorder"}
      />
      <AppText variant="bodySmall" style={styles.stepText}>
        {text}
      </AppText>
    </Row>
  );
}

/** The therapist's read-only view of one result of `summarizeSeries`. */
export function AssignedTaskCard({ task, today, onWithdrawPress }) {
  const { t } = useTranslation("tasks");
  const { formatDate } = useFormatters();
  const groupName = getGroupName(task, today);

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Badge
          label={t(`groups.${groupName}`)}
          tone={GROUP_TONES[groupName] ?? "neutral"}
        />
        {task.status === "open" && (
          <LinkButton
            label={t("withdrawal.button")}
            accessibilityLabel={t("withdrawal.label", { title: task.title })}
            onPress={onWithdrawPress}
            style={styles.withdrawButton}
          />
        )}
      </Row>
      <TaskSummary task={task} />
      {task.repeat !== "none" && task.lastCompletedAt && (
        <AppText variant="bodySmall" color="success">
          {t("assigned.completions", {
            count: task.completionCount,
            date: formatDate(toDeviceDate(task.lastCompletedAt)),
          })}
        </AppText>
      )}
      <StepDisclosure
        task={task}
        renderStep={(step) => <StepStatus key={step.id} step={step} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  withdrawButton: { marginVertical: -spacing.md },
  step: { paddingVertical: spacing.xs },
  stepText: { flex: 1 },
});
