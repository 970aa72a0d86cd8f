import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StepDisclosure } from "#blocks/tasks/StepDisclosure";
import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { spacing } from "#styles/tokens";

const STATE_ICONS = { done: CircleCheck, open: Circle, removed: CircleMinus };

function StepStatus({ step: { text, done, isRemoved } }) {
  const { t } = useTranslation("tasks");
  const openState = isRemoved ? "removed" : "open";
  const state = done ? "done" : openState;
  const label = t(`assigned.steps.${state}`, { text });

  return (
    <Row accessible aria-label={label} align="flex-start" style={styles.step}>
      <Icon
        icon={STATE_ICONS[state]}
        color={done ? "success" : "inputBorder"}
      />
      <AppText variant="bodySmall" style={styles.text}>
        {isRemoved ? label : text}
      </AppText>
    </Row>
  );
}

/** The read-only steps of a TaskItem, with those that the client removed. */
export function AssignedSteps({ item }) {
  return (
    <StepDisclosure
      task={item}
      renderStep={(step) => <StepStatus key={step.id} step={step} />}
    />
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.xs },
  text: { flex: 1 },
});
