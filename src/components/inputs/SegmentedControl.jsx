import { StyleSheet, View } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const SEGMENT_INSET = 3;

/**
 * One choice among a few short `options` of `{ value, label }`, each a radio.
 * `label` names the group for screen readers. Segments that do not fit wrap.
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors, borderWidth } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        {
          backgroundColor: colors.surface,
          borderColor: colors.chipBorder,
          borderWidth,
        },
        style,
      ]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isChecked && { backgroundColor: colors.primary },
              ]}
            >
              <AppText
                variant="label"
                color={isChecked ? "onPrimary" : "secondaryText"}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.md, flexDirection: "row", flexWrap: "wrap" },
  target: { flexGrow: 1, padding: SEGMENT_INSET },
  segment: {
    borderRadius: radii.sm,
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
  },
});
