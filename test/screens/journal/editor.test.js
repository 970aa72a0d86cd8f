import { fireEvent } from "@testing-library/react-native";

import { addDays, toDeviceDate } from "#domain/calendar";

import {
  launchJournal,
  openRegistration,
  readRegistrations,
  saveRegistration,
  startRegistration,
  TEXT_LABEL,
} from "../../support/journal.js";

async function saveAndReadDocuments({ app, client }) {
  await saveRegistration(app);
  await app.openTab("Journal");
  await app.findByText("Synced");
  return readRegistrations(client);
}

test("records a mood from Home in three taps", async () => {
  const { app, client } = await launchJournal();
  await app.openTab("Home");

  await app.press("Mood 8 of 10");
  await app.press("Calm");

  expect(await saveAndReadDocuments({ app, client })).toMatchObject([
    { mood: 8, feelings: ["calm"], text: "", isPrivate: false },
  ]);
});

test("saves every field and a thought record with a skipped step", async () => {
  const { app, client } = await launchJournal();
  await startRegistration(app, { mood: "3", text: " I ruin everything " });
  expect(app.queryByText("Work through this thought")).toBeNull();

  await app.press("Thought", "radio");
  await app.press("Add your own");
  await app.fill("Your own feeling", "Wistful");
  await app.press("Add feeling");
  await app.fill("Your own feeling", "tired ");
  await app.fill("Situation (optional)", "At work");
  await app.pickDateTime("Date", "2025-02-10");
  await app.pickDateTime("Time", "06:15");
  await app.press("Only for me", "switch");
  await app.press("Work through this thought");
  await app.fill("Evidence for", "I missed a deadline");
  await app.press("Next");
  await app.press("Next");
  await app.fill("A more balanced thought", "It was one deadline");
  await app.press("Next");
  fireEvent.press(app.getAllByLabelText("Mood 6 of 10").at(-1));
  await app.press("Done");

  expect(await saveAndReadDocuments({ app, client })).toMatchObject([
    {
      type: "thought",
      mood: 3,
      feelings: ["wistful", "tired"],
      text: "I ruin everything",
      situation: "At work",
      occurredAt: new Date("2025-02-10T06:15").toISOString(),
      isPrivate: true,
      thoughtRecord: {
        evidenceFor: "I missed a deadline",
        evidenceAgainst: "",
        balancedThought: "It was one deadline",
        moodAfter: 6,
      },
    },
  ]);
});

test("blocks invalid input with its cause, and cuts no text", async () => {
  const { app } = await launchJournal();
  const longText = "a".repeat(5001);
  await startRegistration(app, { text: longText });
  await app.pickDateTime("Date", addDays(toDeviceDate(new Date()), 1));

  await app.press("Save");

  expect(await app.findByText(/This text has 5,001 characters/)).toBeVisible();
  expect(app.getByText(/This is in the future/)).toBeVisible();
  expect(app.getByText(/Check: text, date and time/)).toBeVisible();
  expect(app.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(longText);
  await app.fill(TEXT_LABEL, "   ");
  expect(await app.findByText(/Write a few words, or choose/)).toBeVisible();
});

test("saves one registration after a double tap on Save", async () => {
  const { app, client } = await launchJournal();
  await startRegistration(app, { text: "Only once" });
  const saveButton = app.getByLabelText("Save");

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await app.findByText("Synced");
  expect(app.getAllByText("Only once")).toHaveLength(1);
  expect(await readRegistrations(client)).toHaveLength(1);
});

test("keeps the text when the storage write throws", async () => {
  const { app } = await launchJournal();
  const { keyValueStorage } = app.adapters;
  keyValueStorage.beforeWrite = () => Promise.reject(new Error("Disk full"));
  await startRegistration(app, { text: "Do not lose this" });

  await app.press("Save");

  expect(await app.findByText(/could not store/)).toBeVisible();
  keyValueStorage.beforeWrite = null;
  await saveRegistration(app);
  expect(await app.findByText("Do not lose this")).toBeVisible();
});

describe("drafts", () => {
  test("Back says so when the draft could not be stored", async () => {
    const { app } = await launchJournal();
    app.adapters.keyValueStorage.beforeWrite = () =>
      Promise.reject(new Error("Disk full"));
    await startRegistration(app, { text: "Half a thought" });

    await app.press("Back");

    expect(await app.findByText(/cannot store the draft/)).toBeVisible();
  });

  test("a draft survives the Crisis link, Back and a restart, and is no entry", async () => {
    const { app } = await launchJournal();
    await startRegistration(app, { text: "Half a thought" });

    await app.press("Need help now?");
    await app.findByText(/do not use this app alone/);
    await app.press("Back");
    await app.findByDisplayValue("Half a thought");
    await app.press("Back");
    expect(await app.findByText("No registrations yet")).toBeVisible();
    expect(app.getByText(/Kept as a draft/)).toBeVisible();
    const restartedApp = await app.restart();
    await restartedApp.press("New registration");

    expect(
      await restartedApp.findByDisplayValue("Half a thought"),
    ).toBeVisible();
  });

  test("a mood recorded from Home leaves an existing draft unchanged", async () => {
    const { app } = await launchJournal();
    await startRegistration(app, { mood: "2", text: "Half a thought" });
    await app.press("Back");
    await app.openTab("Home");

    await app.press("Mood 8 of 10");
    await app.press("Calm");
    await saveRegistration(app);

    await app.press("Continue draft");
    expect(await app.findByDisplayValue("Half a thought")).toBeVisible();
    expect(app.getByLabelText("Mood")).toHaveDisplayValue("2");
  });

  test("an editor opened from Home's scale offers the existing draft", async () => {
    const { app } = await launchJournal();
    await startRegistration(app, { text: "Half a thought" });
    await app.press("Back");
    await app.openTab("Home");
    await app.press("Mood 8 of 10");
    await app.findByLabelText(TEXT_LABEL);

    await app.press("Continue draft");

    expect(await app.findByDisplayValue("Half a thought")).toBeVisible();
    await saveRegistration(app);
    expect(app.queryByText("Continue draft")).toBeNull();
  });

  test("discarding the draft of an edit restores the saved text", async () => {
    const { app } = await launchJournal({
      registrations: [{ text: "Saved text" }],
    });
    await openRegistration(app, "Saved text");
    await app.fill(TEXT_LABEL, "Unsaved text");
    await app.press("Back");
    await openRegistration(app, "Saved text");
    expect(app.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("Unsaved text");

    await app.press("Discard draft");
    await app.press("Discard");

    expect(await app.findByDisplayValue("Saved text")).toBeVisible();
    expect(app.queryByText("Discard draft")).toBeNull();
  });
});
