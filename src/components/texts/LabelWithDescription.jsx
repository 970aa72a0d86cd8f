import { StyleSheet, View } from "react-native";

import { AppText } from "#components/texts/AppText";

/** The text column of a row: fills the remaining width and wraps. */
export function LabelWithDescription({ label, description, color }) {
  return (
    <View style={styles.column}>
      <AppText color={color}>{label}</AppText>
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
});
