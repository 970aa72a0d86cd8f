import { toInstant } from "#domain/common/calendar";
import {
  createSessionSchema,
  createSessionValues,
  toSessionDetails,
} from "#domain/sessions/sessionForm";

const VALUES = {
  id: "session",
  connectionId: "active",
  date: "2027-02-10",
  time: "09:00",
  durationMinutes: 45,
  repeat: "none",
  sessionCount: 12,
  agenda: "",
  videoUrl: "",
};
const schema = createSessionSchema({
  connectionIds: ["active"],
  today: "2027-02-10",
  savedDate: "2027-02-01",
});

test.each([
  ["no client", { connectionId: null }, "clientRequired"],
  ["an ended connection", { connectionId: "ended" }, "clientRequired"],
  ["yesterday", { date: "2027-02-09" }, "pastDate"],
  [
    "2,002 UTF-16 code units of agenda",
    { agenda: "🌊".repeat(1001) },
    "agendaTooLong",
  ],
  ["an http link", { videoUrl: "http://example.org" }, "videoUrl"],
  [
    "a link of 501 characters",
    { videoUrl: "https://example.org/".padEnd(501, "a") },
    "videoUrlTooLong",
  ],
])("refuses %s", (_name, overrides, errorKey) => {
  const { error } = schema.safeParse({ ...VALUES, ...overrides });
  expect(error.issues).toMatchObject([
    { message: `sessions:errors.${errorKey}` },
  ]);
});

test("accepts a past date that was not changed", () => {
  expect(schema.safeParse({ ...VALUES, date: "2027-02-01" }).success).toBe(
    true,
  );
});

test.each([
  [" https://example.org/room\n", "https://example.org/room"],
  ["  ", null],
])("stores the link %j as %j", (videoUrl, expected) => {
  const details = toSessionDetails(schema.parse({ ...VALUES, videoUrl }));
  expect(details.videoUrl).toBe(expected);
});

test("a new session is at the next full hour, also across midnight", () => {
  const now = toInstant("2027-02-10", "23:20");
  expect(createSessionValues({ now })).toMatchObject({
    date: "2027-02-11",
    time: "00:00",
  });
});

test.each([
  ["2027-02-10", "2027-02-17"],
  ["2027-01-19", "2027-02-16"],
  ["2027-03-01", "2027-03-08"],
])("on 10 February, the session after %s is on %s", (date, expectedDate) => {
  const values = createSessionValues({
    previousSession: {
      scheduledAt: toInstant(date, "14:30"),
      durationMinutes: 60,
    },
    now: toInstant("2027-02-10", "15:00"),
  });

  expect(values).toMatchObject({
    date: expectedDate,
    time: "14:30",
    durationMinutes: 60,
  });
});
