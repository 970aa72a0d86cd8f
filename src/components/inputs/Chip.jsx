import { StyleSheet } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** A selectable pill: a button with the selected state. */
export function Chip({
  label,
  isSelected = false,
  icon,
  accessibilityLabel,
  ...touchableProps
}) {
  const { colors, borderWidth } = useTheme();
  const contentColor = isSelected ? "onSelection" : "text";
  const pillStyle = {
    backgroundColor: isSelected ? colors.selection : colors.surface,
    borderColor: isSelected ? colors.primary : colors.chipBorder,
    borderWidth,
    // An outline thickens the border without reflowing the neighbouring chips.
    outlineColor: colors.primary,
    outlineWidth: isSelected ? 1 : 0,
  };

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <Row style={[styles.pill, pillStyle]}>
        {icon ? <Icon icon={icon} color={contentColor} size={16} /> : null}
        <AppText variant="label" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: 3 },
  pill: {
    borderRadius: radii.pill,
    gap: 6,
    outlineStyle: "solid",
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  label: { flexShrink: 1 },
});
