/** @jest-environment ./test/support/setup/timeZoneEnvironment.cjs */
import { createCandidates } from "#domain/transfer/daylio/createCandidates";
import { createImportedRegistration } from "#domain/transfer/importCandidates";
import {
  getRegistrationDate,
  getRegistrationTime,
  registrationSchema,
} from "#domain/journal/registration";

const IDS = { entryId: "id", format1EntryId: "old" };
const ENTRY = {
  date: "2024-05-30",
  time: "20:05",
  moodLabel: "good",
  activities: [],
  note: "",
};

/** Returns the registrations of an entry, and throws if one is invalid. */
function convertEntry(overrides) {
  return createCandidates({ ...ENTRY, ...overrides }, IDS).map((candidate) => {
    const registration = createImportedRegistration(candidate, {
      clientId: "client",
      moodsByLabel: new Map([[candidate.moodLabel, 5]]),
      isShared: false,
      getActivityKeys: ({ activityNames }) => activityNames,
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
  expect(createCandidates({ ...ENTRY, moodLabel }, IDS)).toMatchObject([
    { mood, feelings: [moodLabel.toLowerCase()] },
  ]);
});

test("keeps a name that is too long for an activity as the situation", () => {
  const longName = "walk ".repeat(13).trim();

  expect(convertEntry({ activities: [longName, "nap"] })).toMatchObject([
    { situation: longName, activities: ["nap"] },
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

test("keeps the activities over the limit as situations", () => {
  const activities = Array.from(
    { length: 250 },
    (_, index) => `gardening-${index}`,
  );

  const parts = convertEntry({ activities });

  expect(parts[0].activities).toEqual(activities.slice(0, 100));
  expect(parts.map(({ situation }) => situation).join("")).toBe(
    activities.slice(100).join(", "),
  );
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
