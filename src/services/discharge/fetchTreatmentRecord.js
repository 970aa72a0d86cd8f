import { chunk, sortBy } from "es-toolkit";
import { collection, limit, query, where } from "firebase/firestore";

import { assertOnline } from "#services/app/connectivity";
import { fetchSharedRecords } from "#services/clientDetail/fetchSharedRecords";
import { fetchQueryFromServer } from "#services/firebase/snapshots";
import { createNotesQuery } from "#services/sessions/sessionQueries";

const MAX_DOCUMENT_COUNT = 10_000;
const CONCURRENT_REQUEST_COUNT = 20;
const SHARED_COLLECTION_NAMES = [
  "goals",
  "questionnaireResponses",
  "tasks",
  "taskOccurrences",
];

async function fetchByFields(services, path, fieldValues) {
  const records = await fetchQueryFromServer(
    services,
    query(
      collection(services.firestore, path),
      ...Object.entries(fieldValues).map(([name, value]) =>
        where(name, "==", value),
      ),
      limit(MAX_DOCUMENT_COUNT),
    ),
  );
  return { records, hasMore: records.length === MAX_DOCUMENT_COUNT };
}

async function addNotes(services, sessions) {
  const fetchSession = async (session) => ({
    ...session,
    notes: session.startedAt
      ? await createNotesQuery(services, session.id).fetchValue()
      : [],
  });
  const sessionsWithNotes = [];
  for (const batch of chunk(sessions, CONCURRENT_REQUEST_COUNT)) {
    sessionsWithNotes.push(...(await Promise.all(batch.map(fetchSession))));
  }
  return sessionsWithNotes;
}

/**
 * Reads, as the therapist of an active `connection`, what its treatment record
 * holds. It reads no registration. `isComplete` is false if a query reached its
 * limit, or a record was malformed.
 */
export async function fetchTreatmentRecord(
  services,
  { id: connectionId, clientId, therapistId },
  { includesPrivateNotes },
) {
  assertOnline(services.connectivity);
  const criteria = { clientId, therapistId, maxCount: MAX_DOCUMENT_COUNT };
  const notesPath = `users/${therapistId}/privateNotes`;
  const results = await Promise.all([
    fetchByFields(services, "sessions", {
      activeTherapistId: therapistId,
      connectionId,
    }),
    includesPrivateNotes
      ? fetchByFields(services, notesPath, { connectionId })
      : { records: [] },
    ...SHARED_COLLECTION_NAMES.map((name) =>
      fetchSharedRecords(services, name, criteria),
    ),
  ]);
  const [sessions, privateNotes, goals, responses, tasks, occurrences] =
    results.map(({ records }) => records);

  return {
    sessions: await addNotes(services, sortBy(sessions, ["scheduledAt"])),
    privateNotes: sortBy(privateNotes, ["createdAt"]),
    goals,
    responses,
    tasks,
    occurrences,
    isComplete: !results.some(
      ({ hasMore, malformedCount }) => hasMore || malformedCount > 0,
    ),
  };
}
