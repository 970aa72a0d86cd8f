import { ScrollView, StyleSheet } from "react-native";

import { LoadState } from "#components/states/LoadState";
import { spacing } from "#styles/tokens";

/** A scrolling LoadState, which replaces a list that has no rows. */
export function ChatLoadState(props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <LoadState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
});
