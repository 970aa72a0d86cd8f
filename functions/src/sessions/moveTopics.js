import { HOUR_MS } from "../config/durations.js";

// As in the app, a session stays the next one for an hour after `scheduledAt`.
const START_TOLERANCE_MS = HOUR_MS;
const MAX_CANCELLED_SESSION_COUNT = 50;

async function findNextSession(sessions) {
  const { docs } = await sessions
    .where("status", "in", ["scheduled", "live"])
    .where("scheduledAt", ">", new Date(Date.now() - START_TOLERANCE_MS))
    .orderBy("scheduledAt")
    .limit(1)
    .get();
  return docs[0];
}

async function listCancelledTopicRefs(sessions, connectionId) {
  const cancelledSessions = await sessions
    .where("connectionId", "==", connectionId)
    .orderBy("cancelledAt", "desc")
    .limit(MAX_CANCELLED_SESSION_COUNT)
    .get();
  const topicsBySession = await Promise.all(
    cancelledSessions.docs.map(({ ref }) =>
      ref.collection("agendaTopics").select().get(),
    ),
  );
  return topicsBySession.flatMap(({ docs }) => docs.map(({ ref }) => ref));
}

/** Moves nothing, and resolves with false, if the snapshot `nextSession` is outdated. */
function moveTopicsIfUnchanged(topicRefs, nextSession) {
  return nextSession.ref.firestore.runTransaction(async (transaction) => {
    const [session, ...topics] = await transaction.getAll(
      nextSession.ref,
      ...topicRefs,
    );
    if (!session.updateTime?.isEqual(nextSession.updateTime)) {
      return false;
    }
    const nextTopicsRef = session.ref.collection("agendaTopics");
    for (const topic of topics.filter(({ exists }) => exists)) {
      transaction.set(nextTopicsRef.doc(topic.id), topic.data());
      transaction.delete(topic.ref);
    }
    return true;
  });
}

/**
 * Moves the topics of a connection's cancelled and missed sessions to its next one.
 * Without one, they stay until a later call finds it. Idempotent. The queries
 * hold no lock, because each later booking or cancellation causes another call.
 */
export async function moveTopics(firestore, { clientId, connectionId }) {
  const sessions = firestore
    .collection("sessions")
    .where("clientId", "==", clientId);
  const nextSession = await findNextSession(sessions);
  if (nextSession?.get("connectionId") !== connectionId) {
    return;
  }
  const topicRefs = await listCancelledTopicRefs(sessions, connectionId);
  if (
    topicRefs.length > 0 &&
    !(await moveTopicsIfUnchanged(topicRefs, nextSession))
  ) {
    await moveTopics(firestore, { clientId, connectionId });
  }
}
