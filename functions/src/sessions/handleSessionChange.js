import { getFirestore } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";

import { updateSummary } from "../summaries/updateSummary.js";
import { endEarlierSessions } from "./endEarlierSessions.js";
import { moveTopics } from "./moveTopics.js";
import {
  getNoticeKind,
  hasSameSchedule,
  updateNotices,
} from "./sessionNotices.js";

/** Updates notices and the summary, moves topics, and keeps one session live at most. */
export const handleSessionChange = onDocumentWritten(
  { document: "sessions/{sessionId}", retry: true },
  async ({ data }) => {
    const [previousSession, session] = [data.before.data(), data.after.data()];
    if (!session || hasSameSchedule(session, previousSession)) {
      return;
    }
    const firestore = getFirestore();
    const kind = getNoticeKind(previousSession, session);
    if ((previousSession ?? session).status === "scheduled") {
      await updateNotices(firestore, session, kind);
    }
    if (kind || session.isMissed) {
      await moveTopics(firestore, session);
    }
    if (previousSession && session.status === "live") {
      await endEarlierSessions(firestore, session.connectionId);
    }
    await updateSummary(firestore.doc(`connections/${session.connectionId}`), {
      sourceNames: ["sessionTimes"],
    });
  },
);
