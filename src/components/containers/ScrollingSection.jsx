import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "#styles/tokens";

/** A padded, scrolling column for the body of a screen that does not scroll. */
export function ScrollingSection({ hasTopPadding = false, children }) {
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        hasTopPadding && styles.topPadding,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  topPadding: { paddingTop: spacing.lg },
});
