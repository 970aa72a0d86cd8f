const COLUMN_GAP = "  ";

/** Prevents terminal escape sequences and line injection in users' text. */
export function removeControlCharacters(line) {
  return line.replace(/[\p{Control}\p{Bidi_Control}]/gu, " ");
}

/** Returns a Firestore Timestamp as "YYYY-MM-DD HH:mm UTC". */
export function formatTimestamp(timestamp) {
  const instant = timestamp.toDate().toISOString();
  return `${instant.slice(0, 10)} ${instant.slice(11, 16)} UTC`;
}

/** Returns the lines of a table. `headings` and each row are string arrays. */
export function formatTable(headings, rows) {
  const widths = headings.map((heading, index) =>
    Math.max(heading.length, ...rows.map((row) => row[index].length)),
  );
  return [headings, ...rows].map((row) =>
    row
      .map((cell, index) => cell.padEnd(widths[index]))
      .join(COLUMN_GAP)
      .trimEnd(),
  );
}
