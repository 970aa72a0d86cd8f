import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { PrivacySwitch } from "#blocks/consent/PrivacySwitch";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { RemovalButton } from "#blocks/forms/RemovalButton";
import { InsightCard } from "#blocks/insights/InsightCard";
import { SyncStateLabel } from "#blocks/journal/SyncStateLabel";
import { ProgressUnshareNotice } from "#blocks/progress/ProgressUnshareNotice";
import { AnswerList } from "#blocks/questionnaires/AnswerList";
import { ScoreSummary } from "#blocks/questionnaires/ScoreSummary";
import { SelfHarmNotice } from "#blocks/questionnaires/SelfHarmNotice";
import { ListGroup } from "#components/lists/ListGroup";
import { AppText } from "#components/texts/AppText";
import { useClientServices } from "#hooks/app/useClientServices";
import { useFormatters } from "#hooks/locale/useFormatters";

/** One of a client's `responses`, which they can share, unshare or delete. */
export function OwnResponse({ response, responses }) {
  const { t } = useTranslation("questionnaires");
  const { formatDay } = useFormatters();
  const collection = useClientServices().collections.questionnaireResponses;
  const privacyMutation = useMutation({
    mutationFn: (isPrivate) =>
      collection.save({ ...response, isPrivate }, { base: response }),
  });
  const removeMutation = useMutation({
    mutationFn: () => collection.remove(response.id),
  });

  return (
    <>
      <InsightCard
        title={response.title}
        description={formatDay(response.date)}
      >
        <ScoreSummary response={response} responses={responses} />
        <AppText variant="caption" color="secondaryText">
          {t(`directions.${response.direction}`)} {t("noDiagnosis")}
        </AppText>
        {response.syncState !== "synced" && (
          <SyncStateLabel syncState={response.syncState} />
        )}
      </InsightCard>
      {response.hasSelfHarmAnswer && <SelfHarmNotice />}
      <ListGroup>
        <PrivacySwitch
          isPrivate={response.isPrivate}
          onChange={privacyMutation.mutate}
        />
      </ListGroup>
      <ErrorNotice error={privacyMutation.error} />
      <ProgressUnshareNotice />
      <AnswerList answers={response.answers} copyright={response.copyright} />
      <RemovalButton
        label={t("removal.action")}
        title={t("removal.title")}
        message={t("removal.message")}
        mutation={removeMutation}
      />
    </>
  );
}
