import { fireEvent } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { FlatList } from "react-native";

import { ROUTES } from "#constants/routes";

import { renderAtTime } from "../../support/app/renderAtTime.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { renderSharedRecords } from "../../support/connections/clientDetail.js";
import {
  getDateDaysAgo,
  getPastDate,
} from "../../support/insights/insights.js";
import { buildMoods } from "../../support/insights/moods.js";
import {
  addRegistration,
  getTexts,
  openRegistration,
  renderJournal,
  TEXT_LABEL,
} from "../../support/journal/journal.js";
import { buildRegistration } from "../../support/journal/registrations.js";

function waitForEntries(app, expectedTexts) {
  return waitUntil(() =>
    expect(getTexts(app, /^Entry/)).toEqual(expectedTexts),
  );
}

test("shows the recorded day and time, and markup as plain text", async () => {
  const text = "<img src=x> **stars** {{name}}";
  const app = await renderJournal([
    { text, occurredAt: "2025-02-09T21:15:00.000Z", utcOffsetMinutes: 540 },
    { occurredAt: "2025-02-11T06:30:00.000Z", utcOffsetMinutes: -480 },
  ]);

  expect(getTexts(app, /February 2025|^\d\d:\d\d$/)).toEqual([
    "Monday 10 February 2025",
    "22:30",
    "06:15",
  ]);
  expect(app.getByText(text)).toBeVisible();
});

test("narrows the list by date range, type and search", async () => {
  const registrations = [
    ["Entry at the café", "thought", "2025-02-10T23:59:00.000Z"],
    ["Entry at home", "thought", "2025-02-10T12:00:00.000Z"],
    ["Entry at midnight", "feeling", "2025-02-10T00:00:00.000Z"],
    ["Entry a day earlier", "thought", "2025-02-09T23:59:00.000Z"],
  ].map(([text, type, occurredAt]) => ({
    text,
    type,
    occurredAt,
    utcOffsetMinutes: 0,
  }));
  const texts = registrations.map(({ text }) => text);
  const app = await renderJournal(registrations);

  await app.press("All dates");
  await app.pickDateTime("From", "2025-02-10");
  await app.pickDateTime("Up to and including", "2025-02-10");
  await app.press("Done");
  await waitForEntries(app, texts.slice(0, 3));
  fireEvent.press(app.getByLabelText("Thought"));
  await waitForEntries(app, texts.slice(0, 2));
  await app.fill("Search registrations", "CAFE");
  await waitForEntries(app, texts.slice(0, 1));
  await app.fill("Search registrations", "beach");
  expect(await app.findByText("Nothing found")).toBeVisible();

  await app.press("Clear filters");
  await waitForEntries(app, texts);
});

test("the preset of 7 days covers today and the six days before", async () => {
  const registrations = [0, 6, 7].flatMap((dayCount) =>
    buildMoods(getPastDate(dayCount), [5], { text: `Entry ${dayCount}` }),
  );
  const app = await renderAtTime(ROUTES.JOURNAL, {
    records: { registrations },
  });

  await app.press("All dates");
  await app.press("Last 7 days");

  await waitForEntries(app, ["Entry 0", "Entry 6"]);
});

test("renders only the first rows, and none for a keystroke in the editor", async () => {
  const app = await renderJournal(
    range(40).map((index) => ({ text: `Entry ${index}` })),
  );
  const renderSpy = jest.spyOn(FlatList.prototype, "render");
  addTeardown(() => renderSpy.mockRestore());
  expect(getTexts(app, /^Entry/).length).toBeLessThan(30);
  await app.press("New registration");
  const textInput = await app.findByLabelText(TEXT_LABEL);
  renderSpy.mockClear();

  fireEvent.changeText(textInput, "a");
  fireEvent.changeText(textInput, "ab");

  expect(renderSpy).not.toHaveBeenCalled();
});

test("adds older registrations when the list reaches its end", async () => {
  const app = await renderJournal(
    range(150).map((index) => ({
      text: `Entry ${index}`,
      occurredAt: `${getDateDaysAgo(index + 2)}T12:00:00.000Z`,
    })),
  );
  const getList = () => app.UNSAFE_getByType(FlatList);
  const getOldestText = () => getList().props.data.at(-1).text;
  await app.findByText("Entry 0");
  expect(getOldestText()).not.toBe("Entry 149");

  fireEvent(getList(), "endReached");

  expect(getOldestText()).toBe("Entry 149");
});

test("shows a therapist the whole text, situation and thought record", async () => {
  const answers = {
    evidenceFor: "One late reply",
    evidenceAgainst: "Three kind ones",
    balancedThought: "She is busy",
  };
  const thoughtRecord = { ...answers, moodAfter: 9 };
  const registrations = [
    buildRegistration({ text: "Entry", situation: "At home", thoughtRecord }),
  ];

  const app = await renderSharedRecords("Registrations", { registrations });

  expect(await app.findByText("Entry")).not.toHaveProp("numberOfLines", 3);
  for (const text of ["Situation: At home", ...Object.values(answers)]) {
    expect(app.getByText(text)).toBeVisible();
  }
  expect(app.getByLabelText("Mood 9 of 10")).toBeVisible();
});

test("deletes a registration only after confirmation", async () => {
  const app = await renderJournal([{ text: "Entry" }]);
  await openRegistration(app, "Entry");
  await app.press("Delete registration");
  await app.press("Cancel");
  await app.press("Back");

  await openRegistration(app, "Entry");
  await app.press("Delete registration");
  await app.press("Delete");

  expect(await app.findByText("No registrations yet")).toBeVisible();
});

test.each([
  ["its tab is pressed again", (app) => app.openTab("Journal")],
  [
    "a new registration is saved",
    (app) => addRegistration(app, { text: "New" }),
  ],
])("scrolls to the top when %s", async (_description, runAction) => {
  const app = await renderJournal([{ text: "Entry" }]);
  const scrollSpy = jest.spyOn(
    app.UNSAFE_getByType(FlatList).instance,
    "scrollToOffset",
  );

  await runAction(app);

  await waitUntil(() =>
    expect(scrollSpy).toHaveBeenCalledWith(
      expect.objectContaining({ offset: 0 }),
    ),
  );
});

test("a row reports its layout, except while its screen is not displayed", async () => {
  const app = await renderJournal([{ text: "Entry" }]);
  const { CellRendererComponent } = app.UNSAFE_getByType(FlatList).props;
  const onLayout = jest.fn();
  const events = [0, 80].map((height) => ({
    nativeEvent: { layout: { height } },
  }));

  events.forEach(CellRendererComponent({ onLayout }).props.onLayout);

  expect(onLayout.mock.calls).toEqual([[events[1]]]);
});

test("a preview shows a hit that is deep in a long text", async () => {
  const app = await renderJournal([
    { text: `${"Some filler. ".repeat(99)}Søren called.` },
  ]);

  fireEvent.changeText(app.getByLabelText("Search registrations"), "soren");

  expect(await app.findByText(/^….{0,25}Søren called/)).toBeVisible();
});

test("Synced is a named mark without text", async () => {
  const app = await renderJournal([{ text: "Entry" }]);

  expect(app.getByLabelText("Synced")).toBeVisible();
  expect(app.queryByText("Synced")).toBeNull();
});

test("the empty Journal offers the import", async () => {
  const app = await renderJournal();

  await app.press("Import from Daylio or a backup");

  expect(await app.findByText("Choose a file")).toBeVisible();
});
