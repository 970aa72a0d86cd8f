import { waitFor, within } from "@testing-library/react-native";
import dayjs from "dayjs";

import {
  connectUsers,
  createClient,
  createConnectedUsers,
  createTherapist,
} from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import {
  createCaseload,
  waitForSummary,
} from "../../support/caseload/caseload.js";
import { getInstantDaysAgo } from "../../support/connections/connections.js";
import { updateDocument } from "../../support/firebase/adminFirestore.js";
import { getTexts, writeRegistrations } from "../../support/journal/journal.js";
import { writeSession } from "../../support/sessions/sessions.js";

test("a row has its reasons and shared mean, and opening the client reviews what is new", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  await writeRegistrations(client, [
    { mood: 10, occurredAt: getInstantDaysAgo(15) },
    { mood: 7, occurredAt: getInstantDaysAgo(12) },
    { mood: 4, occurredAt: getInstantDaysAgo(2) },
    { mood: 1, isPrivate: true },
  ]);
  await updateDocument(`connections/${connectionId}`, {
    unreadCounts: { [therapist.id]: 2 },
  });
  await waitForSummary(connectionId, { registrations: { newCount: 3 } });

  const app = await launchApp({ account: therapist });

  await app.findByText("2 unread messages · 3 new entries · Nothing booked");
  const row = within(app.getByLabelText("Robin"));
  expect(row.getByLabelText(/14 days\D+4\D+7\D+4/)).toBeVisible();
  expect(row.getByText("5.5")).toBeVisible();
  await app.press("Robin");
  await waitForSummary(connectionId, { registrations: { newCount: 0 } });
});

test("a connection without a summary gets one", async () => {
  const therapist = await createTherapist();
  await connectUsers(await createClient(), therapist);

  const app = await launchApp({ account: therapist });

  expect(await app.findByText("No shared registrations yet")).toBeVisible();
  expect(await app.findByText("No more sessions today")).toBeVisible();
});

test("opens on today's sessions, each of which opens its room", async () => {
  const users = await createConnectedUsers();
  const scheduledAt = dayjs().add(2, "day").toDate();
  await writeSession(users, { scheduledAt });
  await writeSession(users, { scheduledAt: new Date(), agenda: "Sleep" });
  const app = await launchApp({ account: users.therapist });

  await app.press(/: open the session with Robin$/);

  expect(await app.findByText("Sleep")).toBeVisible();
});

test("sorts by need or by name, tells two Sams apart, and searches", async () => {
  const markedAnswer = { date: "2027-01-01", revision: 1 };
  const therapist = await createCaseload([
    { displayName: "Sam", email: "vos@example.org" },
    { displayName: "Sam", email: "kok@example.org" },
    {
      displayName: "Zoë",
      summary: { questionnaireResponses: { markedAnswer } },
    },
  ]);
  const app = await launchApp({ account: therapist });
  const waitForNames = (names) =>
    waitFor(() => expect(getTexts(app, /^(Sam|Zoë)/)).toEqual(names));
  await waitForNames(["Zoë", "Sam (kok)", "Sam (vos)"]);

  await app.press("Sort by: Need");
  await app.press("Name", "radio");
  await waitForNames(["Sam (kok)", "Sam (vos)", "Zoë"]);

  await app.press("Search");
  await app.fill("Search clients", "zoe");
  await waitForNames(["Zoë"]);
});
