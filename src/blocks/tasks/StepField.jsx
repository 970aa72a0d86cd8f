import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { FormTextField } from "#blocks/forms/FormTextField";
import { StepDragHandle } from "#blocks/tasks/StepDragHandle";
import { WrappingTextField } from "#blocks/tasks/WrappingTextField";
import { IconButton } from "#components/buttons/IconButton";
import { useRowDrag } from "#hooks/tasks/useRowDrag";
import { spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const SHIFT_DURATION_MS = 150;

/** The draggable input of the step at `index`. Other props go to the input. */
export function StepField({
  form,
  dragController,
  stepIds,
  index,
  wording,
  onMove,
  onRemove,
  ...inputProps
}) {
  const { t } = useTranslation("tasks");
  const { colors, shadows } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { gesture, offset, isDragged, isOtherRowDragged } = useRowDrag({
    controller: dragController,
    rowIds: stepIds,
    index,
    onMove,
  });
  const number = index + 1;
  const positionStyle = {
    transform: [{ translateY: offset }],
    transitionProperty: "transform",
    transitionDuration:
      isOtherRowDragged && !isMotionReduced ? SHIFT_DURATION_MS : 0,
    zIndex: isDragged ? 1 : 0,
  };

  return (
    <Animated.View
      onLayout={({ nativeEvent: { layout } }) =>
        dragController.setRowHeight(stepIds[index], layout.height)
      }
      style={[styles.row, positionStyle]}
    >
      <StepDragHandle
        label={t(`editor.${wording}.reorder`, { number })}
        gesture={gesture}
        index={index}
        stepCount={stepIds.length}
        onMove={onMove}
      />
      <FormTextField
        form={form}
        name={`steps[${index}].text`}
        Input={WrappingTextField}
        aria-label={t(`editor.${wording}.item`, { number })}
        placeholder={t(`editor.${wording}.item`, { number })}
        accessory={
          <IconButton
            icon={X}
            label={t(`editor.${wording}.remove`, { number })}
            color="secondaryText"
            onPress={onRemove}
          />
        }
        containerStyle={styles.field}
        style={
          isDragged && {
            borderColor: colors.primary,
            boxShadow: shadows.floating,
          }
        }
        {...inputProps}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingBottom: spacing.sm },
  field: { flex: 1 },
});
