import { StyleSheet, View } from "react-native";

import { AppText } from "#components/texts/AppText";
import { MAX_BAR_TEXT_SCALE, radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing when `count` is 0 or missing. */
export function CountBadge({ count, accessibilityLabel }) {
  const { colors } = useTheme();

  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }]}>
      <AppText
        aria-label={accessibilityLabel}
        variant="captionStrong"
        color="onPrimary"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.pill,
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
