import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "#styles/tokens";

/**
 * Lays out Chip children. They wrap, or with `isScrollable` form one row that
 * scrolls across the parent's 16 pt side padding.
 */
export function ChipGroup({
  label,
  isScrollable = false,
  scrollRef,
  style,
  children,
}) {
  if (!isScrollable) {
    return (
      <View role="group" aria-label={label} style={[styles.wrapping, style]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      role="group"
      aria-label={label}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { columnGap: spacing.sm, flexDirection: "row", flexWrap: "wrap" },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
