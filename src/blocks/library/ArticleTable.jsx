import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { spacing } from "#styles/tokens";

// In points at a font scale of 1. Above the mean of the table's semibold text.
const CHARACTER_WIDTH = 9;
// A cell with more characters wraps between its words.
const MAX_LINE_LENGTH = 14;

function getNodeText({ content, children }) {
  return children.length > 0 ? children.map(getNodeText).join("") : content;
}

function getLineLength(text) {
  const wordLengths = text.split(" ").map((word) => word.length);
  return Math.max(Math.min(text.length, MAX_LINE_LENGTH), ...wordLengths);
}

function getColumnLength(tableNode, columnIndex) {
  const rows = tableNode.children.flatMap((section) => section.children);
  return Math.max(
    ...rows.map((row) => getLineLength(getNodeText(row.children[columnIndex]))),
  );
}

/** A cell of the markdown `tableNode`, wide enough for its column's longest word. */
export function ArticleTableCell({ tableNode, columnIndex, children }) {
  const { fontScale } = useWindowDimensions();
  // The extra character covers a short word of wide letters.
  const characterCount = getColumnLength(tableNode, columnIndex) + 1;
  const width = characterCount * CHARACTER_WIDTH * fontScale + spacing.md;

  return <View style={[styles.cell, { width }]}>{children}</View>;
}

/** Fills the page's width, and scrolls horizontally if its cells need more. */
export function ArticleTable({ children }) {
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      contentContainerStyle={styles.table}
    >
      <View style={styles.table}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  cell: { flexGrow: 1, paddingRight: spacing.md, paddingVertical: spacing.sm },
});
