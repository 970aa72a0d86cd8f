import { compact } from "es-toolkit";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ReplyButton } from "#blocks/references/ReplyButton";
import { IconButton } from "#components/buttons/IconButton";
import { Row } from "#components/containers/Row";
import { AppText } from "#components/texts/AppText";
import { useDescribeRatings } from "#hooks/attempts/useDescribeRatings";
import { useFormatters } from "#hooks/locale/useFormatters";

/** One of listAttempts. With `onRemovePress` it has a delete button. */
export function AttemptRow({ attempt, onRemovePress, onReplyPress }) {
  const { t } = useTranslation("attempts");
  const { formatShortDay } = useFormatters();
  const describeRatings = useDescribeRatings();
  const { status, rung, prediction, outcome } = attempt;
  const day = formatShortDay(attempt.date);
  const isSkipped = status === "skipped";
  const summary = compact([
    isSkipped && t("skipped"),
    describeRatings(attempt),
    status === "planned" && t("results.planned"),
  ]).join(" · ");

  return (
    <Row align="flex-start">
      <View accessible style={styles.texts}>
        <AppText variant="labelStrong">
          {compact([day, rung?.text]).join(" · ")}
        </AppText>
        <AppText variant="bodySmall" color="secondaryText">
          {summary || t("tasks:groups.done")}
        </AppText>
        {prediction !== "" && (
          <AppText variant="bodySmall">
            {t("results.prediction", { text: prediction })}
          </AppText>
        )}
        {outcome !== "" && (
          <AppText variant="bodySmall">
            {isSkipped
              ? t("results.reason", { text: outcome })
              : t("results.outcome", { text: outcome })}
          </AppText>
        )}
      </View>
      {onReplyPress && status !== "planned" && (
        <ReplyButton onPress={() => onReplyPress(attempt)} />
      )}
      {onRemovePress && (
        <IconButton
          icon={Trash}
          label={t("removal.label", { day })}
          color="secondaryText"
          onPress={() => onRemovePress(attempt)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
