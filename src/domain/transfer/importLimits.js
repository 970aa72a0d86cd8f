// The limits on an imported file. See docs/import-and-csv.md.
import { ImportFileError } from "#domain/transfer/importErrors";

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_UNZIPPED_BYTES = 30 * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;
/** Cells, lines and JSON values, counted by their punctuation before parsing. */
export const MAX_VALUE_COUNT = 2_000_000;
export const MAX_JSON_DEPTH = 100;
export const MAX_CELL_LENGTH = 100_000;
/** For the feelings or the activities of one row. */
export const MAX_LIST_LENGTH = 500;
export const MAX_LIST_ITEM_LENGTH = 200;
/** For the different activities or moods of one file. */
export const MAX_NAME_COUNT = 2000;

// HTML parsing is quadratic in the number of open tags, and Unicode
// normalisation in the length of a run of combining marks.
const MAX_TAG_COUNT = 5000;
const OVER_100_COMBINING_MARKS = /(?:^|\P{M})\p{M}{101}/u;

/** Returns whether `text` has over `maxCount` of `characters`, and stops there. */
function exceedsCount(text, characters, maxCount) {
  let count = 0;
  for (const character of text.length > maxCount ? characters : "") {
    let index = text.indexOf(character);
    while (index >= 0 && count <= maxCount) {
      count += 1;
      index = text.indexOf(character, index + 1);
    }
  }
  return count > maxCount;
}

/** Call it before parsing `text`: a parser allocates for each `punctuation` mark. */
export function assertValueCount(text, punctuation) {
  if (exceedsCount(text, punctuation, MAX_VALUE_COUNT)) {
    throw new ImportFileError("too-many-values", { limit: MAX_VALUE_COUNT });
  }
}

export function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportFileError("too-many-rows", { limit: MAX_ROW_COUNT });
  }
}

export function assertNameCount(nameCount) {
  if (nameCount > MAX_NAME_COUNT) {
    throw new ImportFileError("too-many-names", { limit: MAX_NAME_COUNT });
  }
}

const isTooComplex = (cell) =>
  exceedsCount(cell, "<", MAX_TAG_COUNT) || OVER_100_COMBINING_MARKS.test(cell);

/** Returns the reason of the row error for `cells`, or null if they are within limits. */
export function findCellError(cells) {
  if (cells.some(({ length }) => length > MAX_CELL_LENGTH)) {
    return "long-cell";
  }
  return cells.some(isTooComplex) ? "complex-cell" : null;
}

export function isOversizedList(value) {
  return (
    Array.isArray(value) &&
    (value.length > MAX_LIST_LENGTH ||
      value.some(
        (item) =>
          typeof item === "string" && item.length > MAX_LIST_ITEM_LENGTH,
      ))
  );
}
