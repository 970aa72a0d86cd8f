import { ROUTES } from "#constants/routes";
import { toInstant } from "#domain/common/calendar";
import {
  createNearbySessionsQuery,
  createNotesQuery,
} from "#services/sessions/sessionQueries";

import {
  buildConnection,
  buildSession,
} from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { buildMoods } from "../../support/insights/moods.js";
import { setLastSession } from "../../support/sessions/sessionActions.js";

const NOW = toInstant("2027-02-10", "12:00");
const VIDEO_URL = "https://video.example.org/robin";

function buildSessionOn(day, overrides) {
  return buildSession({
    id: day,
    status: "scheduled",
    scheduledAt: toInstant(`2027-02-${day}`, "14:00"),
    ...overrides,
  });
}

function renderAtNoon(routeName, options) {
  return renderScreen(routeName, {
    role: "therapist",
    connections: [buildConnection()],
    prepareDevice: ({ clock }) => clock.set(NOW),
    ...options,
  });
}

function renderRoomAtNoon(sessions, options) {
  const params = { sessionId: "10" };
  return renderAtNoon(ROUTES.SESSION_ROOM, { params, sessions, ...options });
}

test("Book next offers the same slot, length and video link a week later", async () => {
  const app = await renderRoomAtNoon([
    buildSessionOn("10", { videoUrl: VIDEO_URL, durationMinutes: 60 }),
  ]);

  await app.press("Book next session");

  expect(await app.findByLabelText("Date")).toHaveTextContent("Wed 17 Feb");
  expect(app.getByLabelText("Time")).toHaveTextContent("14:00");
  expect(app.getByLabelText("Length")).toHaveTextContent("60 minutes");
  expect(app.getByLabelText(/^Video call link/)).toHaveDisplayValue(VIDEO_URL);
});

test("a link's correction includes the later sessions of the series with that link", async () => {
  const series = { seriesId: "10", videoUrl: VIDEO_URL };
  const app = await renderRoomAtNoon([
    buildSessionOn("10", { ...series, status: "live" }),
    buildSessionOn("17", series),
    buildSessionOn("24", { ...series, videoUrl: null }),
  ]);

  await app.press("Change video link");

  expect(await app.findByText(/also applies to 1 later session/)).toBeVisible();
});

test("Assign opens the editor for this client", async () => {
  const app = await renderRoomAtNoon([buildSessionOn("10")]);

  await app.press("Assign a to-do");

  expect(await app.findByText("For Robin")).toBeVisible();
});

describe("the editor of a new session", () => {
  let app;

  beforeEach(async () => {
    app = await renderAtNoon(ROUTES.SESSION_EDITOR, {
      sessions: [buildSessionOn("10", { videoUrl: VIDEO_URL })],
    });
  });

  test("warns while its time has passed", async () => {
    await app.pickDateTime("Time", "09:00");
    await app.findByText("This time has already passed.");

    await app.pickDateTime("Time", "13:30");

    expect(await app.findByLabelText("Time")).toHaveTextContent("13:30");
    expect(app.queryByText("This time has already passed.")).toBeNull();
  });

  test("warns about an overlap", async () => {
    await app.pickDateTime("Time", "13:30");
    app.setQueryValue(
      (services) =>
        createNearbySessionsQuery(services, [toInstant("2027-02-10", "13:30")]),
      [buildSessionOn("10")],
    );

    expect(
      await app.findByText(
        "This overlaps your session with Robin (Today, 14:00).",
      ),
    ).toBeVisible();
  });

  test("offers no other client's video link", async () => {
    expect(await app.findByLabelText(/^Video call link/)).toHaveDisplayValue(
      "",
    );
  });
});

test("the rest of a series is this session and the later ones", async () => {
  const series = ["10", "17", "24"].map((day) =>
    buildSessionOn(day, { seriesId: "10" }),
  );
  const app = await renderAtNoon(ROUTES.SESSION_EDITOR, {
    params: { sessionId: "17" },
    sessions: [...series, buildSessionOn("25")],
  });

  await app.press("Cancel the rest of the series");

  expect(await app.findByText("Cancel 2 sessions?")).toBeVisible();
});

test("the room shows the last session's notes", async () => {
  const app = await renderRoomAtNoon([buildSessionOn("10")]);

  setLastSession(app, buildSessionOn("03", { status: "ended" }));
  await app.findByText("Notes from the last session");
  app.setQueryValue(
    (services) => createNotesQuery(services, "03"),
    [{ id: "note", authorId: "client", text: "Ring a friend" }],
  );

  expect(await app.findByText("Ring a friend")).toBeVisible();
});

test("the summary counts from the start of a session that ended late, and its lowest day opens the shared entries", async () => {
  const registrations = [
    ...buildMoods("2027-02-06", [2], { text: "A hard day" }),
    ...buildMoods("2027-02-06", [1], {
      id: "private",
      text: "Mine",
      isPrivate: true,
    }),
    ...buildMoods("2027-02-08", [8]),
  ];
  const app = await renderRoomAtNoon([buildSessionOn("10")], {
    role: "client",
    records: { registrations },
  });
  setLastSession(app, buildSessionOn("03", { status: "ended", endedAt: NOW }));

  await app.press(/^Lowest day/);

  expect(await app.findByText("A hard day")).toBeVisible();
  expect(app.queryByText("Mine")).toBeNull();
});

describe("a session left live for days", () => {
  const sessions = [
    buildSessionOn("03", { status: "live" }),
    buildSessionOn("10"),
  ];

  test("gives way to the next one on Home", async () => {
    const app = await renderAtNoon(ROUTES.HOME, { role: "client", sessions });

    expect(await app.findByText("Today, 14:00 with Sam Vos")).toBeVisible();
    expect(app.queryByText("Join")).toBeNull();
  });

  test("must end before the next one starts", async () => {
    const app = await renderRoomAtNoon(sessions);

    await app.press("Start session");

    expect(await app.findByText("End the other session first?")).toBeVisible();
  });
});
