import { compact } from "es-toolkit";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { Icon } from "#components/icons/Icon";
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET, spacing } from "#styles/tokens";

const INDEX_CHANGES = { moveUp: -1, moveDown: 1 };

/** Moves the step at `index` by `gesture`, or by a screen reader's actions. */
export function StepDragHandle({ label, gesture, index, stepCount, onMove }) {
  const { t } = useTranslation("tasks");
  const actions = compact([
    index > 0 && { name: "moveUp", label: t("editor.moveUp") },
    index < stepCount - 1 && { name: "moveDown", label: t("editor.moveDown") },
  ]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onMove(index, index + INDEX_CHANGES[actionName])
        }
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="inputBorder" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: "center",
    height: CONTROL_HEIGHT,
    justifyContent: "center",
    marginLeft: -spacing.md,
    width: MIN_TOUCH_TARGET,
  },
});
