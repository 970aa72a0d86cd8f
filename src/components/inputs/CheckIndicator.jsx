import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { Icon } from "#components/icons/Icon";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** Returns the fill and border that checkboxes, radios and switches share. */
export function getIndicatorStyle(colors, isChecked) {
  return {
    backgroundColor: isChecked ? colors.primary : colors.surface,
    borderColor: isChecked ? colors.primary : colors.inputBorder,
    borderWidth: 2,
  };
}

/** The decorative box of a checkbox, or with `isRound` the circle of a radio. */
export function CheckIndicator({ isChecked, isRound = false }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.box,
        getIndicatorStyle(colors, isChecked),
        { borderRadius: isRound ? radii.pill : radii.sm },
      ]}
    >
      {isChecked ? (
        <Icon icon={Check} color="onPrimary" size={15} strokeWidth={3.5} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    height: 24,
    justifyContent: "center",
    width: 24,
  },
});
