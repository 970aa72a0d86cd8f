/** @jest-environment ./test/support/setup/timeZoneEnvironment.cjs */
import {
  getRegistrationDate,
  getRegistrationTime,
  registrationSchema,
} from "#domain/journal/registration";
import {
  createBlankRegistration,
  createRegistrationFormSchema,
  getFormValues,
} from "#domain/journal/registrationForm";

import { buildRegistration } from "../../support/journal/registrations.js";

const NOW = "2027-04-01T12:00:30.000Z";
const LABELS = { tired: "Moe", irritated: "Geïrriteerd" };
const ANSWERS = {
  evidenceFor: "",
  evidenceAgainst: "She called last week.",
  balancedThought: "",
  moodAfter: null,
};

function parseForm(
  changes,
  original = buildRegistration({ occurredAt: NOW }),
  now = NOW,
) {
  const { data, error } = createRegistrationFormSchema({
    original,
    getNow: () => now,
    getFeelingLabel: (feeling) => LABELS[feeling] ?? feeling,
  }).safeParse({ ...getFormValues(original), ...changes });
  const errors = (error?.issues ?? []).map(({ path, message }) => [
    path.join("."),
    message.replace("journal:errors.", ""),
  ]);
  return { registration: data, errors: Object.fromEntries(errors) };
}

function submitRegistrationAt(now) {
  const blank = createBlankRegistration({ id: "id", clientId: "client", now });
  return parseForm({ mood: "5", text: "Hello" }, blank, now).registration;
}

test("produces exactly the stored fields, shared by default", () => {
  const registration = submitRegistrationAt(NOW);

  expect(registration).toStrictEqual(registrationSchema.parse(registration));
  expect(registration).toMatchObject({ occurredAt: NOW, isPrivate: false });
});

test.each(["11", "0", "7.5", "7,5", "-1", "", "seven"])(
  "refuses the mood %j",
  (mood) => {
    expect(parseForm({ mood }).errors).toEqual({ mood: "mood" });
  },
);

test.each([
  ["1", 1],
  ["10", 10],
  [" 07 ", 7],
])("reads the mood %j as %i", (mood, expectedMood) => {
  expect(parseForm({ mood }).registration.mood).toBe(expectedMood);
});

test("refuses text of only spaces without a feeling", () => {
  expect(parseForm({ text: " \n " }).errors).toEqual({ content: "empty" });
});

test("accepts blank text and a blank situation with a feeling", () => {
  const changes = { text: " ", situation: " ", feelings: ["calm"] };

  expect(parseForm(changes).registration).toMatchObject({
    text: "",
    situation: null,
  });
});

test.each([
  ["text", 5000, "textTooLong"],
  ["situation", 1000, "situationTooLong"],
])("limits %s to %i UTF-16 code units", (name, maxLength, expectedError) => {
  const text = "🌊".repeat(maxLength / 2);

  expect(parseForm({ [name]: ` ${text} ` }).registration[name]).toBe(text);
  expect(parseForm({ [name]: `${text}a` }).errors).toEqual({
    [name]: expectedError,
  });
});

test("reports every invalid field at once", () => {
  const { errors } = parseForm({
    mood: "",
    text: "",
    situation: "a".repeat(1001),
    timestamp: { date: "2027-04-03", time: "12:00" },
  });

  expect(Object.keys(errors).sort()).toEqual([
    "content",
    "mood",
    "situation",
    "timestamp",
  ]);
});

describe("feelings", () => {
  test.each([
    [[], "Tired, tired ", ["tired"]],
    [["tired"], " MOE", ["tired"]],
    [[], "geirriteerd", ["irritated"]],
    [["calm"], "On  edge,,", ["calm", "on edge"]],
  ])("merges %j with the typed %j", (feelings, typedFeelings, expected) => {
    const { registration } = parseForm({ feelings, typedFeelings, text: "" });

    expect(registration.feelings).toEqual(expected);
  });

  test.each([
    ["tooManyFeelings", [..."abcdefghijklmnopqrstu"].join(",")],
    ["feelingTooLong", "a".repeat(41)],
  ])("reports %s", (expectedError, typedFeelings) => {
    expect(parseForm({ typedFeelings }).errors).toEqual({
      feelings: expectedError,
    });
  });
});

describe("timestamp", () => {
  test.each([
    ["tomorrow", "2027-04-02", "08:00"],
    ["in the next minute", "2027-04-01", "12:01"],
  ])("refuses one %s", (description, date, time) => {
    globalThis.setTimeZone("UTC");

    expect(parseForm({ timestamp: { date, time } }).errors).toEqual({
      timestamp: "future",
    });
  });

  test("accepts an unchanged one from a clock that was ahead", () => {
    const original = buildRegistration({
      occurredAt: "2027-04-01T13:00:00.000Z",
    });

    expect(parseForm({ text: "Edited" }, original).errors).toEqual({});
  });

  test("is 10 February when saved at 06:15 that day in Tokyo", () => {
    globalThis.setTimeZone("Asia/Tokyo");

    const registration = submitRegistrationAt("2027-02-09T21:15:00.000Z");

    expect(getRegistrationDate(registration)).toBe("2027-02-10");
    expect(getRegistrationTime(registration)).toBe("06:15");
  });

  test.each(["22:30", "21:00"])(
    "stays in Los Angeles time when saved as %s in Berlin",
    (time) => {
      globalThis.setTimeZone("America/Los_Angeles");
      const original = {
        ...submitRegistrationAt("2027-02-11T06:30:00.000Z"),
        revision: 1,
      };
      globalThis.setTimeZone("Europe/Berlin");
      const timestamp = { date: "2027-02-10", time };

      const { registration } = parseForm({ timestamp }, original);

      expect(getFormValues(registration).timestamp).toEqual(timestamp);
      expect(registration.utcOffsetMinutes).toBe(-480);
    },
  );

  test("takes the earlier offset when moved across a clock change", () => {
    globalThis.setTimeZone("Europe/Berlin");
    const timestamp = { date: "2027-03-01", time: "09:00" };

    expect(parseForm({ timestamp }).registration).toMatchObject({
      occurredAt: "2027-03-01T08:00:00.000Z",
      utcOffsetMinutes: 60,
    });
  });
});

describe("thought record", () => {
  test("is null without an answer", () => {
    const thoughtRecord = { ...ANSWERS, evidenceAgainst: " " };

    expect(parseForm({ thoughtRecord }).registration.thoughtRecord).toBeNull();
  });

  test("keeps its answers when the type changes", () => {
    const original = buildRegistration({
      type: "thought",
      thoughtRecord: ANSWERS,
    });

    const { registration } = parseForm({ type: "behaviour" }, original);

    expect(registration.thoughtRecord).toEqual(ANSWERS);
  });

  test("refuses an answer of 2,001 characters", () => {
    const thoughtRecord = { ...ANSWERS, evidenceFor: "a".repeat(2001) };

    expect(parseForm({ thoughtRecord }).errors).toEqual({
      thoughtRecord: "thoughtRecord",
    });
  });
});
