import FileText from "lucide-react-native/icons/file-text";
import { useTranslation } from "react-i18next";

import { GoalSection } from "#blocks/goals/GoalSection";
import { OwnGoalList } from "#blocks/goals/OwnGoalList";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ExerciseSection } from "#blocks/progress/ExerciseSection";
import { LessonSection } from "#blocks/progress/LessonSection";
import { ScoreSection } from "#blocks/questionnaires/ScoreSection";
import { TakeQuestionnaireButton } from "#blocks/questionnaires/TakeQuestionnaireButton";
import { Notice } from "#components/feedback/Notice";
import { Chip } from "#components/inputs/Chip";
import { LoadState } from "#components/states/LoadState";
import { ROUTES } from "#constants/routes";
import { useSessionDates } from "#hooks/insights/useSessionDates";
import { useOwnProgress } from "#hooks/progress/useProgressRecords";

export function ProgressScreen({ navigation }) {
  const { t } = useTranslation("progress");
  const { data: records, status, retry, firstPull } = useOwnProgress();
  const sessionDates = useSessionDates(null, { isLongView: true });

  return (
    <ScreenLayout
      title={t("title")}
      titleAction={
        <Chip
          label={t("pdf")}
          icon={FileText}
          onPress={() =>
            navigation.navigate(ROUTES.REPORT, { includesProgress: true })
          }
        />
      }
      footer={<TakeQuestionnaireButton />}
    >
      <LoadState status={status} onRetry={retry}>
        {firstPull.status !== "ready" && <Notice message={t("notPulled")} />}
        <GoalSection>
          <OwnGoalList />
        </GoalSection>
        <ScoreSection
          responses={records.responses}
          sessionDates={sessionDates}
          emptyMessage={t("noResponses")}
          onResponsePress={({ id }) =>
            navigation.navigate(ROUTES.QUESTIONNAIRE_RESULT, { responseId: id })
          }
        />
        <ExerciseSection seriesList={records.seriesList} />
        <LessonSection records={records} />
      </LoadState>
    </ScreenLayout>
  );
}
