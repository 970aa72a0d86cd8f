/** @jest-environment ./test/support/timeZoneEnvironment.cjs */
import { createCandidates } from "#domain/daylio/createCandidates";
import { createImportedRegistration } from "#domain/importCandidates";
import {
  getRegistrationDate,
  getRegistrationTime,
  registrationSchema,
} from "#domain/registration";

const ENTRY = {
  date: "2024-05-30",
  time: "20:05",
  moodLabel: "good",
  activities: [],
  note: "",
};

/** Returns the registrations of an entry, and throws if one is invalid. */
function convertEntry(overrides) {
  return createCandidates({ ...ENTRY, ...overrides }, "id").map((candidate) => {
    const registration = createImportedRegistration(candidate, {
      clientId: "client",
      moodsByLabel: new Map([[candidate.moodLabel, 5]]),
      isShared: false,
      now: new Date().toISOString(),
    });
    registrationSchema.parse(registration);
    return registration;
  });
}

test.each([
  ["awful", 2],
  ["bad", 4],
  ["meh", 6],
  ["Good", 8],
  ["rad", 10],
  ["constructor", null],
])("gives the label %s the mood %s", (moodLabel, mood) => {
  expect(createCandidates({ ...ENTRY, moodLabel }, "id")).toMatchObject([
    { mood, feelings: [moodLabel.toLowerCase()] },
  ]);
});

test("keeps activities as the situation", () => {
  expect(convertEntry({ activities: ["walk", "nap"] })).toMatchObject([
    { situation: "walk, nap", feelings: ["good"] },
  ]);
});

test.each([
  ["words", "a long day ".repeat(1000).trim()],
  ["emoji", `a${"😊".repeat(5500)}`],
])("continues a long note of %s in further registrations", (name, note) => {
  const texts = convertEntry({ note }).map(({ text }) => text);

  expect(texts).toHaveLength(3);
  expect(texts.join("")).toBe(note);
  expect(texts.every((text) => text.isWellFormed())).toBe(true);
});

test("continues a long list of activities in a further registration", () => {
  const activities = new Array(150).fill("gardening");

  const situations = convertEntry({ activities }).map((part) => part.situation);

  expect(situations.join("")).toBe(activities.join(", "));
});

test("keeps a mood label that is too long for a feeling in the text", () => {
  const moodLabel = "tired in a way that sleep does not seem to fix";

  expect(convertEntry({ moodLabel })).toMatchObject([{ text: moodLabel }]);
});

test.each([
  ["Asia/Tokyo", "2024-02-10", "06:15"],
  ["America/New_York", "2024-03-10", "02:30"],
  ["Africa/Monrovia", "1936-01-01", "23:59"],
])("keeps the date and time in %s on %s at %s", (timeZone, date, time) => {
  globalThis.setTimeZone(timeZone);

  const [registration] = convertEntry({ date, time });

  expect(getRegistrationDate(registration)).toBe(date);
  expect(getRegistrationTime(registration)).toBe(time);
});
