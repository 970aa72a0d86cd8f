import { range, sumBy } from "es-toolkit";

import {
  connectUsers,
  createClient,
  createConnectedUsers,
} from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import {
  createCaseload,
  waitForSummary,
} from "../../support/caseload/caseload.js";
import { getInstantDaysAgo } from "../../support/connections/connections.js";
import { waitForIdleChannels } from "../../support/firebase/channelRequests.js";
import { recordTraffic } from "../../support/firebase/firestoreTraffic.js";
import { waitForResponses } from "../../support/firebase/pendingResponses.js";
import { writeSyncedRecords } from "../../support/firebase/syncedRecords.js";
import { getDateDaysAgo } from "../../support/insights/insights.js";
import { writeRegistrations } from "../../support/journal/journal.js";
import { buildGoal, buildResponse } from "../../support/progress/progress.js";
import { writePlanItems } from "../../support/safetyPlan/safetyPlan.js";
import { writeSession } from "../../support/sessions/sessions.js";
import { writeTasks } from "../../support/tasks/taskActions.js";
import {
  buildCompletion,
  buildRoutine,
  markAssigned,
} from "../../support/tasks/tasks.js";

const CLIENT_COUNT = 60;
const SESSION_COUNT = 4;
// Its registrations alone, or its occurrences alone, are more than 350 documents.
const HISTORY_DAY_COUNT = 180;

async function measureTraffic(action) {
  const stopRecording = recordTraffic();
  await action();
  await waitForResponses();
  await waitForIdleChannels({ idleMs: 300 });
  await waitForResponses();
  return stopRecording();
}

async function writeHistory({ client, therapist }) {
  const days = range(1, HISTORY_DAY_COUNT + 1);
  const dueDate = getDateDaysAgo(HISTORY_DAY_COUNT);
  const routines = ["walk", "stretch"].map((id) =>
    markAssigned(buildRoutine({ id, title: id, dueDate }), therapist.id),
  );
  await writeRegistrations(
    client,
    days.flatMap((day) =>
      Array(5).fill({ occurredAt: getInstantDaysAgo(day) }),
    ),
  );
  await writeTasks(client, routines);
  await writeSyncedRecords(
    client,
    "taskOccurrences",
    routines.flatMap((routine) =>
      days.map((day) => buildCompletion(routine, getDateDaysAgo(day))),
    ),
  );
  await writeSyncedRecords(
    client,
    "questionnaireResponses",
    ["PHQ-9", "GAD-7"].flatMap((scaleId) =>
      range(1, HISTORY_DAY_COUNT, 7).map((day) =>
        buildResponse({ scaleId, date: getDateDaysAgo(day) }),
      ),
    ),
  );
  await writeSyncedRecords(
    client,
    "goals",
    range(3).map(() => buildGoal()),
  );
  await writePlanItems(
    client,
    Array(12).fill({ sharedWithTherapistId: therapist.id }),
  );
}

test("a launch reads the client count plus 50, however many sessions are booked", async () => {
  const therapist = await createCaseload(
    range(1, CLIENT_COUNT).map((index) => ({ displayName: `Client ${index}` })),
  );
  const client = await createClient();
  const connectionId = await connectUsers(client, therapist);
  for (const index of range(SESSION_COUNT)) {
    const scheduledAt = new Date(getInstantDaysAgo(-2 - 7 * index));
    await writeSession({ client, therapist, connectionId }, { scheduledAt });
  }
  await waitForSummary(connectionId, {
    sessionTimes: Array(SESSION_COUNT).fill(expect.any(String)),
  });

  const { distinctReadCount, listenerTargets } = await measureTraffic(
    async () => {
      const app = await launchApp({ account: therapist });
      await app.findByText("No more sessions today");
    },
  );

  // Each session runs a trigger, so the queries' limits stand in for hundreds.
  const maxSessionCount = sumBy(
    listenerTargets.filter((query) =>
      JSON.stringify(query).includes('"scheduled"'),
    ),
    ({ limit = Infinity }) => limit,
  );
  expect(distinctReadCount).toBeGreaterThan(CLIENT_COUNT + SESSION_COUNT);
  expect(maxSessionCount).toBeGreaterThan(0);
  expect(
    distinctReadCount - SESSION_COUNT + maxSessionCount,
  ).toBeLessThanOrEqual(CLIENT_COUNT + 50);
});

test("an overview reads 350 documents at most, and returning to a section none", async () => {
  const users = await createConnectedUsers();
  await writeHistory(users);
  const scheduledAt = new Date(getInstantDaysAgo(365));
  await writeSession(users, { status: "ended", scheduledAt });
  await waitForSummary(users.connectionId, {
    registrations: { version: { count: 5 * HISTORY_DAY_COUNT } },
    questionnaireResponses: { version: { count: 52 } },
    tasks: { version: { count: 2 } },
    taskOccurrences: { version: { count: 2 * HISTORY_DAY_COUNT } },
  });
  const app = await launchApp({ account: users.therapist });
  async function visitSections() {
    for (const [sectionName, text] of [
      ["Insights", "Mood by day"],
      ["Registrations", "Show older registrations"],
      ["To-dos", "stretch"],
      ["Overview", "Since the last session"],
    ]) {
      await app.press(sectionName, "radio");
      await app.findByText(text);
    }
  }

  const overview = await measureTraffic(async () => {
    await app.press("Robin");
    await app.findByText(/^Only the most recent part: shared entries since/);
    await waitForSummary(users.connectionId, {
      registrations: { newCount: 0 },
    });
  });
  await measureTraffic(visitSections);
  const secondVisit = await measureTraffic(visitSections);

  expect(overview.distinctReadCount).toBeGreaterThan(200);
  expect(overview.distinctReadCount).toBeLessThanOrEqual(350);
  expect(secondVisit).toMatchObject({ fetchReadCount: 0, listenerTargets: [] });
});
