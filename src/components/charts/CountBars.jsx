import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/**
 * A horizontal bar for each of `items`, `{ key, label, count }`, scaled to the
 * largest count. `color` is a key of the theme's colours.
 */
export function CountBars({ items, color }) {
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...items.map(({ count }) => count));

  return (
    <Stack>
      {items.map(({ key, label, count }) => (
        <Stack key={key} accessible aria-label={`${label}: ${count}`} gap="xs">
          <Row align="flex-end">
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="labelStrong">{count}</AppText>
          </Row>
          <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
            <View
              style={[
                styles.bar,
                {
                  backgroundColor: colors[color],
                  width: `${(100 * count) / maxCount}%`,
                },
              ]}
            />
          </View>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  bar: { borderRadius: radii.pill, height: 8 },
});
