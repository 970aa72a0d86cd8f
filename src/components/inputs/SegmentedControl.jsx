import { chunk } from "es-toolkit";
import { StyleSheet, View } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function Segment({ option, isChecked, onChange }) {
  const { colors } = useTheme();

  return (
    <Touchable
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
}

/**
 * One choice among a few short `options` of `{ value, label }`, each a radio.
 * `label` names the group for screen readers. Segments that do not fit on one
 * line wrap in pairs.
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors, borderWidth } = useTheme();
  const trackStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.chipBorder,
    borderWidth,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, trackStyle, style]}
    >
      {chunk(options, 2).map((pair) => (
        <View
          key={pair[0].value}
          style={[styles.pair, { flexGrow: pair.length }]}
        >
          {pair.map((option) => (
            <Segment
              key={option.value}
              option={option}
              isChecked={option.value === value}
              onChange={onChange}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.md, flexDirection: "row", flexWrap: "wrap" },
  pair: { flexDirection: "row", maxWidth: "100%" },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    borderRadius: radii.sm,
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
  },
});
