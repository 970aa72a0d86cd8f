import { StyleSheet, View } from "react-native";

import { Card } from "#components/containers/Card";
import { Avatar } from "#components/labels/Avatar";
import { spacing } from "#styles/tokens";

/** A row of a therapist's list: the client's initials, then `children`. */
export function ClientCard({ clientName, children, ...cardProps }) {
  return (
    <Card style={styles.card} {...cardProps}>
      <Avatar name={clientName} size={44} />
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
});
