import { act, fireEvent } from "@testing-library/react-native";

import { SeascapeHeader } from "#components/illustrations/SeascapeHeader";
import { ROUTES } from "#constants/routes";
import { toInstant } from "#domain/common/calendar";

import { buildSafetyPlanItem } from "../../services/sync/support/records.js";
import { OFFLINE_ACCOUNTS } from "../../support/app/offlineAccounts.js";
import { renderAtTime } from "../../support/app/renderAtTime.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { saveRegistration, TEXT_LABEL } from "../../support/journal/journal.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { buildArticle } from "../../support/library/articles.js";

const OFFER_TITLE = "Would a daily reminder help?";

async function checkIn(app, mood, feeling) {
  await app.press(`Mood ${mood} of 10`);
  await app.press(feeling);
  await app.press("Save");
  await app.findByText("Saved");
}

test("shows only today's registrations, under this hour's seascape", async () => {
  const registrations = [
    buildRegistration({
      text: "Early",
      occurredAt: toInstant("2027-02-10", "00:00"),
    }),
    buildRegistration({
      text: "Late",
      occurredAt: toInstant("2027-02-09", "23:59"),
    }),
  ];

  const app = await renderScreen(ROUTES.HOME, {
    records: { registrations },
    prepareDevice: ({ clock }) => clock.set(toInstant("2027-02-10", "19:00")),
  });

  expect(await app.findByText("Early")).toBeVisible();
  expect(app.queryByText("Late")).toBeNull();
  expect(app.UNSAFE_getByType(SeascapeHeader).props.dayPart).toBe("evening");
});

test("does not offer the daily reminder before the first registration", async () => {
  const app = await renderScreen(ROUTES.HOME);

  await app.findByText("Nothing to do today");

  expect(app.queryByText(OFFER_TITLE)).toBeNull();
});

test.each([
  ["Remind me at 20:00", /Daily reminder set/, "20:00"],
  ["No thanks", /turn it on later/, null],
])("%j ends the reminder offer", async (answer, confirmation, expectedTime) => {
  const app = await renderScreen(ROUTES.HOME, {
    records: { registrations: [buildRegistration()] },
  });
  await app.findByText(OFFER_TITLE);

  await app.press(answer);

  await app.findByText(confirmation);
  expect(app.queryByText(OFFER_TITLE)).toBeNull();
  expect(
    app.getUserServices().settings.store.getState().journalReminderTime,
  ).toBe(expectedTime);
});

test("three taps save a check-in, which Home then shows", async () => {
  const app = await renderAtTime(ROUTES.HOME);

  await checkIn(app, 8, "Calm");

  expect(app.listRecords("registrations")).toMatchObject([
    { mood: 8, feelings: ["calm"], activities: [], text: "", isPrivate: false },
  ]);
  expect(await app.findByText("Your day so far")).toBeVisible();
  expect(await app.findByText("Calm")).toBeVisible();
  expect(app.adapters.haptics.playLightImpact).toHaveBeenCalledTimes(2);
});

test("the word and the feelings follow the mood", async () => {
  const app = await renderAtTime(ROUTES.HOME);
  await app.press("Mood 4 of 10");
  expect(await app.findByText("Not great")).toBeVisible();
  expect(app.queryAllByText(/^(Calm|Happy|Grateful)$/)).toHaveLength(0);

  await app.press("Raise the mood");

  expect(await app.findByText("So-so")).toBeVisible();
  expect(app.getByText("Calm")).toBeVisible();
});

test("a mood alone is not saved", async () => {
  const app = await renderAtTime(ROUTES.HOME);
  await app.press("Mood 4 of 10");

  await app.press("Save");

  expect(
    await app.findByText("Choose a feeling or write something"),
  ).toBeVisible();
  expect(app.listRecords("registrations")).toEqual([]);
});

test("a failed save keeps the sheet and its choices", async () => {
  const app = await renderAtTime(ROUTES.HOME);
  await app.press("Mood 4 of 10");
  await app.press("Sad");
  app.adapters.keyValueStorage.beforeWrite = () =>
    Promise.reject(new Error("Disk full"));

  await app.press("Save");

  expect(await app.findByText(/could not store/)).toBeVisible();
  expect(app.getByLabelText("Sad")).toBeSelected();
});

test("an activity can be added without leaving the check-in", async () => {
  const app = await renderAtTime(ROUTES.HOME);
  await app.press("Mood 4 of 10");
  await app.press("More activities");

  await app.press("New activity");
  await app.fill("Name of the activity", "Pottery");
  await app.press("Save activity");

  expect(
    await app.findByRole("button", { name: "Pottery", selected: true }),
  ).toBeVisible();
});

test("Write more takes every choice to the editor", async () => {
  const app = await renderAtTime(ROUTES.HOME);
  await app.press("Mood 4 of 10");
  await app.press("Sad");
  await app.press("Exercise");
  await app.press("Only for me", "switch");

  await app.press("Write more");
  await app.fill(TEXT_LABEL, "A long day");
  await saveRegistration(app);

  expect(app.listRecords("registrations")).toMatchObject([
    {
      mood: 4,
      feelings: ["sad"],
      activities: ["exercise"],
      text: "A long day",
      isPrivate: true,
    },
  ]);
  expect(await app.findByText("One small step, if you like")).toBeVisible();
});

describe("the next step", () => {
  test("opens paced breathing after feeling anxious", async () => {
    const app = await renderAtTime(ROUTES.HOME);
    await checkIn(app, 4, "Anxious");

    await app.press("Breathe with the tide");

    expect(await app.findByText("Paced breathing")).toBeVisible();
  });

  test("adds a thought record to the same registration", async () => {
    const app = await renderAtTime(ROUTES.HOME);
    await checkIn(app, 4, "Sad");

    await app.press("Work through a thought");
    await app.fill("The thought", "I let her down");
    await app.press("Next");
    await app.fill("Evidence for", "I was late");
    await app.press("Close");
    await saveRegistration(app);

    expect(app.listRecords("registrations")).toMatchObject([
      {
        type: "thought",
        text: "I let her down",
        thoughtRecord: { evidenceFor: "I was late" },
      },
    ]);
  });

  test("shows the user's own What helps at a low mood", async () => {
    const item = buildSafetyPlanItem(OFFLINE_ACCOUNTS.client, {
      section: "copingStrategies",
      text: "A hot shower",
    });
    const app = await renderAtTime(ROUTES.HOME, {
      records: { safetyPlanItems: [item] },
    });

    await checkIn(app, 2, "Sad");

    expect(await app.findByText(/A hot shower/)).toBeVisible();
  });

  test("opens an article about the feeling", async () => {
    const article = buildArticle("company", {
      feelings: ["lonely"],
      body: "The body.",
    });
    const app = await renderAtTime(ROUTES.HOME, {
      records: { articles: [article] },
    });
    await checkIn(app, 4, "Lonely");

    await app.press("Something to read");

    expect(await app.findByText("The body.")).toBeVisible();
  });

  test.each([
    [
      "it is skipped",
      (app) => fireEvent.press(app.getByLabelText("Skip this step")),
    ],
    [
      "20 minutes pass",
      (app) => act(() => app.adapters.clock.advance(20 * 60_000)),
    ],
  ])("gives way to the scale when %s", async (_description, dismiss) => {
    const app = await renderAtTime(ROUTES.HOME);
    await checkIn(app, 8, "Calm");

    dismiss(app);

    expect(await app.findByText("How do you feel?")).toBeVisible();
  });
});
