import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RemovalButton } from "#blocks/forms/RemovalButton";
import { RestoredDraftNotice } from "#blocks/forms/RestoredDraftNotice";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { GoalFields } from "#blocks/goals/GoalFields";
import { InsightCard } from "#blocks/insights/InsightCard";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ScoreChart } from "#components/charts/ScoreChart";
import { listRatings, MAX_GOAL_RATING } from "#domain/goals/goal";
import { useGoalForm } from "#hooks/goals/useGoalForm";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";
import { useProgressDescriptions } from "#hooks/progress/useProgressDescriptions";

function RatingHistory({ goal }) {
  const { t } = useTranslation("goals");
  const { formatDate } = useFormatters();
  const { describeGoalRatings } = useProgressDescriptions();
  const points = listRatings(goal).map(({ date, rating }) => ({
    date,
    value: rating,
  }));

  return (
    <InsightCard
      title={t("editor.history")}
      description={describeGoalRatings(goal)}
    >
      <ScoreChart
        series={{ points, minimum: 0, maximum: MAX_GOAL_RATING, bands: [] }}
        formatDate={formatDate}
        description={describeGoalRatings(goal)}
      />
    </InsightCard>
  );
}

/** The screen that edits and rates `initialGoal`, or a new goal if it is null. */
export function GoalEditor({ initialGoal }) {
  const { t } = useTranslation("goals");
  const closeScreen = useCloseScreen();
  const [goal] = useState(initialGoal);
  const { form, isDraftRestored, discardDraft, saveMutation, removeMutation } =
    useGoalForm(goal, { onDone: closeScreen });

  return (
    <ScreenLayout
      title={goal ? t("editor.title") : t("editor.newTitle")}
      footer={
        <SubmitButton
          form={form}
          mutation={saveMutation}
          label={t("common:save")}
          isBusy={saveMutation.isPending || saveMutation.isSuccess}
        />
      }
    >
      {isDraftRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      <GoalFields form={form} goal={goal} />
      {goal?.ratings.length > 0 && <RatingHistory goal={goal} />}
      {goal && (
        <RemovalButton
          label={t("removal.action")}
          title={t("removal.title")}
          message={t("removal.message")}
          mutation={removeMutation}
        />
      )}
    </ScreenLayout>
  );
}
