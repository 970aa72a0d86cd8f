import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { GoalList } from "#blocks/goals/GoalList";
import { GoalSection } from "#blocks/goals/GoalSection";
import { OwnGoalList } from "#blocks/goals/OwnGoalList";
import { LatestScores } from "#blocks/questionnaires/LatestScores";
import { Stack } from "#components/containers/Stack";
import { LoadState } from "#components/states/LoadState";
import { ROUTES } from "#constants/routes";
import { useSharedProgress } from "#hooks/progress/useProgressRecords";

/** A client's goals, with a link to their Progress screen. */
export function OwnProgressSummary() {
  const { t } = useTranslation("progress");
  const navigation = useNavigation();

  return (
    <GoalSection
      actionLabel={t("open")}
      onActionPress={() => navigation.navigate(ROUTES.PROGRESS)}
    >
      <OwnGoalList />
    </GoalSection>
  );
}

/** A client's latest scores and goals, for the therapist of `connection`. */
export function SharedProgressSummary({ connection }) {
  const { t } = useTranslation("progress");
  const navigation = useNavigation();
  const { data, status, retry } = useSharedProgress(connection.clientId);

  return (
    <LoadState
      isInline
      title={t("shared.summaryTitle")}
      status={status}
      offlineMessage={t("shared.offline")}
      onRetry={retry}
    >
      <GoalSection
        title={t("shared.summaryTitle")}
        actionLabel={t("open")}
        onActionPress={() =>
          navigation.navigate(ROUTES.SHARED_PROGRESS, {
            connectionId: connection.id,
          })
        }
      >
        <Stack>
          <LatestScores responses={data.responses} />
          <GoalList goals={data.goals} emptyMessage={t("shared.noGoals")} />
        </Stack>
      </GoalSection>
    </LoadState>
  );
}
