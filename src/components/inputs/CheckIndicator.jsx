import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { Icon } from "#components/icons/Icon";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** The decorative box of a checkbox, or with `isRound` the circle of a radio. */
export function CheckIndicator({ isChecked, isRound = false }) {
  const { colors } = useTheme();
  const stateStyle = {
    backgroundColor: isChecked ? colors.primary : colors.surface,
    borderColor: isChecked ? colors.primary : colors.inputBorder,
    borderRadius: isRound ? radii.pill : radii.sm,
  };

  return (
    <View style={[styles.box, stateStyle]}>
      {isChecked ? (
        <Icon icon={Check} color="onPrimary" size={15} strokeWidth={3.5} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    borderWidth: 2,
    height: 24,
    justifyContent: "center",
    width: 24,
  },
});
