import { createHash } from "node:crypto";

import dayjs from "dayjs";
import { clamp, range, sumBy } from "es-toolkit";

import {
  getDeviceUtcOffset,
  MAX_MOOD,
  MIN_MOOD,
  registrationSchema,
} from "../../src/domain/journal/registration.js";
import { ACTIVITY_PROFILES, OWN_ACTIVITIES } from "./activities.js";
import { CASELOAD_CLIENTS } from "./caseloadClients.js";
import {
  HIGH_MOOD_ENTRIES,
  LOW_MOOD_ENTRIES,
  MIDDLE_MOOD_ENTRIES,
} from "./journalEntries.js";
import { CONNECTED_CLIENTS, LOGINS } from "./logins.js";
import { seedSyncedRecords } from "./syncedRecords.js";

const DEFAULT_DAY_COUNT = 90;
const GAP_INTERVAL_DAYS = 9;
const SECOND_ENTRY_PROBABILITY = 0.3;
const PRIVATE_PROBABILITY = 0.3;
const ENTRY_OFFSET_PER_CLIENT = 8;
const WEEKDAY_MOOD_OFFSETS = [0.5, -0.9, -0.4, 0, 0, 0.3, 0.9];

// `moods` are evenly spaced means from the first day to today.
const MOOD_TRENDS_BY_CLIENT_ID = {
  client: {
    moods: [6.5, 7, 6, 7, 7.5, 6, 6.5, 5, 4.5, 5, 3, 3.5, 5, 4.5, 6.5],
    dayCount: 420,
    inactiveDayCount: 0,
  },
  solo: { moods: [6.5, 7, 5, 6, 7.5, 6.5], inactiveDayCount: 0 },
  amira: { moods: [7, 6.5, 6, 5.5, 4.5, 3], inactiveDayCount: 1 },
  jonas: { moods: [3, 3.5, 5, 6, 7, 8], inactiveDayCount: 3 },
  mei: { moods: [4, 8, 3, 7.5, 3.5, 7, 4], inactiveDayCount: 0 },
  max: { moods: [5, 4.5, 5, 4, 4.5, 4], inactiveDayCount: 19 },
  ...Object.fromEntries(
    CASELOAD_CLIENTS.map(({ id, moodTrend }) => [id, moodTrend]),
  ),
};

/** Returns a number in [0, 1) that depends only on `key`. */
function hashToFraction(key) {
  return createHash("sha256").update(key).digest().readUInt32BE() / 2 ** 32;
}

function getMeanMood({ moods, dayCount = DEFAULT_DAY_COUNT }, daysAgo) {
  const position = (1 - daysAgo / dayCount) * (moods.length - 1);
  const previousMood = moods[Math.floor(position)];
  const nextMood = moods[Math.ceil(position)];
  return previousMood + (nextMood - previousMood) * (position % 1);
}

function getEntriesForMood(mood) {
  if (mood <= 4) {
    return LOW_MOOD_ENTRIES;
  }
  return mood <= 6 ? MIDDLE_MOOD_ENTRIES : HIGH_MOOD_ENTRIES;
}

/**
 * Returns a function that picks each entry of a mood band before it repeats
 * one.
 */
function createEntryPicker(startIndex) {
  const nextIndexes = new Map();
  return (mood) => {
    const entries = getEntriesForMood(mood);
    const index = nextIndexes.get(entries) ?? startIndex;
    nextIndexes.set(entries, index + 1);
    return entries[index % entries.length];
  };
}

/** Returns a time from 07:00 to 23:00, or, today, from the past hours. */
function getOccurrenceTime(daysAgo, fraction) {
  const now = dayjs();
  const midnight = now.subtract(daysAgo, "day").startOf("day");
  const minuteCount =
    daysAgo === 0
      ? now.diff(midnight, "minute") * (0.5 + fraction / 2)
      : (7 + 16 * fraction) * 60;
  return midnight.add(Math.floor(minuteCount), "minute");
}

function buildRegistration({ clientId, daysAgo, entryIndex, pickEntry }) {
  const id = `${clientId}-${daysAgo}-${entryIndex}`;
  const time = getOccurrenceTime(daysAgo, hashToFraction(`${id}/time`));
  const activities = ACTIVITY_PROFILES.filter(
    ({ key, probability }) =>
      hashToFraction(`${clientId}-${daysAgo}/${key}`) < probability,
  );
  const exactMood =
    sumBy(activities, ({ moodOffset }) => moodOffset) +
    getMeanMood(MOOD_TRENDS_BY_CLIENT_ID[clientId], daysAgo) +
    WEEKDAY_MOOD_OFFSETS[time.day()] +
    (hashToFraction(`${id}/mood`) - 0.5) * 3.5;
  const mood = clamp(Math.round(exactMood), MIN_MOOD, MAX_MOOD);
  const { answers, ...entry } = pickEntry(mood);

  return registrationSchema.parse({
    ...entry,
    id,
    clientId,
    mood,
    activities: activities.map(({ key }) => key),
    occurredAt: time.toISOString(),
    utcOffsetMinutes: getDeviceUtcOffset(time.toISOString()),
    updatedAt: time.toISOString(),
    isPrivate:
      entryIndex > 0 && hashToFraction(`${id}/private`) < PRIVATE_PROBABILITY,
    conflictOfId: null,
    thoughtRecord: answers && { ...answers, moodAfter: mood + 2 },
  });
}

function getEntryCount(clientId, daysAgo) {
  const dayIndex =
    daysAgo - MOOD_TRENDS_BY_CLIENT_ID[clientId].inactiveDayCount;
  if (dayIndex === 0) {
    return 2;
  }
  if (dayIndex % GAP_INTERVAL_DAYS === 0) {
    return 0;
  }
  const fraction = hashToFraction(`${clientId}-${daysAgo}`);
  return fraction > 1 - SECOND_ENTRY_PROBABILITY ? 2 : 1;
}

function buildConflictCopy(original) {
  return {
    ...original,
    id: `${original.id}-copy`,
    text: "Wrote this on the tablet that evening. Looking back, it went better than it felt.",
    isPrivate: true,
    conflictOfId: original.id,
  };
}

function buildJournal(clientId, pickEntry) {
  const { inactiveDayCount, dayCount = DEFAULT_DAY_COUNT } =
    MOOD_TRENDS_BY_CLIENT_ID[clientId];
  const registrations = range(inactiveDayCount, dayCount).flatMap((daysAgo) =>
    range(getEntryCount(clientId, daysAgo)).map((entryIndex) =>
      buildRegistration({ clientId, daysAgo, entryIndex, pickEntry }),
    ),
  );
  return clientId === LOGINS.soloClient.id
    ? [...registrations, buildConflictCopy(registrations.at(-1))]
    : registrations;
}

export async function seedJournals({ firestore }) {
  const clients = [
    ...CONNECTED_CLIENTS,
    LOGINS.soloClient,
    ...CASELOAD_CLIENTS,
  ];
  for (const [index, { id }] of clients.entries()) {
    await seedSyncedRecords(firestore, {
      userId: id,
      name: "activities",
      records: OWN_ACTIVITIES,
    });
    await seedSyncedRecords(firestore, {
      userId: id,
      name: "registrations",
      // Oldest first, so that the newest entries have the highest revisions.
      records: buildJournal(
        id,
        createEntryPicker(index * ENTRY_OFFSET_PER_CLIENT),
      ).reverse(),
    });
  }
}
