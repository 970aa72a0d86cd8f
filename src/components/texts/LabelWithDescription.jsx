import { StyleSheet, View } from "react-native";

import { AppText } from "#components/texts/AppText";
import { spacing } from "#styles/tokens";

/**
 * The text column of a row, which fills the remaining width. `valueText` ends
 * the label's line, or moves below it when the two do not fit.
 */
export function LabelWithDescription({ label, valueText, description, color }) {
  return (
    <View style={styles.column}>
      <View style={styles.labelLine}>
        <AppText color={color}>{label}</AppText>
        {valueText ? (
          <AppText variant="bodySmall" color="secondaryText">
            {valueText}
          </AppText>
        ) : null}
      </View>
      {description ? (
        <AppText variant="bodySmall" color="secondaryText">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  labelLine: {
    alignItems: "center",
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
