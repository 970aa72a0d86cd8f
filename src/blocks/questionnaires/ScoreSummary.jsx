import { useTranslation } from "react-i18next";

import { ScoreChange } from "#blocks/questionnaires/ScoreChange";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Badge } from "#components/labels/Badge";
import { AppText } from "#components/texts/AppText";
import { useProgressDescriptions } from "#hooks/progress/useProgressDescriptions";

/** The total of `response`, its band, and its change among `responses`. */
export function ScoreSummary({ response, responses }) {
  const { t } = useTranslation("questionnaires");
  const { describeScore, describeBand } = useProgressDescriptions();
  const { hasTotalScore, totalScore, maxTotalScore } = response;
  const bandLabel = describeBand(response);

  return (
    <Stack gap="xs">
      {hasTotalScore ? (
        <Row accessible aria-label={describeScore(response)} gap="md" wrap>
          <Row align="baseline">
            <AppText variant="display">
              {t("score.value", { totalScore })}
            </AppText>
            <AppText color="secondaryText">
              {t("score.maximum", { maxTotalScore })}
            </AppText>
          </Row>
          {bandLabel && <Badge label={bandLabel} />}
        </Row>
      ) : (
        <AppText variant="bodyStrong">{t("score.none")}</AppText>
      )}
      <ScoreChange response={response} responses={responses} />
    </Stack>
  );
}
