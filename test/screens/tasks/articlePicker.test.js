import { fireEvent } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { ROUTES } from "#constants/routes";
import { EMPTY_TASK_VALUES } from "#domain/tasks/task";

import { renderScreen } from "../../support/app/renderScreen.jsx";
import { buildArticle } from "../../support/library/articles.js";

async function openArticlePicker(articles) {
  const app = await renderScreen(ROUTES.ASSIGN_TASK, {
    role: "therapist",
    params: { initialValues: { ...EMPTY_TASK_VALUES, kind: "article" } },
    records: { articles },
  });
  await app.press("Article to read");
  return app;
}

test("Show more lists the articles after the first 100", async () => {
  const app = await openArticlePicker([
    buildArticle("zest", { title: "Zest" }),
    ...range(100).map((index) => buildArticle(`article-${index}`)),
  ]);
  const showMoreButton = await app.findByText("Show more");
  expect(app.queryByText("Zest")).toBeNull();

  fireEvent.press(showMoreButton);

  expect(await app.findByText("Zest")).toBeVisible();
  expect(app.queryByText("Show more")).toBeNull();
});

test("says that the articles need a connection before their first pull", async () => {
  const app = await openArticlePicker(null);

  expect(
    await app.findByText(
      "Go online once. After that, you can read every article without a connection.",
    ),
  ).toBeVisible();
});
