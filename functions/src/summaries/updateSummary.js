import { zipObject } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";

import { updateIfUnchanged } from "../database/updateIfUnchanged.js";
import { SUMMARY_SOURCES } from "./summarySources.js";

const ALL_SOURCE_NAMES = Object.keys(SUMMARY_SOURCES);

function markAsReviewed(part) {
  return part.version
    ? { ...part, newCount: 0, reviewedRevision: part.version.revision }
    : part;
}

/**
 * Recomputes the parts `sourceNames` of an active connection's summary, or all
 * if it has none, until the stored values match. `isReviewed` resets their
 * `newCount`. Idempotent, and independent of the order of events. The write
 * fails if the connection has changed, so it cannot follow the ending.
 */
export async function updateSummary(
  connectionRef,
  { sourceNames = ALL_SOURCE_NAMES, isReviewed = false } = {},
) {
  const connection = await connectionRef.get();
  if (connection.get("status") !== "active") {
    return;
  }
  const storedSummary = connection.get("summary");
  const names = storedSummary ? sourceNames : ALL_SOURCE_NAMES;
  const parts = await Promise.all(
    names.map((name) =>
      SUMMARY_SOURCES[name](connection, storedSummary?.[name]),
    ),
  );
  const summary = {
    ...storedSummary,
    ...zipObject(names, isReviewed ? parts.map(markAsReviewed) : parts),
  };
  if (!isEqual(summary, storedSummary)) {
    await updateIfUnchanged(connection, { summary });
    await updateSummary(connectionRef, { sourceNames: names, isReviewed });
  }
}
