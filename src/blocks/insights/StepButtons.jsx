import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { IconButton } from "#components/buttons/IconButton";
import { spacing } from "#styles/tokens";

/** Previous and next buttons, which call `onStep` with -1 and 1. */
export function StepButtons({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
}) {
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", marginRight: -spacing.sm },
});
