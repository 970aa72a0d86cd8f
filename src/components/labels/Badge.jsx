import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { getTintStyle, tones } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** A small status label. `tone` is primary, neutral, accent, danger or success. */
export function Badge({ label, tone = "primary", icon }) {
  const theme = useTheme();
  const { color } = tones[tone];

  return (
    <View style={styles.container}>
      <Row gap="xs" style={[styles.badge, getTintStyle(theme, tone)]}>
        {icon ? <Icon icon={icon} color={color} size={13} /> : null}
        <AppText variant="captionStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its text, in a column as well as in a row.
  container: { flexDirection: "row", flexShrink: 1 },
  badge: {
    borderRadius: radii.md,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
