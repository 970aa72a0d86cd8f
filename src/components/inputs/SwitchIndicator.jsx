import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { Icon } from "#components/icons/Icon";
import { getIndicatorStyle } from "#components/inputs/CheckIndicator";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const THUMB_SIZE = 22;
const TRANSITION_DURATION_MS = 150;

/**
 * The decorative track and thumb of a switch. Android's `Switch` has no outline
 * and its thumb overhangs the track, so it is unreadable in high contrast.
 */
export function SwitchIndicator({ isChecked }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const thumbStyle = {
    backgroundColor: isChecked ? colors.onPrimary : colors.inputBorder,
    transform: [{ translateX: isChecked ? THUMB_SIZE : 0 }],
    transitionDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
    transitionProperty: "transform",
  };

  return (
    <View style={[styles.track, getIndicatorStyle(colors, isChecked)]}>
      <Animated.View style={[styles.thumb, thumbStyle]}>
        {isChecked ? (
          <Icon icon={Check} color="primary" size={13} strokeWidth={3.5} />
        ) : null}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, padding: 2, width: 52 },
  thumb: {
    alignItems: "center",
    borderRadius: radii.pill,
    height: THUMB_SIZE,
    justifyContent: "center",
    width: THUMB_SIZE,
  },
});
