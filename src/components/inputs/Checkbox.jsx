import { StyleSheet } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { CheckIndicator } from "#components/inputs/CheckIndicator";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { spacing } from "#styles/tokens";

/**
 * Calls `onChange` with the new state. With `isLabelHidden` only the box is
 * drawn, and `label` names it for screen readers.
 */
export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  isLabelHidden = false,
  isRound,
  isDisabled,
  style,
}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[isLabelHidden ? styles.boxOnly : styles.row, style]}
    >
      <CheckIndicator isChecked={isChecked} isRound={isRound} />
      {isLabelHidden ? null : (
        <LabelWithDescription label={label} description={description} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: 10 },
  boxOnly: { alignItems: "center", justifyContent: "center" },
});
