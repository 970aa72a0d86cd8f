import { act, fireEvent } from "@testing-library/react-native";

import { addDays, toDeviceDate } from "#domain/common/calendar";

import {
  renderJournal,
  renderRegistrationEditor,
  saveRegistration,
  startRegistration,
  TEXT_LABEL,
  waitForTextRemoval,
} from "../../support/journal/journal.js";

async function saveAndListRecords(app) {
  await saveRegistration(app);
  return app.listRecords("registrations");
}

test("saves every field", async () => {
  const app = await renderRegistrationEditor({
    mood: "3",
    text: " I ruin everything ",
  });

  await app.press("Thought", "radio");
  await app.fill("Situation (optional)", "At work");
  await app.pickDateTime("Date", "2025-02-10");
  await app.pickDateTime("Time", "06:15");
  await app.press("Only for me", "switch");

  expect(await saveAndListRecords(app)).toMatchObject([
    {
      type: "thought",
      mood: 3,
      text: "I ruin everything",
      situation: "At work",
      occurredAt: new Date("2025-02-10T06:15").toISOString(),
      isPrivate: true,
    },
  ]);
});

test("saves the user's own feelings, also one that was only typed", async () => {
  const app = await renderRegistrationEditor({ text: "Entry" });

  await app.press("Add your own");
  await app.fill("Your own feeling", "Wistful");
  await app.press("Add feeling");
  await app.fill("Your own feeling", "tired ");

  expect(await saveAndListRecords(app)).toMatchObject([
    { feelings: ["wistful", "tired"] },
  ]);
});

test("offers a thought record only for a thought", async () => {
  const app = await renderRegistrationEditor({ text: "I ruin everything" });
  expect(app.queryByText("Work through this thought")).toBeNull();

  await app.press("Thought", "radio");

  expect(await app.findByText("Work through this thought")).toBeVisible();
});

describe("validation", () => {
  const LONG_TEXT = "a".repeat(5001);
  const pickFutureDate = (app) =>
    app.pickDateTime("Date", addDays(toDeviceDate(new Date()), 2));

  test("blocks a text that is too long, without truncating it", async () => {
    const app = await renderRegistrationEditor({ text: LONG_TEXT });

    await app.press("Save");

    expect(
      await app.findByText(/This text has 5,001 characters/),
    ).toBeVisible();
    expect(app.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(LONG_TEXT);
  });

  test("blocks a date in the future", async () => {
    const app = await renderRegistrationEditor({ text: "Entry" });
    await pickFutureDate(app);

    await app.press("Save");

    expect(await app.findByText(/This is in the future/)).toBeVisible();
  });

  test("asks for a feeling or a text after a mood alone, until one is given", async () => {
    const app = await renderRegistrationEditor({ text: "" });

    await app.press("Save");

    expect(
      await app.findByText("Choose a feeling or write something"),
    ).toBeVisible();
    expect(app.queryByText(/Check: /)).toBeNull();
    await app.press("Calm");
    expect(await saveAndListRecords(app)).toHaveLength(1);
  });

  test("lists every invalid field", async () => {
    const app = await renderRegistrationEditor({ text: LONG_TEXT });
    await pickFutureDate(app);

    await app.press("Save");

    expect(await app.findByText(/Check: text, date and time/)).toBeVisible();
  });

  test("reports a blank text as it is typed, after a blocked save", async () => {
    const app = await renderRegistrationEditor({ text: LONG_TEXT });
    await app.press("Save");
    await app.findByText(/This text has 5,001 characters/);

    await app.fill(TEXT_LABEL, "   ");

    expect(
      await app.findByText("Choose a feeling or write something"),
    ).toBeVisible();
  });
});

test("saves one registration after a double tap on Save", async () => {
  const app = await renderJournal();
  await startRegistration(app, { text: "Only once" });
  const saveButton = app.getByLabelText("Save");

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitForTextRemoval(app, TEXT_LABEL);
  expect(await app.findAllByText("Only once")).toHaveLength(1);
  expect(app.listRecords("registrations")).toHaveLength(1);
});

test("keeps the text when the storage write throws", async () => {
  const app = await renderJournal();
  const { keyValueStorage } = app.adapters;
  keyValueStorage.beforeWrite = () => Promise.reject(new Error("Disk full"));
  await startRegistration(app, { text: "Do not lose this" });

  await app.press("Save");

  expect(await app.findByText(/could not store/)).toBeVisible();
  keyValueStorage.beforeWrite = null;
  await saveRegistration(app);
  expect(await app.findByText("Do not lose this")).toBeVisible();
});

describe("a new registration that was started on Friday", () => {
  const FRIDAY = new Date("2027-02-05T21:00").toISOString();
  const MONDAY = new Date("2027-02-08T09:30").toISOString();

  function startOnFriday() {
    return renderRegistrationEditor(
      { text: "Half a thought" },
      { prepareDevice: ({ clock }) => clock.set(FRIDAY) },
    );
  }

  async function resumeOnMonday(app) {
    await app.press("Back");
    act(() => app.adapters.clock.set(MONDAY));
    await app.press("New registration");
    await app.findByDisplayValue("Half a thought");
  }

  test("is dated Monday when its draft is saved on Monday", async () => {
    const app = await startOnFriday();

    await resumeOnMonday(app);

    expect(await saveAndListRecords(app)).toMatchObject([
      { occurredAt: MONDAY },
    ]);
  });

  test("shows and saves Monday when its editor stayed open", async () => {
    const app = await startOnFriday();

    act(() => app.adapters.clock.set(MONDAY));

    expect(await app.findByText("09:30")).toBeVisible();
    expect(await saveAndListRecords(app)).toMatchObject([
      { occurredAt: MONDAY },
    ]);
  });

  test("stays on Friday if the user picked that date", async () => {
    const app = await startOnFriday();
    await app.pickDateTime("Date", "2027-02-05");

    await resumeOnMonday(app);

    expect(await saveAndListRecords(app)).toMatchObject([
      { occurredAt: FRIDAY },
    ]);
  });
});
