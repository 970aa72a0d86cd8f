import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { ROUTES } from "#constants/routes";
import { createNoticesQuery } from "#services/notices/notices";
import { createSessionQuery } from "#services/sessions/sessionQueries";

import { createTherapist } from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import {
  buildConnection,
  buildSession,
} from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { buildEndedConnection } from "../../support/connections/connections.js";
import { writeDocument } from "../../support/firebase/adminFirestore.js";
import { waitForTextRemoval } from "../../support/journal/journal.js";
import { buildTask } from "../../support/tasks/tasks.js";

const INSTANT = "2027-02-10T10:00:00.000Z";
const BOOKED = "A session is booked for you";
const CANCELLED = "Your session is cancelled";

function setNotices(app, kinds) {
  app.setQueryValue(
    createNoticesQuery,
    kinds.map((kind, index) => ({
      id: `notice-${index}`,
      versionId: kind,
      kind,
      createdAt: INSTANT,
      connectionId: "connection",
      sessionId: "session",
      scheduledAt: INSTANT,
      taskId: "task",
    })),
  );
}

async function renderHome(kinds, options) {
  const app = await renderScreen(ROUTES.HOME, {
    connections: [buildConnection()],
    ...options,
  });
  setNotices(app, kinds);
  return app;
}

test("a notice replaces the greeting only in a short window", async () => {
  const greeting = /^(Good (morning|afternoon|evening)|Hello)/;
  const window = Dimensions.get("window");
  const app = await renderHome(["sessionBooked"]);
  await app.findByText(BOOKED);

  act(() => Dimensions.set({ window: { ...window, height: 568 } }));
  const greetingInShortWindow = app.queryByText(greeting);
  act(() => Dimensions.set({ window }));

  expect(greetingInShortWindow).toBeNull();
  expect(app.getByText(greeting)).toBeVisible();
});

test("shows only the most important of several notices, until asked", async () => {
  const app = await renderHome([
    "taskAssigned",
    "sessionBooked",
    "sessionCancelled",
  ]);
  await app.findByText(CANCELLED);
  expect(app.queryByText(BOOKED)).toBeNull();

  await app.press("2 more updates");

  expect(await app.findByText(BOOKED)).toBeVisible();
});

test("Dismiss all removes every notice", async () => {
  const app = await renderHome([
    "taskAssigned",
    "sessionBooked",
    "sessionCancelled",
  ]);
  await app.press("2 more updates");

  await app.press("Dismiss all");

  await waitForTextRemoval(app, BOOKED);
  await waitForTextRemoval(app, CANCELLED);
});

test("an offline dismissal survives a restart", async () => {
  const app = await renderHome(["sessionCancelled", "sessionBooked"]);
  await app.press(`Dismiss: ${CANCELLED}`);

  const restartedApp = await app.restart();

  expect(await restartedApp.findByText(BOOKED)).toBeVisible();
  expect(restartedApp.queryByText(CANCELLED)).toBeNull();
});

test("a dismissal does not hide the notice that replaces it", async () => {
  const app = await renderHome(["sessionBooked"]);
  await app.press(`Dismiss: ${BOOKED}`);

  setNotices(app, ["sessionCancelled"]);

  expect(await app.findByText(CANCELLED)).toBeVisible();
});

test("leads to the cancelled session", async () => {
  const app = await renderHome(["sessionCancelled"]);
  app.setQueryValue(
    (services) => createSessionQuery(services, "session"),
    buildSession({ status: "ended", cancelledAt: INSTANT }),
  );

  await app.press(CANCELLED);

  expect(await app.findByText("Cancelled")).toBeVisible();
  expect(app.queryByLabelText("Your own topic")).toBeNull();
});

test("leads to the assigned task", async () => {
  const app = await renderHome(["taskAssigned"], {
    records: { tasks: [buildTask({ id: "task", assignedBy: "therapist" })] },
  });

  await app.press("A new to-do from your therapist");

  expect(await app.findByText("Edit")).toBeVisible();
});

test("a deleted therapist is not named, and crisis help is beside the notice", async () => {
  const app = await renderHome(["therapistDeleted"], {
    connections: [buildEndedConnection()],
  });
  await app.findByText(/^Your therapist deleted their account/);
  expect(app.queryByText(/Sam Vos/)).toBeNull();

  await app.press("Not doing well? Get help now");

  expect(await app.findAllByLabelText(/^Call /)).not.toEqual([]);
});

test("a client who disconnected and then deleted their account is not named", async () => {
  const therapist = await createTherapist();
  await writeDocument(`users/${therapist.id}/notices/connection-purged`, {
    id: "connection-purged",
    versionId: "version",
    kind: "clientDisconnected",
    connectionId: "purged",
    createdAt: new Date(),
    isSeen: true,
  });

  const app = await launchApp({ account: therapist });

  expect(await app.findByText("A client disconnected")).toBeVisible();
});

test("a suspension's notice leads to crisis help, also without an institution's number", async () => {
  const app = await renderHome(["therapistSuspended"], {
    connections: [buildConnection({ isTherapistSuspended: true })],
  });
  await app.findByText("You can contact Harbour Clinic or your GP");

  await app.press("Not doing well? Get help now");

  expect(await app.findByText("113")).toBeVisible();
});

test("announces the end of a suspension", async () => {
  const app = await renderHome(["therapistResumed"]);

  expect(
    await app.findByText("Sam Vos can read what you share again"),
  ).toBeVisible();
});
