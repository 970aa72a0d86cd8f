import { fireEvent } from "@testing-library/react-native";
import { doc, runTransaction } from "firebase/firestore/lite";

import { TEST_ENVIRONMENT } from "../../../dev/emulators/environments.js";
import { runAdminProcess } from "../admin/adminProcess.js";
import {
  buildArticleFile,
  writeArticleDirectory,
} from "../admin/articleFiles.js";
import { renderScreen } from "../app/renderScreen.jsx";
import { adminFirestore, readDocument } from "../firebase/adminFirestore.js";
import { waitForIdleChannels } from "../firebase/channelRequests.js";
import { buildArticle } from "./articles.js";

// Every client in every test pulls these, so they are few and small.
export const ARTICLES = {
  lanterns: {
    title: "Lanterns after dusk",
    category: "sleep",
    feelings: ["numb"],
    body: "Lower the wick.",
  },
  postcards: {
    title: "Postcards to a cousin",
    category: "relationships",
    feelings: ["lonely", "numb"],
    body: "Buy one stamp.",
  },
};

export async function runArticleCommand(...commandArguments) {
  await waitForIdleChannels();
  const target = ["--project", TEST_ENVIRONMENT.projectId];
  return runAdminProcess(...target, "articles", ...commandArguments);
}

/** Publishes to the shared test project, through the back office. */
export function publishTestArticles(fieldsById) {
  const files = Object.entries(fieldsById).map(
    ([id, { feelings = [], ...fields }]) => [
      `${id}.md`,
      buildArticleFile({ ...fields, feelings: JSON.stringify(feelings) }),
    ],
  );
  const directory = writeArticleDirectory(Object.fromEntries(files));
  return runArticleCommand("publish", directory);
}

/** Writes `article` to the shared test project, without a back office process. */
export async function writeArticle(article) {
  const counterRef = doc(adminFirestore, "syncCounters/articles");
  await waitForIdleChannels();
  await runTransaction(adminFirestore, async (transaction) => {
    const counter = await transaction.get(counterRef);
    const revision = (counter.get("revision") ?? 0) + 1;
    transaction.set(doc(adminFirestore, "articles", article.id), {
      isDeleted: false,
      ...article,
      revision,
    });
    transaction.set(counterRef, { revision });
  });
}

/** Writes `ARTICLES[id]` unless it exists, because each write makes every client pull. */
export async function ensureArticle(id) {
  if (!(await readDocument(`articles/${id}`))) {
    await writeArticle(buildArticle(id, ARTICLES[id]));
  }
}

/** Renders `routeName` on a phone that has pulled ARTICLES. */
export function renderWithArticles(routeName, { records, ...options } = {}) {
  const articles = Object.entries(ARTICLES).map(([id, fields]) =>
    buildArticle(id, fields),
  );
  return renderScreen(routeName, {
    ...options,
    records: { articles, ...records },
  });
}

/** Searches the Library, and resolves once the results show. */
export async function searchLibrary(app, searchText) {
  await app.openTab("Library");
  await app.fill("Search articles", searchText);
  await app.findByText(/^\d+ articles?$/);
}

export async function openArticle(app, { title }) {
  await searchLibrary(app, title);
  await app.press(title);
  await app.findByText(/not medical advice/);
}

/** Presses the first of the reader's two bookmark buttons. */
export async function pressBookmark(app, label) {
  const [button] = await app.findAllByLabelText(label);
  await waitForIdleChannels();
  fireEvent.press(button);
}
