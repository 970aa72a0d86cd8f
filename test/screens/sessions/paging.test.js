import { range } from "es-toolkit";
import { SectionList } from "react-native";

import { ROUTES } from "#constants/routes";
import { INITIAL_MAX_COUNT } from "#hooks/query/useGrowingQuery";
import {
  CANCELLED_SESSION_PAGE_SIZE,
  createCaseloadSessionsQuery,
  createLiveSessionsQuery,
} from "#services/sessions/sessionQueries";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import {
  buildConnection,
  buildSession,
} from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { getInstantDaysAgo } from "../../support/connections/connections.js";
import { writeSessions } from "../../support/sessions/sessions.js";

const SESSIONS = range(INITIAL_MAX_COUNT + 1).map((index) =>
  buildSession({
    id: `session-${index}`,
    status: "scheduled",
    scheduledAt: getInstantDaysAgo(-1 - index),
  }),
);

function renderFirstPage() {
  return renderScreen(ROUTES.SESSIONS, {
    role: "therapist",
    connections: [buildConnection()],
    sessions: SESSIONS.slice(0, INITIAL_MAX_COUNT),
  });
}

test("a therapist's later sessions load on request", async () => {
  const app = await renderFirstPage();
  // Without a layout, the list renders only its first rows.
  const getList = () => app.UNSAFE_getByType(SectionList).props;
  const getFooter = () =>
    getList().renderSectionFooter({ section: getList().sections[0] });
  await waitUntil(() =>
    expect(getFooter().props.label).toBe("Show later sessions"),
  );
  app.setQueryValue(
    (services) => createCaseloadSessionsQuery(services, 2 * INITIAL_MAX_COUNT),
    SESSIONS,
  );

  getFooter().props.onPress();

  await waitUntil(() =>
    expect(getList().sections[0].data).toHaveLength(SESSIONS.length),
  );
  expect(getFooter()).toBeNull();
});

test("a live session shows even if it is beyond the first page", async () => {
  const app = await renderFirstPage();

  app.setQueryValue(createLiveSessionsQuery, [
    { ...SESSIONS.at(-1), status: "live", startedAt: getInstantDaysAgo(0) },
  ]);

  expect(
    await app.findByLabelText(/^Session with Robin, .*Live/),
  ).toBeVisible();
});

test("ended sessions load 20 at a time, newest first", async () => {
  const users = await createConnectedUsers();
  const sessionIds = await writeSessions(
    users,
    range(1, 42).map((dayCount) => ({
      status: "ended",
      scheduledAt: new Date(getInstantDaysAgo(dayCount)),
    })),
  );
  const app = await launchApp({ account: users.therapist });
  await app.openTab("Sessions");
  // The list is virtualised, so its later rows are not rendered.
  const getListedIds = () =>
    app
      .UNSAFE_getByType(SectionList)
      .props.sections[0].data.map(({ session }) => session.id);

  for (const rowCount of [20, 40]) {
    await waitUntil(() =>
      expect(getListedIds()).toEqual(sessionIds.slice(0, rowCount)),
    );
    await app.press("Show earlier sessions");
  }

  await waitUntil(() => expect(getListedIds()).toEqual(sessionIds));
  expect(app.queryByText("Show earlier sessions")).toBeNull();
});

test("cancelled sessions beyond the first page load on request", async () => {
  const users = await createConnectedUsers();
  const sessionIds = await writeSessions(
    users,
    range(CANCELLED_SESSION_PAGE_SIZE + 1).map(() => ({
      status: "ended",
      startedAt: null,
      endedAt: null,
      cancelledAt: new Date(),
      isMissed: true,
    })),
  );
  const app = await launchApp({ account: users.therapist });
  await app.openTab("Sessions");

  await app.press("Show earlier sessions");

  await waitUntil(() =>
    expect(
      app.UNSAFE_getByType(SectionList).props.sections[0].data,
    ).toHaveLength(sessionIds.length),
  );
});
