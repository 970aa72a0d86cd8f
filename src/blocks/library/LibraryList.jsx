import { FlatList, StyleSheet } from "react-native";

import { spacing } from "#styles/tokens";

/** The Library's padded FlatList. It keeps few rows mounted: each has an SVG. */
export function LibraryList(listProps) {
  return (
    <FlatList
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
