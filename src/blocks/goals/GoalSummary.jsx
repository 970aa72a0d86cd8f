import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { Badge } from "#components/labels/Badge";
import { AppText } from "#components/texts/AppText";
import { listRatings, MAX_GOAL_RATING } from "#domain/goals/goal";
import { useDescribeConflict } from "#hooks/conflicts/useDescribeConflict";
import { useProgressDescriptions } from "#hooks/progress/useProgressDescriptions";

/** A goal with its first and latest rating. It fills the width of a row. */
export function GoalSummary({ goal }) {
  const { t } = useTranslation("goals");
  const { describeGoalRatings, describeGoalReached } =
    useProgressDescriptions();
  const describeConflict = useDescribeConflict();
  const latest = listRatings(goal).at(-1);

  return (
    <Stack gap="sm" style={styles.summary}>
      <AppText>{goal.text}</AppText>
      {goal.conflictOfId && (
        <AppText variant="bodySmall" color="secondaryText">
          {describeConflict(goal)}
        </AppText>
      )}
      {latest && (
        <ProgressBar
          progress={latest.rating / MAX_GOAL_RATING}
          label={t("rating", { rating: latest.rating })}
          color={goal.reachedOn ? "success" : "accent"}
        />
      )}
      <Row wrap>
        <AppText variant="bodySmall" color="secondaryText">
          {describeGoalRatings(goal)}
        </AppText>
        {goal.reachedOn && (
          <Badge
            tone="success"
            icon={Check}
            label={describeGoalReached(goal)}
          />
        )}
        {goal.isPrivate && (
          <Badge tone="neutral" icon={Lock} label={t("journal:private")} />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
