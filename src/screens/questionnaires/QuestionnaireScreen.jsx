import { StackActions } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { QuestionnaireForm } from "#blocks/questionnaires/QuestionnaireForm";
import { useTaskActions } from "#blocks/tasks/useTaskActions";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { ROUTES } from "#constants/routes";
import { useQuestionnaires } from "#hooks/questionnaires/useQuestionnaires";
import { useStartedQuestionnaires } from "#hooks/questionnaires/useResponseDraft";

/** Asks `route.params.questionnaireId`, and then ticks any `linkedTask`. */
export function QuestionnaireScreen({ navigation, route }) {
  const { t } = useTranslation("questionnaires");
  const { questionnaireId, linkedTask } = route.params;
  const taskActions = useTaskActions();
  const { data: published, status, retry } = useQuestionnaires();
  // A draft can be finished after its questionnaire was unpublished.
  const questionnaire = [...published, ...useStartedQuestionnaires()].find(
    ({ id }) => id === questionnaireId,
  );

  function handleFinished(draft) {
    if (draft.linkedTask) {
      taskActions.setTaskDone(draft.linkedTask, true);
    }
    // Without a `target`, the action would replace a Crisis screen above this one.
    navigation.dispatch((state) => ({
      ...StackActions.replace(ROUTES.QUESTIONNAIRE_RESULT, {
        responseId: draft.id,
      }),
      source: route.key,
      target: state.key,
    }));
  }

  if (!questionnaire) {
    return (
      <ScreenLayout>
        <LoadState status={status} onRetry={retry}>
          <EmptyState
            illustration="tasks"
            title={t("unavailable.title")}
            message={t("unavailable.message")}
          />
        </LoadState>
      </ScreenLayout>
    );
  }
  return (
    <QuestionnaireForm
      key={questionnaireId}
      questionnaire={questionnaire}
      linkedTask={linkedTask}
      onFinished={handleFinished}
    />
  );
}
