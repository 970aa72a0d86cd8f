import { difference, minBy, snakeCase } from "es-toolkit";
import Papa from "papaparse";

import { ImportFileError } from "#domain/transfer/importErrors";
import {
  assertRowCount,
  assertValueCount,
  MAX_ROW_COUNT,
} from "#domain/transfer/importLimits";

const REQUIRED_COLUMNS = ["full_date", "time", "mood", "activities", "note"];
// Line endings, the quote, and every delimiter that Papa Parse detects.
const CSV_PUNCTUATION = `\n\r",;\t|${Papa.RECORD_SEP}${Papa.UNIT_SEP}`;
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_HEADER_LENGTH = 1000;

// A title row misleads delimiter detection, so each line is parsed on its own.
function parseHeaderCandidate(line, lineIndex) {
  const { data, meta } = Papa.parse(line.slice(0, MAX_HEADER_LENGTH));
  const columnNames = (data[0] ?? []).map((name) => snakeCase(name));
  return {
    lineIndex,
    columnNames,
    delimiter: meta.delimiter,
    missingColumns: difference(REQUIRED_COLUMNS, columnNames),
  };
}

function findHeader(lines) {
  const header = minBy(
    lines.slice(0, MAX_HEADER_LINE_NUMBER).map(parseHeaderCandidate),
    ({ missingColumns }) => missingColumns.length,
  );
  if (header.missingColumns.length > 0) {
    const [column] = header.missingColumns;
    throw new ImportFileError("missing-column", { column });
  }
  return header;
}

const hasText = (cell) => cell.trim() !== "";

/**
 * Returns each non-empty row below the header as `{ rowNumber, cells, getCell,
 * syntaxError }`. `rowNumber` counts as a spreadsheet does, `getCell` takes a
 * column name, and `syntaxError` is "quotes", "columns" or null.
 */
export function readTable(csvText) {
  assertValueCount(csvText, CSV_PUNCTUATION);
  const lines = csvText.split(/\r\n?|\n/);
  const { lineIndex, columnNames, delimiter } = findHeader(lines);
  const body = lines.slice(lineIndex + 1).join("\n");
  const { data, errors } = Papa.parse(body, {
    delimiter,
    newline: "\n",
    preview: MAX_ROW_COUNT + 1,
  });
  assertRowCount(data.length);
  const misquotedIndexes = new Set(errors.map((error) => error.row));

  function getSyntaxError(values, index) {
    if (misquotedIndexes.has(index)) {
      return "quotes";
    }
    return values.slice(columnNames.length).some(hasText) ? "columns" : null;
  }

  function createRow(values, index) {
    return {
      rowNumber: lineIndex + index + 2,
      cells: values,
      getCell: (name) => (values[columnNames.indexOf(name)] ?? "").trim(),
      syntaxError: getSyntaxError(values, index),
    };
  }

  return data.flatMap((values, index) =>
    values.some(hasText) ? createRow(values, index) : [],
  );
}
