import { fireEvent } from "@testing-library/react-native";

import { TEST_ENVIRONMENT } from "../../dev/emulators/environments.js";
import { runAdminProcess } from "./adminProcess.js";
import { buildArticleFile, writeArticleDirectory } from "./articleFiles.js";
import { waitForIdleChannels } from "./channelRequests.js";

// Every client in every test pulls these, so they are few and small.
export const ARTICLES = {
  lanterns: {
    title: "Lanterns after dusk",
    category: "sleep",
    feelings: "[numb]",
    body: "Lower the wick.",
  },
  postcards: {
    title: "Postcards to a cousin",
    category: "relationships",
    feelings: "[lonely, numb]",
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
  const files = Object.entries(fieldsById).map(([id, fields]) => [
    `${id}.md`,
    buildArticleFile(fields),
  ]);
  const directory = writeArticleDirectory(Object.fromEntries(files));
  return runArticleCommand("publish", directory);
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
