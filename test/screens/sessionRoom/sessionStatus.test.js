import { act, fireEvent } from "@testing-library/react-native";
import dayjs from "dayjs";

import { launchApp } from "../../support/app/launchApp.jsx";
import { buildSession } from "../../support/app/offlineAccounts.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { controlDeadlines } from "../../support/firebase/deadlines.js";
import {
  dropRequest,
  matchCommit,
} from "../../support/firebase/requestInterceptor.js";
import {
  openTherapistRoom,
  renderRoom,
} from "../../support/sessions/sessionActions.js";
import { createUsersWithSession } from "../../support/sessions/sessions.js";

const OFFLINE_ERROR = /needs an internet connection.+Try again/;

test("Start asks first for a session on a later day", async () => {
  const scheduledAt = dayjs().add(5, "day").toDate();
  const app = await renderRoom(
    buildSession({ status: "scheduled", scheduledAt }),
    { role: "therapist" },
  );
  await app.press("Start session");
  await app.findByText("Start now");
  expect(app.queryByText(OFFLINE_ERROR)).toBeNull();

  await app.press("Start now");

  expect(await app.findByText(OFFLINE_ERROR)).toBeVisible();
});

test.each([
  ["Start", "scheduled", ["Start session"]],
  ["End", "live", ["End session", "End and lock notes"]],
])(
  "%s needs a connection, and is not queued",
  async (_name, status, buttonNames) => {
    const app = await renderRoom(buildSession({ status }), {
      role: "therapist",
    });
    const { queues, queryClient } = app.getUserServices();

    for (const buttonName of buttonNames) {
      await app.press(buttonName);
    }

    expect(await app.findByText(OFFLINE_ERROR)).toBeVisible();
    expect(queryClient.isMutating()).toBe(0);
    expect(queues.getStatus().pendingCount).toBe(0);
  },
);

test("the End sheet closes while its request is unanswered, and a toast reports the timeout", async () => {
  const app = await openTherapistRoom(
    await createUsersWithSession({ status: "live" }),
  );
  const expireDeadlines = controlDeadlines(app.adapters.timeouts);
  const request = dropRequest(matchCommit("endedAt"));
  await app.press("End session");
  await app.press("End and lock notes");
  await waitUntil(() => expect(request.count).toBe(1));

  fireEvent.press(app.getAllByRole("button", { name: "Close" })[0]);
  expect(app.queryByText("End this session?")).toBeNull();
  act(expireDeadlines);

  expect(await app.findByText(/could not be reached/)).toBeVisible();
});

test("a live session that is marked as missed keeps its note", async () => {
  const app = await openTherapistRoom(
    await createUsersWithSession({ status: "live" }),
  );
  await app.fill("Your note 1", "Rang twice");

  await app.press("Mark as missed");
  await app.press("Yes, it was missed");

  await app.findByText("Missed");
  expect(await app.findByText("Rang twice")).toBeVisible();
});

test("a session left live for days has a reminder on Clients that leads to End", async () => {
  const { therapist } = await createUsersWithSession({
    status: "live",
    scheduledAt: dayjs().subtract(3, "day").toDate(),
  });
  const app = await launchApp({ account: therapist });

  await app.press("Open it to end it");
  await app.press("End session");
  await app.press("End and lock notes");

  expect(await app.findByText("Ended")).toBeVisible();
});
