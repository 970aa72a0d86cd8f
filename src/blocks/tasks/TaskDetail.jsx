import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";

/** One line of a task's metadata. */
export function TaskDetail({ icon, text, color = "secondaryText" }) {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Icon icon={icon} color={color} size={14} />
      <AppText variant="bodySmall" color={color} style={styles.shrinking}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
