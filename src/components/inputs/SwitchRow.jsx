import { StyleSheet, Switch, View } from "react-native";

import { Touchable } from "#components/buttons/Touchable";
import { IconTile } from "#components/icons/IconTile";
import { useListRowStyle } from "#components/lists/ListGroup";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { useTheme } from "#styles/useTheme";

/** A row that is one switch: a press anywhere calls `onChange(!value)`. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}) {
  const { colors } = useTheme();
  const rowStyle = useListRowStyle();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={rowStyle}
    >
      {icon ? <IconTile icon={icon} /> : null}
      <LabelWithDescription label={label} description={description} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.onPrimary}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          ios_backgroundColor={colors.inputBorder}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
