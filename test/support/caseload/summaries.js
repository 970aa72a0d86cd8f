import { toMerged } from "es-toolkit";

/** Returns a connection's summary, by default that of a client who shared nothing. */
export function buildSummary(overrides = {}) {
  const buildPart = (figures) => ({
    version: { count: 0, revision: 0 },
    reviewedRevision: 0,
    newCount: 0,
    ...figures,
  });
  const summary = {
    registrations: buildPart({ lastDate: null, moodSums: [], moodCounts: [] }),
    questionnaireResponses: buildPart({ scores: [], markedAnswer: null }),
    tasks: buildPart(),
    taskOccurrences: buildPart(),
    sessionTimes: [],
  };
  return toMerged(summary, overrides);
}
