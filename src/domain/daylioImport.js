import { compact } from "es-toolkit";

import { convertNoteToText } from "#domain/daylio/convertNoteToText";
import {
  detectFieldOrder,
  listPossibleDates,
  parseTime,
} from "#domain/daylio/dateTime";
import { readTable } from "#domain/daylio/readTable";

function parseRow({ rowNumber, getCell, syntaxError }, fieldOrder) {
  const rejectRow = (reason, value = "") => ({
    rowError: { rowNumber, reason, value },
  });
  const dates = listPossibleDates(getCell("full_date"), fieldOrder);
  const time = parseTime(getCell("time"));

  if (syntaxError) {
    return rejectRow(syntaxError);
  }
  if (dates.length === 0) {
    return rejectRow("date", getCell("full_date"));
  }
  if (dates.length > 1) {
    return rejectRow("ambiguous-date", getCell("full_date"));
  }
  if (!time) {
    return rejectRow("time", getCell("time"));
  }
  if (!getCell("mood")) {
    return rejectRow("mood");
  }
  const activities = getCell("activities")
    .split("|")
    .map((name) => name.trim());
  const paragraphs = [
    getCell("note_title"),
    convertNoteToText(getCell("note")),
  ];
  return {
    entry: {
      date: dates[0],
      time,
      moodLabel: getCell("mood"),
      activities: compact(activities),
      note: compact(paragraphs).join("\n\n"),
    },
  };
}

/**
 * Returns `{ rows, parseRow }`, for a caller that parses in batches. `parseRow`
 * gives `{ entry }` or `{ rowError }`. Throws an ImportFileError if a column is
 * missing.
 */
export function openDaylioCsv(csvText) {
  const rows = readTable(csvText);
  const fieldOrder = detectFieldOrder(
    rows.map((row) => row.getCell("full_date")),
  );
  return { rows, parseRow: (row) => parseRow(row, fieldOrder) };
}

/**
 * Parses a whole Daylio export. An entry is `{ date, time, moodLabel,
 * activities, note }`, and a row error `{ rowNumber, reason, value }`.
 */
export function parseDaylioCsv(csvText) {
  const table = openDaylioCsv(csvText);
  const results = table.rows.map(table.parseRow);
  return {
    entries: compact(results.map(({ entry }) => entry)),
    rowErrors: compact(results.map(({ rowError }) => rowError)),
  };
}
