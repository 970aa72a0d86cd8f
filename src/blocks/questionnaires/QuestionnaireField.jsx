import { useTranslation } from "react-i18next";

import { ResourceField } from "#blocks/tasks/ResourceField";
import { RadioList } from "#components/inputs/RadioList";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { useQuestionnaires } from "#hooks/questionnaires/useQuestionnaires";

export function QuestionnaireField({ form }) {
  const { t } = useTranslation("questionnaires");
  const { data, status, retry } = useQuestionnaires();
  const options = data.map(({ id, title, questions }) => ({
    value: id,
    label: title,
    description: t("choice.questionCount", { count: questions.length }),
  }));

  return (
    <ResourceField
      form={form}
      label={t("choice.label")}
      sheetTitle={t("choice.title")}
      resources={data}
    >
      {(inputProps) => (
        <LoadState isInline status={status} onRetry={retry}>
          <RadioList
            label={t("choice.title")}
            options={options}
            {...inputProps}
          />
          {data.length === 0 && (
            <AppText color="secondaryText">{t("choice.empty")}</AppText>
          )}
        </LoadState>
      )}
    </ResourceField>
  );
}
