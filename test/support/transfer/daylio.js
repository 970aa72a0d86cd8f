import { Buffer } from "node:buffer";
import { createHash } from "node:crypto";

import { zipSync } from "fflate";
import Papa from "papaparse";

import { toInstant } from "#domain/common/calendar";

import { buildRegistration } from "../journal/registrations.js";

const DEFAULT_ROW = {
  full_date: "2024-05-30",
  date: "30 May",
  weekday: "Thursday",
  time: "20:05",
  mood: "good",
  activities: "",
  note_title: "",
  note: "",
};

/** Returns a Daylio export with one row for each of `rowOverrides`. */
export function buildDaylioCsv(rowOverrides, unparseOptions) {
  const rows = rowOverrides.map((row) => ({ ...DEFAULT_ROW, ...row }));
  return Papa.unparse(rows, { newline: "\n", ...unparseOptions });
}

const DEFAULT_BACKUP_ENTRY = {
  year: 2024,
  month: 4,
  day: 30,
  hour: 20,
  minute: 5,
  timeZoneOffset: 7_200_000,
  mood: 2,
  tags: [],
  note_title: "",
  note: "",
};

/** Returns the JSON of a backup. Mood 2 is "good", 6 is "Drained"; tag 0 is "friends", 1 is "choir". */
export function buildBackupJson(entryOverrides) {
  return JSON.stringify({
    version: 15,
    customMoods: [
      { id: 2, mood_group_id: 2, custom_name: "" },
      { id: 6, mood_group_id: 4, custom_name: "Drained" },
    ],
    tags: [
      { id: 0, name: "friends" },
      { id: 1, name: "choir" },
    ],
    dayEntries: entryOverrides.map((entry) => ({
      ...DEFAULT_BACKUP_ENTRY,
      ...entry,
    })),
  });
}

/** Returns a `.daylio` file. At `level` 0 its members are stored, as on iOS. */
export function zipBackup(jsonText, { level = 6, assets = {} } = {}) {
  const base64 = Buffer.from(jsonText)
    .toString("base64")
    .replace(/.{76}/g, "$&\r\n");
  return zipSync(
    { ...assets, "backup.daylio": new Uint8Array(Buffer.from(base64)) },
    { level, mtime: "2024-06-01T12:00" },
  );
}

export function buildDaylioBackup(entryOverrides, zipOptions) {
  return zipBackup(buildBackupJson(entryOverrides), zipOptions);
}

/** Returns what format 1 stored for the default row with `note` and the activity "friends". */
export function buildFormat1Import(note) {
  const { full_date: date, time, mood } = DEFAULT_ROW;
  const key = JSON.stringify([
    date,
    time,
    mood,
    ["friends"],
    note.toLowerCase(),
  ]);
  const digest = createHash("sha256").update(`0 ${key}`).digest("hex");
  return buildRegistration({
    id: `${digest.slice(0, 32)}-0000`,
    mood: 8,
    feelings: [mood],
    text: note,
    situation: "friends",
    occurredAt: toInstant(date, time),
    updatedAt: "2026-01-01T12:00:00.123Z",
    isPrivate: true,
  });
}
