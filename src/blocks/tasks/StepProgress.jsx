import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { AppText } from "#components/texts/AppText";
import { countDoneSteps } from "#domain/tasks/task";

/** A bar and a count of the ticked steps of `task`, followed by `children`. */
export function StepProgress({ task, children }) {
  const { t } = useTranslation("tasks");
  const count = task.steps.length;
  const doneCount = countDoneSteps(task);

  return (
    <Row>
      <ProgressBar
        label={t("progress")}
        progress={doneCount / count}
        color={task.status === "done" ? "success" : "primary"}
        style={styles.bar}
      />
      <AppText variant="caption" color="secondaryText" style={styles.count}>
        {t("stepProgress", { doneCount, count })}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  count: { fontVariant: ["tabular-nums"] },
});
