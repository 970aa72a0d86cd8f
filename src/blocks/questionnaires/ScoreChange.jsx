import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "#components/texts/AppText";
import { getScoreChange } from "#domain/questionnaires/scales";
import { useProgressDescriptions } from "#hooks/progress/useProgressDescriptions";

/** How `response` differs from the first total of its scale in `responses`. */
export function ScoreChange({ response, responses }) {
  const { t } = useTranslation("questionnaires");
  const { describeScoreChange, describeReliability } =
    useProgressDescriptions();
  const change = getScoreChange(response, responses);

  if (!change) {
    return (
      <AppText variant="bodySmall" color="secondaryText">
        {response.hasTotalScore ? t("change.first") : t("score.incomplete")}
      </AppText>
    );
  }
  const reliability = describeReliability(change);
  return (
    <View>
      <AppText variant="bodySmall">{describeScoreChange(change)}</AppText>
      {reliability && (
        <AppText variant={change.isReliable ? "labelStrong" : "bodySmall"}>
          {reliability}
        </AppText>
      )}
    </View>
  );
}
