import { zip } from "es-toolkit";

import { MAX_FEELING_LENGTH, normalizeFeeling } from "#domain/feelings";
import {
  getDeviceUtcOffset,
  MAX_SITUATION_LENGTH,
  MAX_TEXT_LENGTH,
} from "#domain/registration";

const MS_PER_MINUTE = 60_000;
const MOODS_BY_DEFAULT_LABEL = new Map([
  ["awful", 2],
  ["bad", 4],
  ["meh", 6],
  ["good", 8],
  ["rad", 10],
]);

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
function resolveTimestamp({ date, time }) {
  // Historical offsets can have seconds.
  const utcOffsetMinutes = Math.round(getDeviceUtcOffset(`${date}T${time}`));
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
 * its activities exceed a registration's limits.
 */
export function createCandidates(entry, entryId) {
  const moodLabel = normalizeFeeling(entry.moodLabel);
  const isFeeling = moodLabel.length <= MAX_FEELING_LENGTH;
  const fullText = isFeeling
    ? entry.note
    : `${entry.moodLabel}\n\n${entry.note}`.trim();
  const parts = zip(
    splitText(fullText, MAX_TEXT_LENGTH),
    splitText(entry.activities.join(", "), MAX_SITUATION_LENGTH),
  );

  return parts.map(([text, situation], partIndex) => ({
    // The Journal orders registrations of one instant by id.
    id: `${entryId}-${String(partIndex).padStart(4, "0")}`,
    type: "feeling",
    mood: MOODS_BY_DEFAULT_LABEL.get(moodLabel) ?? null,
    moodLabel,
    feelings: [splitText(moodLabel, MAX_FEELING_LENGTH)[0].trim()],
    text: text ?? "",
    situation: situation || null,
    ...resolveTimestamp(entry),
    isPrivate: false,
    conflictOfId: null,
    thoughtRecord: null,
  }));
}
