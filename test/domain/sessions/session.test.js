import {
  findLastSession,
  findNextSession,
  getDisplayStatus,
  isHttpsUrl,
  groupSessions,
} from "#domain/sessions/session";

const NOW = "2027-02-10T12:00:00.000Z";

function buildSession(time, status = "scheduled") {
  return { status, scheduledAt: `2027-02-10T${time}:00.000Z` };
}

describe("findNextSession", () => {
  test("prefers a live session to an earlier scheduled one", () => {
    const sessions = [buildSession("12:30"), buildSession("15:00", "live")];
    expect(findNextSession(sessions, NOW)).toBe(sessions[1]);
  });

  test("keeps a session whose therapist is late", () => {
    const sessions = [buildSession("11:45"), buildSession("15:00")];
    expect(findNextSession(sessions, NOW)).toBe(sessions[0]);
  });

  test("skips a session that was left live", () => {
    const sessions = [buildSession("01:00", "live"), buildSession("15:00")];
    expect(findNextSession(sessions, NOW)).toBe(sessions[1]);
  });

  test("skips an overdue session", () => {
    expect(findNextSession([buildSession("09:00")], NOW)).toBeNull();
  });
});

test.each([
  ["11:00", "scheduled", "scheduled"],
  ["10:59", "scheduled", "overdue"],
  ["09:15", "live", "live"],
  ["09:14", "live", "leftLive"],
])(
  "at 12:00, a session of %s that is %s shows as %s",
  (time, status, expected) => {
    expect(getDisplayStatus(buildSession(time, status), NOW)).toBe(expected);
  },
);

describe("isHttpsUrl", () => {
  test.each(["https://video.example.org/room?id=4#a", "HTTPS://Example.org"])(
    "accepts %s",
    (url) => {
      expect(isHttpsUrl(url)).toBe(true);
    },
  );

  test.each([
    "http://example.org",
    "example.org/room",
    "tel:112",
    "javascript:alert(1)//https://example.org",
    "https://",
    "https://example.org and a code",
    null,
  ])("refuses %s", (url) => {
    expect(isHttpsUrl(url)).toBe(false);
  });
});

test("a cancelled session has its own section until its time, then joins the ended ones", () => {
  const cancelledAt = "2027-02-01T00:00:00.000Z";
  const sessions = [
    { id: "held", scheduledAt: "2027-02-02T10:00:00.000Z" },
    { id: "past", scheduledAt: "2027-02-09T10:00:00.000Z", cancelledAt },
    { id: "future", scheduledAt: "2027-02-16T10:00:00.000Z", cancelledAt },
  ].map((session) => ({ ...session, status: "ended" }));

  expect(groupSessions(sessions, "2027-02-10T00:00:00.000Z")).toMatchObject([
    { key: "cancelled", sessions: [{ id: "future" }] },
    { key: "ended", sessions: [{ id: "past" }, { id: "held" }] },
  ]);
});

test("a session that was left live is the last one held, unlike one in progress", () => {
  const sessions = [
    { ...buildSession("01:00", "ended"), endedAt: NOW },
    buildSession("03:00", "live"),
    buildSession("11:30", "live"),
  ];

  expect(findLastSession(sessions, NOW)).toBe(sessions[1]);
});
