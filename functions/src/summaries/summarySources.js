import { isEqual } from "es-toolkit/predicate";

import { DAY_MS } from "../config/durations.js";
import { summarizeRegistrations } from "./summarizeRegistrations.js";
import { summarizeResponses } from "./summarizeResponses.js";

const MAX_HOMEWORK_COUNT = 20;
// Two of the longest series: a session that is never started updates nothing.
const MAX_SESSION_COUNT = 40;

const selectNonPrivate = (records) => records.where("isPrivate", "==", false);
const selectAssigned = (records, therapistId) =>
  records.where("assignedBy", "==", therapistId);

// A write of a shared record raises the highest `revision`, and an unshare or a
// deletion alone lowers `count`. A write of a private record changes neither.
async function readVersion(query) {
  const [aggregate, newest] = await Promise.all([
    query.count().get(),
    query.orderBy("revision", "desc").limit(1).select("revision").get(),
  ]);
  return {
    count: aggregate.data().count,
    revision: newest.docs[0]?.get("revision") ?? 0,
  };
}

/**
 * Returns the source for a synced collection. It calls `summarize`, which can
 * depend on the clock, only if the version of the shared records has changed.
 */
function createSyncedSource(collectionName, selectShared, summarize) {
  return async (connection, storedPart) => {
    const { clientId, therapistId } = connection.data();
    const path = `users/${clientId}/${collectionName}`;
    const records = connection.ref.firestore.collection(path);
    const query = selectShared(records, therapistId);
    const version = await readVersion(query);
    if (isEqual(version, storedPart?.version)) {
      return storedPart;
    }

    // A record above `version` can be unshared again without changing it.
    async function readRecords(recordsQuery, fieldNames) {
      const projection = recordsQuery.select("revision", ...fieldNames);
      return (await projection.get()).docs
        .map((document) => document.data())
        .filter(({ revision }) => revision <= version.revision);
    }

    const reviewedRevision = storedPart?.reviewedRevision ?? 0;
    const isNew = ({ revision }) => revision > reviewedRevision;
    const aggregates = await summarize({ query, readRecords, isNew });
    return { ...aggregates, version, reviewedRevision };
  };
}

function createHomeworkSource(collectionName, hasResult) {
  async function summarizeHomework({ query, readRecords, isNew }) {
    const records = await readRecords(
      query.orderBy("revision", "desc").limit(MAX_HOMEWORK_COUNT),
      ["status"],
    );
    return { newCount: records.filter(isNew).filter(hasResult).length };
  }
  return createSyncedSource(collectionName, selectAssigned, summarizeHomework);
}

async function readSessionTimes(connection) {
  const { docs } = await connection.ref.firestore
    .collection("sessions")
    .where("activeTherapistId", "==", connection.get("therapistId"))
    .where("connectionId", "==", connection.id)
    .where("status", "in", ["scheduled", "live"])
    .where("scheduledAt", ">=", new Date(Date.now() - DAY_MS))
    .orderBy("scheduledAt")
    .limit(MAX_SESSION_COUNT)
    .select("scheduledAt")
    .get();
  return docs.map((session) =>
    session.get("scheduledAt").toDate().toISOString(),
  );
}

/**
 * By field of a summary, the function `(connection, storedPart)` that resolves
 * with its current value. None reads a text.
 */
export const SUMMARY_SOURCES = {
  registrations: createSyncedSource(
    "registrations",
    selectNonPrivate,
    summarizeRegistrations,
  ),
  questionnaireResponses: createSyncedSource(
    "questionnaireResponses",
    selectNonPrivate,
    summarizeResponses,
  ),
  tasks: createHomeworkSource("tasks", ({ status }) => status === "done"),
  taskOccurrences: createHomeworkSource("taskOccurrences", () => true),
  sessionTimes: readSessionTimes,
};
