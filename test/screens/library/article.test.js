import { ROUTES } from "#constants/routes";

import { setDeviceLocales } from "../../support/app/localization.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { buildArticle } from "../../support/library/articles.js";
import { pressBookmark } from "../../support/library/library.js";

describe("an article's exercise", () => {
  function renderArticle(exercise) {
    return renderScreen(ROUTES.ARTICLE, {
      params: { articleId: "walk" },
      records: { articles: [buildArticle("walk", { exercise })] },
    });
  }

  test.each([
    ["thought-record", "Start a thought record", /^Step 1 of/],
    ["breathing", "Start the breathing exercise", /^In for four counts/],
    ["grounding", "Start the grounding exercise", "Five things you see"],
    ["safety-plan", "Open my safety plan", "Warning signs"],
  ])("the button of %s opens it", async (exercise, label, expectedText) => {
    const app = await renderArticle(exercise);

    await app.press(label);

    expect(await app.findByText(expectedText)).toBeVisible();
  });

  test.each([
    ["fear-ladder", "Build a fear ladder", "Facing a fear"],
    ["experiment", "Set up an experiment", "Experiment"],
    ["activity", "Plan an activity", "Activity"],
  ])(
    "the button of %s starts a task of that kind",
    async (exercise, label, expectedKind) => {
      const app = await renderArticle(exercise);

      await app.press(label);

      expect(await app.findByText(expectedKind)).toBeVisible();
    },
  );

  test.each([
    ["routine", "Set up a routine", "daily"],
    ["weekly-routine", "Plan a weekly check-in", "weekly"],
  ])("a %s needs only a title", async (exercise, label, repeat) => {
    const app = await renderArticle(exercise);
    await app.press(label);

    await app.fill("Title", "Tea by the window");
    await app.press("Save");

    await app.findByText("Task saved");
    expect(await app.listRecords("tasks")).toMatchObject([{ repeat }]);
  });

  test("an exercise that only a newer app knows has no button", async () => {
    const app = await renderArticle("juggling");

    await app.findByText(/not medical advice/);

    expect(app.queryByText(/juggling/)).toBeNull();
  });
});

describe("translations", () => {
  const MODEL_NOTE = "Uit het Engels vertaald door een AI-taalmodel.";
  const TRANSLATION = {
    title: "Lantaarns",
    summary: "Samenvatting.",
    keywords: ["schemering"],
    body: "Draai de pit lager.",
    readingMinutes: 1,
    translatedBy: "model",
  };

  function setDeviceLanguage(languageCode) {
    setDeviceLocales([{ languageCode, regionCode: "NL" }]);
  }

  function renderLibrary(fields) {
    const articles = [
      buildArticle("lanterns", {
        title: "Lanterns",
        body: "Lower the wick.",
        ...fields,
      }),
    ];
    return renderScreen(ROUTES.LIBRARY, { records: { articles } });
  }

  function renderDutchLibrary(fields) {
    setDeviceLanguage("nl");
    return renderLibrary(fields);
  }

  async function restartInDutch(app) {
    setDeviceLanguage("nl");
    const dutchApp = await app.restart();
    await dutchApp.openTab("Lezen");
    return dutchApp;
  }

  test("a Dutch keyword finds the translation, labelled as a model's", async () => {
    const app = await renderDutchLibrary({ translations: { nl: TRANSLATION } });
    await app.fill("Zoek artikelen", "schemering");
    await app.findByText("1 artikel");

    await app.press("Lantaarns");

    expect(await app.findByText(TRANSLATION.body)).toBeVisible();
    expect(app.getByText(MODEL_NOTE)).toBeVisible();
  });

  test("a person's translation has no label", async () => {
    const translations = { nl: { ...TRANSLATION, translatedBy: "person" } };
    const app = await renderDutchLibrary({ translations });

    await app.press("Lantaarns");

    await app.findByText(TRANSLATION.body);
    expect(app.queryByText(MODEL_NOTE)).toBeNull();
  });

  test("an article without translations opens in English, with a note", async () => {
    const app = await renderDutchLibrary();
    await app.findByText("1 min lezen · In het Engels");

    await app.press("Lanterns");

    expect(await app.findByText("Lower the wick.")).toBeVisible();
    expect(
      app.getByText("Dit artikel is er alleen in het Engels."),
    ).toBeVisible();
  });

  test("a bookmark holds across languages", async () => {
    const app = await renderLibrary({ translations: { nl: TRANSLATION } });
    await app.press("Lanterns");
    await pressBookmark(app, "Save for later");
    await app.findAllByLabelText("Saved for later");
    const dutchApp = await restartInDutch(app);

    await dutchApp.press("Bewaard");

    await dutchApp.findByText("1 artikel");
    expect(dutchApp.getByText("Lantaarns")).toBeVisible();
  });
});

test("an article that has not been pulled yet is not reported as removed", async () => {
  const app = await renderScreen(ROUTES.ARTICLE, {
    params: { articleId: "walk" },
    records: { articles: null },
  });

  expect(await app.findByText("Not downloaded yet")).toBeVisible();
});
