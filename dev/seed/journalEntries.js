// Model-written sample entries, by mood band.
import { readFileSync } from "node:fs";

import Papa from "papaparse";

const { data: rows } = Papa.parse(
  readFileSync("dev/seed/journalEntries.csv", "utf8"),
  { header: true, skipEmptyLines: true },
);

function parseEntry(row) {
  const { type, text, evidenceFor, evidenceAgainst, balancedThought } = row;
  return {
    type,
    text,
    feelings: row.feelings.split(" "),
    situation: row.situation || null,
    answers: balancedThought
      ? { evidenceFor, evidenceAgainst, balancedThought }
      : null,
  };
}

function selectEntries(band) {
  return rows.filter((row) => row.band === band).map(parseEntry);
}

export const LOW_MOOD_ENTRIES = selectEntries("low");
export const MIDDLE_MOOD_ENTRIES = selectEntries("middle");
export const HIGH_MOOD_ENTRIES = selectEntries("high");
