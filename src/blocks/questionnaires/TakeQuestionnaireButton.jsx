import { useNavigation } from "@react-navigation/native";
import { unionBy } from "es-toolkit";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { ListRow } from "#components/lists/ListRow";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { useQuestionnaires } from "#hooks/questionnaires/useQuestionnaires";
import { useStartedQuestionnaires } from "#hooks/questionnaires/useResponseDraft";

function QuestionnaireList({ onSelect }) {
  const { t } = useTranslation("questionnaires");
  const { data: published, status, retry } = useQuestionnaires();
  const started = useStartedQuestionnaires();
  const questionnaires = unionBy(started, published, ({ id }) => id);

  if (questionnaires.length === 0) {
    return (
      <LoadState isInline status={status} onRetry={retry}>
        <AppText color="secondaryText">{t("choice.empty")}</AppText>
      </LoadState>
    );
  }
  return questionnaires.map((questionnaire) => (
    <ListRow
      key={questionnaire.id}
      icon={ClipboardList}
      label={questionnaire.title}
      description={
        started.includes(questionnaire)
          ? t("choice.started")
          : t("choice.questionCount", { count: questionnaire.questions.length })
      }
      onPress={() => onSelect(questionnaire.id)}
    />
  ));
}

export function TakeQuestionnaireButton() {
  const { t } = useTranslation("questionnaires");
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  function handleSelect(questionnaireId) {
    setIsChoosing(false);
    navigation.navigate(ROUTES.QUESTIONNAIRE, { questionnaireId });
  }

  return (
    <>
      <Button
        label={t("choice.action")}
        icon={ClipboardList}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title={t("choice.title")}
        onClose={() => setIsChoosing(false)}
      >
        <QuestionnaireList onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}
