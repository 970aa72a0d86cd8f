import { sortBy } from "es-toolkit/array";
import { FieldValue } from "firebase-admin/firestore";

import { updateIfUnchanged } from "../database/updateIfUnchanged.js";

const MAX_LIVE_SESSION_COUNT = 100;

/**
 * Ends each live session of a connection but the one that started last. The app
 * does so before Start, but two devices can race, and rules cannot query.
 */
export async function endEarlierSessions(firestore, connectionId) {
  const { docs } = await firestore
    .collection("sessions")
    .where("connectionId", "==", connectionId)
    .where("status", "==", "live")
    .limit(MAX_LIVE_SESSION_COUNT)
    .get();
  const earlierSessions = sortBy(docs, [
    (session) => session.get("startedAt").toMillis(),
  ]).slice(0, -1);
  const changes = { status: "ended", endedAt: FieldValue.serverTimestamp() };
  const results = await Promise.all(
    earlierSessions.map((session) => updateIfUnchanged(session, changes)),
  );
  if (results.includes(false)) {
    await endEarlierSessions(firestore, connectionId);
  }
}
