import { StyleSheet } from "react-native";

import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { AppText } from "#components/texts/AppText";

/** A section's heading, with an optional action at its end. */
export function SectionHeader({
  title,
  actionLabel,
  actionAccessibilityLabel,
  onActionPress,
  style,
}) {
  return (
    <Row gap="md" style={style}>
      <AppText variant="heading" style={styles.title}>
        {title}
      </AppText>
      {actionLabel ? (
        <LinkButton
          label={actionLabel}
          accessibilityLabel={actionAccessibilityLabel}
          onPress={onActionPress}
          style={styles.action}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // The negative margin keeps headers with and without an action equally tall.
  action: { alignItems: "flex-end", marginVertical: -9, maxWidth: "50%" },
});
