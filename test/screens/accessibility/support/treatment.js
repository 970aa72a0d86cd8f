import { range } from "es-toolkit";

import { ROUTES } from "#constants/routes";
import { toDeviceDate } from "#domain/common/calendar";
import { ENDED_SESSION_PAGE_SIZE } from "#domain/sessions/session";
import { INITIAL_MAX_COUNT } from "#hooks/query/useGrowingQuery";
import { createAbsenceQuery } from "#services/chat/absence";
import { createAvailabilityNoteQuery } from "#services/chat/availabilityNote";
import {
  createAttachmentQuery,
  createNewestMessagesQuery,
} from "#services/chat/messageQueries";
import { createConnectionsQuery } from "#services/connections/connectionQueries";
import { createHelpTicketsQuery } from "#services/helpdesk/helpTickets";
import {
  createEndedConnectionsQuery,
  createPrivateNotesQuery,
} from "#services/privateNotes/privateNoteQueries";
import {
  createCancelledSessionsQuery,
  createEndedSessionsQuery,
  createNotesQuery,
  createTopicsQuery,
  createUpcomingSessionsQuery,
} from "#services/sessions/sessionQueries";

import { buildSafetyPlanItem } from "../../../services/sync/support/records.js";
import {
  buildConnection,
  buildInvite,
  buildSession,
  OFFLINE_ACCOUNTS,
} from "../../../support/app/offlineAccounts.js";
import { buildSummary } from "../../../support/caseload/summaries.js";
import { getInstantDaysAgo } from "../../../support/connections/connections.js";
import { provideSharedRecords } from "../../../support/connections/sharedRecords.js";
import { buildRegistration } from "../../../support/journal/registrations.js";
import { renderWithArticles } from "../../../support/library/library.js";
import {
  buildGoal,
  buildQuestionnaire,
  buildResponse,
} from "../../../support/progress/progress.js";
import { buildSteps, buildTask } from "../../../support/tasks/tasks.js";

const { client, therapist } = OFFLINE_ACCOUNTS;
const connectionId = "connection";
const sessionId = "session";
const PICTURE = {
  id: "picture",
  ownerId: therapist.id,
  kind: "image",
  mime: "image/png",
  fileName: "Tidenote.png",
  sizeBytes: 1024,
  chunkCount: 1,
};
const MESSAGE = {
  id: "message",
  connectionId,
  senderId: therapist.id,
  body: "How was your week?",
  attachmentId: PICTURE.id,
  sentAt: new Date().toISOString(),
};
const NOTE = {
  id: "note",
  authorId: therapist.id,
  text: "Wakes at 3",
  createdAt: MESSAGE.sentAt,
  updatedAt: MESSAGE.sentAt,
};

/** Each row is `[createQuery, its second parameter, its result]`. */
const QUERY_RESULTS = [
  [createHelpTicketsQuery, null, []],
  [createAbsenceQuery, therapist.id, null],
  [createAvailabilityNoteQuery, therapist.id, ""],
  [createNewestMessagesQuery, connectionId, [MESSAGE]],
  [createAttachmentQuery, MESSAGE, PICTURE],
  [createNotesQuery, sessionId, [NOTE]],
  [createTopicsQuery, sessionId, []],
  [createEndedSessionsQuery, { connectionId, maxCount: 1 }, []],
  ...[connectionId, null].flatMap((id) => [
    [
      createEndedSessionsQuery,
      { connectionId: id, maxCount: ENDED_SESSION_PAGE_SIZE },
      [],
    ],
    [createCancelledSessionsQuery, id, []],
  ]),
  ...[sessionId, null].map((id) => [
    createPrivateNotesQuery,
    { clientId: client.id, sessionId: id, maxCount: INITIAL_MAX_COUNT },
    [],
  ]),
  [createEndedConnectionsQuery, INITIAL_MAX_COUNT, []],
];

/** Returns the client's records, keyed by collection name. */
function buildClientRecords() {
  return {
    registrations: range(3).map((daysAgo) =>
      buildRegistration({
        clientId: client.id,
        occurredAt: getInstantDaysAgo(daysAgo),
        feelings: ["calm"],
      }),
    ),
    tasks: [
      buildTask({
        ownerId: client.id,
        assignedBy: therapist.id,
        dueDate: toDeviceDate(new Date()),
        steps: buildSteps(["Put on shoes", "Step outside"]),
      }),
    ],
    goals: [buildGoal()],
    questionnaireResponses: [buildResponse()],
    safetyPlanItems: [
      buildSafetyPlanItem(client, {
        text: "Noor",
        phone: "020 123 4567",
        sharedWithTherapistId: therapist.id,
      }),
    ],
  };
}

/** Renders the first tab of `role`, in a treatment with records of every kind. */
export async function renderTreatment(role, { isOnline = true } = {}) {
  const records = buildClientRecords();
  const sessions = [buildSession({ agenda: "Sleep" })];
  const connection = buildConnection({
    summary: buildSummary(),
    lastMessageAt: MESSAGE.sentAt,
    unreadCounts: { [client.id]: 1 },
  });
  const invite = {
    ...buildInvite("ACDEFHJK"),
    invitedEmail: "noor@example.org",
  };
  const app = await renderWithArticles(ROUTES.MAIN, {
    role,
    sessions,
    ...(role === "client" && {
      connections: [connection],
      records: { ...records, questionnaires: [buildQuestionnaire()] },
    }),
  });

  if (isOnline) {
    await provideSharedRecords(app, records);
  }
  if (role === "therapist") {
    // Clients is already mounted, and reads the online state at this next render.
    app.setQueryValue(createConnectionsQuery, [connection, invite]);
  }
  for (const [createQuery, parameter, value] of [
    ...QUERY_RESULTS,
    [createUpcomingSessionsQuery, connectionId, sessions],
  ]) {
    app.setQueryValue((services) => createQuery(services, parameter), value);
  }
  const { queryClient } = app.getUserServices();
  queryClient.setQueryData(
    ["lastMessage", connectionId, MESSAGE.sentAt],
    MESSAGE,
  );
  queryClient.setQueryData(
    ["imageUri", connectionId, PICTURE.id],
    "file:///cache/picture.png",
  );
  return app;
}
