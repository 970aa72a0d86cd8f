import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { OwnResponse } from "#blocks/questionnaires/OwnResponse";
import { Button } from "#components/buttons/Button";
import { LoadState } from "#components/states/LoadState";
import { useCollection } from "#hooks/collections/useCollection";
import { useCloseWhenEnded } from "#hooks/connections/useCloseWhenEnded";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";

/** Shows `route.params.responseId`, and closes once it is deleted. */
export function QuestionnaireResultScreen({ route }) {
  const { t } = useTranslation("questionnaires");
  const closeScreen = useCloseScreen();
  const { data, status, retry } = useCollection("questionnaireResponses");
  const response = data.find(({ id }) => id === route.params.responseId);
  useCloseWhenEnded(status === "ready" && !response);

  return (
    <ScreenLayout
      title={t("result")}
      footer={<Button label={t("common:done")} onPress={closeScreen} />}
    >
      <LoadState status={status} onRetry={retry}>
        {response && <OwnResponse response={response} responses={data} />}
      </LoadState>
    </ScreenLayout>
  );
}
