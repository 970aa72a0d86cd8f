import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StepProgress } from "#blocks/tasks/StepProgress";
import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { countDoneSteps } from "#domain/tasks/task";

/** The progress of `task`, which expands to `renderStep(step)` for each step. */
export function StepDisclosure({
  task,
  isInitiallyExpanded = false,
  renderStep,
}) {
  const { t } = useTranslation("tasks");
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  if (task.steps.length === 0) {
    return null;
  }
  return (
    <View>
      <Touchable
        aria-label={t("stepsOf", { title: task.title })}
        aria-valuetext={t("stepProgress", {
          doneCount: countDoneSteps(task),
          count: task.steps.length,
        })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <StepProgress task={task}>
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="inputBorder"
            size={18}
          />
        </StepProgress>
      </Touchable>
      {isExpanded && task.steps.map(renderStep)}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: "center" },
});
