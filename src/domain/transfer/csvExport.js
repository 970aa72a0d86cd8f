import { chunk } from "es-toolkit";
import Papa from "papaparse";

import {
  getRegistrationDate,
  getRegistrationTime,
} from "#domain/journal/registration";
import { groupRegistrationsByDay } from "#domain/journal/registrationDays";

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";
// Papa Parse's default pattern misses a cell with a line break.
const FORMULA_PATTERN = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;
const ROWS_PER_PART = 500;

const CELL_GETTERS = {
  date: getRegistrationDate,
  time: getRegistrationTime,
  type: ({ type }, labels) => labels.getTypeLabel(type),
  mood: ({ mood }) => mood,
  feelings: ({ feelings }, labels) =>
    feelings.map(labels.getFeelingLabel).join(" | "),
  text: ({ text }) => text,
  situation: ({ situation }) => situation,
  evidenceFor: ({ thoughtRecord }) => thoughtRecord?.evidenceFor,
  evidenceAgainst: ({ thoughtRecord }) => thoughtRecord?.evidenceAgainst,
  balancedThought: ({ thoughtRecord }) => thoughtRecord?.balancedThought,
  moodAfter: ({ thoughtRecord }) => thoughtRecord?.moodAfter,
  isPrivate: ({ isPrivate }, labels) => labels.getBooleanLabel(isPrivate),
  activities: ({ activities }, labels) =>
    activities.map(labels.getActivityLabel).join(" | "),
};

/** Returns the delimiter that a spreadsheet with `decimalSeparator` splits on. */
export function getCsvDelimiter(decimalSeparator) {
  return decimalSeparator === "," ? ";" : ",";
}

/** Yields the CSV of `registrations` in parts, newest first. */
export function* serializeRegistrations(registrations, { labels, delimiter }) {
  const options = { delimiter, quotes: true, escapeFormulae: FORMULA_PATTERN };
  const serializeRows = (rows) => `${Papa.unparse(rows, options)}\r\n`;
  const createRow = (registration) =>
    Object.values(CELL_GETTERS).map((getCell) => getCell(registration, labels));
  const header = Object.keys(CELL_GETTERS).map(labels.getColumnLabel);
  const sortedRegistrations = groupRegistrationsByDay(registrations).flatMap(
    (day) => day.registrations,
  );

  yield BYTE_ORDER_MARK + serializeRows([header]);
  for (const batch of chunk(sortedRegistrations, ROWS_PER_PART)) {
    yield serializeRows(batch.map(createRow));
  }
}
