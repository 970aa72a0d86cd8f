import { compact } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Sparkline } from "#components/charts/Sparkline";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { AppText } from "#components/texts/AppText";
import { MOOD_DAY_COUNT } from "#domain/caseload/summary";
import { useClientRow } from "#hooks/caseload/useClientRow";
import { useFormatters } from "#hooks/locale/useFormatters";
import { radii, spacing } from "#styles/tokens";

// Above this font scale, even an ordinary name needs a second line.
const MAX_SINGLE_LINE_SCALE = 1.3;

/** A client in the caseload. `onPress` is optional, and gets the connection's id. */
export const ClientRow = memo(function ClientRow({ connection, onPress }) {
  const { t } = useTranslation("caseload");
  const { fontScale } = useWindowDimensions();
  const { formatDecimal } = useFormatters();
  const { reasonsLabel, sessionLabel, activityLabel, mood } =
    useClientRow(connection);
  const meanText = mood && formatDecimal(mood.meanMood);
  const meanLabel =
    mood && t("meanMood", { mean: meanText, dayCount: MOOD_DAY_COUNT });

  return (
    <Card
      accessibilityLabel={connection.clientName}
      aria-valuetext={compact([
        reasonsLabel,
        activityLabel,
        meanLabel,
        sessionLabel,
      ]).join(". ")}
      onPress={onPress && (() => onPress(connection.id))}
      style={styles.card}
    >
      <Row>
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            numberOfLines={fontScale > MAX_SINGLE_LINE_SCALE ? undefined : 1}
            ellipsizeMode="middle"
          >
            {connection.clientName}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {activityLabel}
          </AppText>
        </View>
        {mood && <Sparkline values={mood.dailyMoods} />}
        {mood && (
          <AppText
            aria-label={meanLabel}
            variant="labelStrong"
            align="right"
            style={styles.mean}
          >
            {meanText}
          </AppText>
        )}
      </Row>
      <AppText
        variant={reasonsLabel ? "captionStrong" : "caption"}
        color={reasonsLabel ? "primary" : "secondaryText"}
      >
        {reasonsLabel ?? sessionLabel}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  mean: { minWidth: 26 },
});
