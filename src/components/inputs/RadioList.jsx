import { StyleSheet } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { Stack } from "#components/containers/Stack";
import { Icon } from "#components/icons/Icon";
import { CheckIndicator } from "#components/inputs/CheckIndicator";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** One choice among `options` of `{ value, label, description, icon }`. */
export function RadioList({ label, options, value, onChange }) {
  const { colors, borderWidth } = useTheme();

  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isChecked = option.value === value;
        const stateStyle = {
          backgroundColor: isChecked ? colors.primaryTint : colors.surface,
          borderColor: isChecked ? colors.primary : colors.chipBorder,
          borderWidth,
        };
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            style={[styles.option, stateStyle]}
          >
            {option.icon ? (
              <Icon icon={option.icon} color="primary" size={22} />
            ) : null}
            <LabelWithDescription
              label={option.label}
              description={option.description}
            />
            <CheckIndicator isChecked={isChecked} isRound />
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: "center",
    borderRadius: radii.md,
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
