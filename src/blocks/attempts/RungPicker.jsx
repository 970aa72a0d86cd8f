import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { Stack } from "#components/containers/Stack";
import { getIndicatorStyle } from "#components/inputs/CheckIndicator";
import { AppText } from "#components/texts/AppText";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const MARK_SIZE = 30;

function Rung({ rung, index, isLast, isChecked, onPress }) {
  const { t } = useTranslation("attempts");
  const { colors } = useTheme();
  const { text, attemptCount, peakRating } = rung;
  const description = compact([
    attemptCount > 0 && t("ladder.attempts", { count: attemptCount }),
    peakRating !== null && t("ladder.lastPeak", { peakRating }),
  ]).join(" · ");
  const railStyle = { backgroundColor: colors.chipBorder };

  return (
    <Touchable
      role="radio"
      aria-label={text}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={onPress}
      style={[
        styles.rung,
        isChecked && { backgroundColor: colors.primaryTint },
      ]}
    >
      <View style={styles.railColumn}>
        <View style={[styles.rail, index > 0 && railStyle]} />
        <View style={[styles.mark, getIndicatorStyle(colors, isChecked)]}>
          <AppText
            variant="labelStrong"
            color={isChecked ? "onPrimary" : "secondaryText"}
            maxFontSizeMultiplier={1.2}
          >
            {index + 1}
          </AppText>
        </View>
        <View style={[styles.rail, !isLast && railStyle]} />
      </View>
      <View style={styles.texts}>
        <LabelWithDescription label={text} description={description} />
      </View>
    </Touchable>
  );
}

/** One choice among the results of summarizeRungs. `value` is `{ id, text }`. */
export function RungPicker({ rungs, value, onChange }) {
  const { t } = useTranslation("attempts");

  return (
    <Stack gap="sm">
      <AppText variant="bodyStrong">{t("ladder.question")}</AppText>
      <View role="radiogroup" aria-label={t("ladder.question")}>
        {rungs.map((rung, index) => (
          <Rung
            key={rung.id}
            rung={rung}
            index={index}
            isLast={index === rungs.length - 1}
            isChecked={rung.id === value?.id}
            onPress={() => onChange({ id: rung.id, text: rung.text })}
          />
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  rung: {
    borderRadius: radii.md,
    flexDirection: "row",
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  railColumn: { alignItems: "center" },
  rail: { flex: 1, width: 2 },
  mark: {
    alignItems: "center",
    borderRadius: radii.pill,
    height: MARK_SIZE,
    justifyContent: "center",
    width: MARK_SIZE,
  },
  texts: { flex: 1, flexDirection: "row", paddingVertical: 10 },
});
