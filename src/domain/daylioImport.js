import { compact } from "es-toolkit";

import { convertNoteToText } from "#domain/daylio/convertNoteToText";
import {
  detectFieldOrder,
  listPossibleDates,
  parseTime,
} from "#domain/daylio/dateTime";
import { readTable } from "#domain/daylio/readTable";

function parseRow({ rowNumber, cells, syntaxError }, fieldOrder) {
  const rejectRow = (reason, value = "") => ({
    rowError: { rowNumber, reason, value },
  });
  const dates = listPossibleDates(cells.full_date, fieldOrder);
  const time = parseTime(cells.time);

  if (syntaxError) {
    return rejectRow(syntaxError);
  }
  if (dates.length === 0) {
    return rejectRow("date", cells.full_date);
  }
  if (dates.length > 1) {
    return rejectRow("ambiguous-date", cells.full_date);
  }
  if (!time) {
    return rejectRow("time", cells.time);
  }
  if (!cells.mood) {
    return rejectRow("mood");
  }
  const activities = cells.activities.split("|").map((name) => name.trim());
  const paragraphs = [cells.note_title, convertNoteToText(cells.note)];
  return {
    entry: {
      date: dates[0],
      time,
      moodLabel: cells.mood,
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
  const fieldOrder = detectFieldOrder(rows.map(({ cells }) => cells.full_date));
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
