import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { tones } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/**
 * A horizontal bar, tinted with `tone`, for each of `items`:
 * `{ key, label, count }`. The largest count fills the width.
 */
export function CountBars({ items, tone }) {
  const { colors } = useTheme();
  const tintStyle = {
    backgroundColor: colors[tones[tone].tint],
    borderColor: colors[tones[tone].color],
  };
  const maxCount = Math.max(...items.map(({ count }) => count));

  return (
    <Stack gap="sm">
      {items.map(({ key, label, count }) => (
        <Row key={key} accessible aria-label={`${label}: ${count}`}>
          <View style={styles.track}>
            {count > 0 && (
              <View
                style={[
                  styles.bar,
                  tintStyle,
                  { width: `${(100 * count) / maxCount}%` },
                ]}
              />
            )}
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
          </View>
          <AppText variant="labelStrong" align="right" style={styles.count}>
            {count}
          </AppText>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  // The tint alone has too little contrast; a full outline would cross the label.
  bar: {
    borderBottomWidth: 2,
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    bottom: 0,
    position: "absolute",
    top: 0,
  },
  label: { marginHorizontal: spacing.md, marginVertical: 6 },
  count: { minWidth: 28 },
});
