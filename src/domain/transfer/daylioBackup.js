import { compact, sumBy } from "es-toolkit";
import { z } from "zod";

import { MS_PER_MINUTE, padNumber } from "#domain/common/calendar";
import { MAX_UTC_OFFSET_MINUTES } from "#domain/journal/registration";
import { joinNote } from "#domain/transfer/daylio/convertNoteToText";
import { DEFAULT_MOODS } from "#domain/transfer/daylio/defaultMoods";
import { createDate } from "#domain/transfer/daylio/dateTime";
import { ImportFileError } from "#domain/transfer/importErrors";
import {
  assertNameCount,
  assertRowCount,
  findCellError,
  isOversizedList,
  MAX_LIST_ITEM_LENGTH,
  MAX_UNZIPPED_BYTES,
} from "#domain/transfer/importLimits";
import { parseJson } from "#domain/transfer/parseJson";

const listSchema = z.custom(Array.isArray);
const nameSchema = z.string().max(MAX_LIST_ITEM_LENGTH).trim();
const backupSchema = z.object({
  dayEntries: listSchema,
  customMoods: listSchema,
  tags: listSchema,
});
const moodsSchema = z.array(
  z.object({
    id: z.number(),
    mood_group_id: z.int().min(1).max(DEFAULT_MOODS.length),
    custom_name: nameSchema.nullish(),
  }),
);
const tagsSchema = z.array(z.object({ id: z.number(), name: nameSchema }));
const entrySchema = z.object({
  year: z.int(),
  month: z.int(),
  day: z.int(),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
  timeZoneOffset: z.number().optional().catch(undefined),
  mood: z.number(),
  tags: z.array(z.number()).nullish(),
  note_title: z.string().nullish(),
  note: z.string().nullish(),
});

function parseOrReject(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) {
    throw new ImportFileError("damaged-backup");
  }
  return data;
}

/** Group 1 is the best mood. A default mood has no `custom_name`. */
function convertMood({ mood_group_id: groupId, custom_name: customName }) {
  const { label, mood } = DEFAULT_MOODS[groupId - 1];
  return { moodLabel: customName || label, mood };
}

/** Returns undefined for an unknown offset, which iOS writes as -1. */
function convertOffset(offsetMs) {
  const minutes = offsetMs / MS_PER_MINUTE;
  return Number.isInteger(minutes) &&
    Math.abs(minutes) <= MAX_UTC_OFFSET_MINUTES
    ? minutes
    : undefined;
}

function parseRow({ rowNumber, record }, { moodsById, tagNamesById }) {
  const rejectRow = (reason, value = "") => ({
    rowError: { rowNumber, reason, value },
  });
  if (isOversizedList(record?.tags)) {
    return rejectRow("long-list");
  }
  const { data, error } = entrySchema.safeParse(record);
  if (error) {
    return rejectRow("field", error.issues[0].path[0] ?? "year");
  }
  const texts = [data.note_title ?? "", data.note ?? ""];
  const cellError = findCellError(texts);
  if (cellError) {
    return rejectRow(cellError);
  }
  // January is month 0.
  const date = createDate(data.year, data.month + 1, data.day);
  if (!date) {
    return rejectRow("field", "day");
  }
  if (!moodsById.has(data.mood)) {
    return rejectRow("mood");
  }
  return {
    entry: {
      date,
      time: `${padNumber(data.hour)}:${padNumber(data.minute)}`,
      utcOffsetMinutes: convertOffset(data.timeZoneOffset),
      ...moodsById.get(data.mood),
      activities: compact((data.tags ?? []).map((id) => tagNamesById.get(id))),
      note: joinNote(...texts),
    },
  };
}

/** An entry refers to a name by id, so a small file can expand to a large journal. */
function assertExpandedSize(records, tagNamesById) {
  const getNameLength = (id) => tagNamesById.get(id)?.length ?? 0;
  const characterCount = sumBy(records, (record) =>
    Array.isArray(record?.tags) ? sumBy(record.tags, getNameLength) : 0,
  );
  if (characterCount > MAX_UNZIPPED_BYTES) {
    throw new ImportFileError("backup-too-large");
  }
}

/**
 * Returns `{ rows, parseRow }` as `openDaylioCsv` does, for the JSON in a Daylio
 * backup. An entry also has its `mood` and `utcOffsetMinutes`. The JSON can hold
 * Daylio's PIN, so nothing else of it is kept.
 */
export function openDaylioBackup(jsonText) {
  const { dayEntries, customMoods, tags } = parseOrReject(
    backupSchema,
    parseJson(jsonText, "damaged-backup"),
  );
  assertRowCount(dayEntries.length);
  assertNameCount(Math.max(customMoods.length, tags.length));
  const moodsById = new Map(
    parseOrReject(moodsSchema, customMoods).map((mood) => [
      mood.id,
      convertMood(mood),
    ]),
  );
  const tagNamesById = new Map(
    parseOrReject(tagsSchema, tags).map(({ id, name }) => [id, name]),
  );
  assertExpandedSize(dayEntries, tagNamesById);

  return {
    rows: dayEntries.map((record, index) => ({ rowNumber: index + 1, record })),
    parseRow: (row) => parseRow(row, { moodsById, tagNamesById }),
  };
}
