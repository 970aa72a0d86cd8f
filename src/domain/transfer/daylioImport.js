import { compact } from "es-toolkit";

import { joinNote } from "#domain/transfer/daylio/convertNoteToText";
import {
  detectFieldOrder,
  listPossibleDates,
  parseTime,
} from "#domain/transfer/daylio/dateTime";
import { readTable } from "#domain/transfer/daylio/readTable";
import { findCellError, MAX_LIST_LENGTH } from "#domain/transfer/importLimits";

function parseRow({ rowNumber, cells, getCell, syntaxError }, fieldOrder) {
  const rejectRow = (reason, value = "") => ({
    rowError: { rowNumber, reason, value },
  });
  const formatError = syntaxError ?? findCellError(cells);
  if (formatError) {
    return rejectRow(formatError);
  }
  const dates = listPossibleDates(getCell("full_date"), fieldOrder);
  const time = parseTime(getCell("time"));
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
  if (activities.length > MAX_LIST_LENGTH) {
    return rejectRow("long-list");
  }
  return {
    entry: {
      date: dates[0],
      time,
      moodLabel: getCell("mood"),
      activities: compact(activities),
      note: joinNote(getCell("note_title"), getCell("note")),
    },
  };
}

/**
 * Returns `{ rows, parseRow }`, for a caller that parses in batches. `parseRow`
 * gives `{ entry: { date, time, moodLabel, activities, note } }` or
 * `{ rowError: { rowNumber, reason, value } }`. Throws an ImportFileError if a
 * column is missing.
 */
export function openDaylioCsv(csvText) {
  const rows = readTable(csvText);
  const fieldOrder = detectFieldOrder(
    rows.map((row) => row.getCell("full_date")),
  );
  return { rows, parseRow: (row) => parseRow(row, fieldOrder) };
}
