import { difference, zip } from "es-toolkit";

import {
  MAX_ACTIVITY_COUNT,
  MAX_ACTIVITY_NAME_LENGTH,
} from "#domain/activities/activities";
import { MS_PER_MINUTE } from "#domain/common/calendar";
import { MAX_FEELING_LENGTH, normalizeFeeling } from "#domain/journal/feelings";
import {
  getDeviceUtcOffset,
  MAX_SITUATION_LENGTH,
  MAX_TEXT_LENGTH,
} from "#domain/journal/registration";
import { DEFAULT_MOODS } from "#domain/transfer/daylio/defaultMoods";
import { createPartId } from "#domain/transfer/daylio/importedRegistrations";

export const ACTIVITY_SEPARATOR = ", ";

/** Returns an index after whitespace, or else between two code points. */
function findSplitIndex(text, maxLength) {
  const head = text.slice(0, maxLength);
  const spaceIndex = Math.max(head.lastIndexOf(" "), head.lastIndexOf("\n"));
  if (spaceIndex > maxLength / 2) {
    return spaceIndex + 1;
  }
  return text.codePointAt(maxLength - 1) > 0xffff ? maxLength - 1 : maxLength;
}

/** Returns parts of at most `maxLength` that concatenate to `text`. */
function splitText(text, maxLength) {
  const parts = [];
  let startIndex = 0;
  while (text.length - startIndex > maxLength) {
    const excerpt = text.slice(startIndex, startIndex + maxLength + 1);
    parts.push(excerpt.slice(0, findSplitIndex(excerpt, maxLength)));
    startIndex += parts.at(-1).length;
  }
  return [...parts, text.slice(startIndex)];
}

/** Keeps `date` and `time` as written, even in an hour that the clock skipped. */
function resolveTimestamp({
  date,
  time,
  // Historical offsets can have seconds.
  utcOffsetMinutes = Math.round(getDeviceUtcOffset(`${date}T${time}`)),
}) {
  const instantMs =
    Date.parse(`${date}T${time}Z`) - utcOffsetMinutes * MS_PER_MINUTE;
  return { occurredAt: new Date(instantMs).toISOString(), utcOffsetMinutes };
}

/**
 * Returns what identifies a Daylio entry in any export, in any time zone. Ids
 * derive from it: a change would import every earlier file again.
 */
export function getEntryKey({ date, time, moodLabel, activities, note }) {
  const normalizeText = (text) =>
    text.normalize("NFC").replace(/\s+/g, " ").toLowerCase();
  return JSON.stringify([
    date,
    time,
    normalizeText(moodLabel),
    activities.map(normalizeText).sort(),
    normalizeText(note),
  ]);
}

/**
 * Returns the import candidates of a Daylio entry: one, or more if its note or
 * its activities exceed a registration's limits. An activity that is too long, or
 * one too many, is kept in the situation.
 */
export function createCandidates(entry, { entryId, format1EntryId }) {
  const moodLabel = normalizeFeeling(entry.moodLabel);
  const isFeeling = moodLabel.length <= MAX_FEELING_LENGTH;
  const fullText = isFeeling
    ? entry.note
    : `${entry.moodLabel}\n\n${entry.note}`.trim();
  const activityNames = entry.activities
    .filter(({ length }) => length <= MAX_ACTIVITY_NAME_LENGTH)
    .slice(0, MAX_ACTIVITY_COUNT);
  const otherNames = difference(entry.activities, activityNames);
  const defaultMood = DEFAULT_MOODS.find(({ label }) => label === moodLabel);
  const timestamp = resolveTimestamp(entry);
  const parts = zip(
    splitText(fullText, MAX_TEXT_LENGTH),
    splitText(otherNames.join(ACTIVITY_SEPARATOR), MAX_SITUATION_LENGTH),
  );

  return parts.map(([text, situation], partIndex) => ({
    // The Journal orders registrations of one instant by id.
    id: createPartId(entryId, partIndex),
    format1Id: createPartId(format1EntryId, partIndex),
    type: "feeling",
    mood: entry.mood ?? defaultMood?.mood ?? null,
    moodLabel,
    feelings: [splitText(moodLabel, MAX_FEELING_LENGTH)[0].trim()],
    activities: [],
    activityNames: partIndex === 0 ? activityNames : [],
    text: text ?? "",
    situation: situation || null,
    ...timestamp,
    updatedAt: timestamp.occurredAt,
    isPrivate: false,
    conflictOfId: null,
    thoughtRecord: null,
  }));
}
