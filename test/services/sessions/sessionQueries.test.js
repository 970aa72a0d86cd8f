import { addDays, toInstant } from "#domain/common/calendar";
import { SESSION_COUNT_OPTIONS } from "#domain/sessions/sessionForm";
import { listStartInstants } from "#domain/sessions/sessionSchedule";
import { createQueryClient } from "#services/query/createQueryClient";
import { createNextSessionsQuery } from "#services/sessions/nextSessionsQuery";
import {
  createCaseloadSessionsQuery,
  createNearbySessionsQuery,
  isSessionClosed,
} from "#services/sessions/sessionQueries";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { writeSession } from "../../support/sessions/sessions.js";
import { createSessionServices } from "./createSessionServices.js";

const DATE = "2027-02-10";

let users, services;

beforeEach(async () => {
  users = await createConnectedUsers();
  services = await createSessionServices(users.therapist);
});

const getIds = (sessions) => sessions.map(({ id }) => id);

function bookSession(dayOffset, time) {
  const scheduledAt = new Date(toInstant(addDays(DATE, dayOffset), time));
  return writeSession(users, { scheduledAt });
}

test("a therapist's next sessions start from the new day at midnight", async () => {
  const todayId = await bookSession(0, "09:00");
  const tomorrowId = await bookSession(1, "00:00");
  let result = [];
  const setResult = (value) => {
    result = value;
  };
  services.clock.set(toInstant(DATE, "23:59"));
  addTeardown(
    createNextSessionsQuery(services).subscribe(setResult, setResult),
  );
  await waitUntil(() => expect(getIds(result)).toEqual([todayId, tomorrowId]));

  services.clock.advance(60_000);

  await waitUntil(() => expect(getIds(result)).toEqual([tomorrowId]));
});

test("a page of the caseload's sessions holds the earliest", async () => {
  await bookSession(1, "09:00");
  const firstId = await bookSession(0, "09:00");

  const sessions = await createCaseloadSessionsQuery(services, 1).fetchValue();

  expect(getIds(sessions)).toEqual([firstId]);
});

test("the overlap check of the longest series reads only the sessions near its times", async () => {
  const sessionCount = Math.max(...SESSION_COUNT_OPTIONS);
  const nearbyId = await bookSession(7 * (sessionCount - 1), "12:15");
  await bookSession(7, "09:00");
  const startInstants = listStartInstants({
    date: DATE,
    time: "14:00",
    repeat: "weekly",
    sessionCount,
  });

  const sessions = await createNearbySessionsQuery(
    services,
    startInstants,
  ).fetchValue();

  expect(getIds(sessions)).toEqual([nearbyId]);
});

test.each([
  [{ status: "live" }, false],
  [{ status: "ended" }, true],
  [{ status: "ended", activeTherapistId: null }, true],
])("for a therapist, isSessionClosed of %j is %s", async (fields, expected) => {
  const sessionId = await writeSession(users, fields);
  const queryClient = createQueryClient();

  expect(await isSessionClosed({ ...services, queryClient }, sessionId)).toBe(
    expected,
  );
});
