import dayjs from "dayjs";

import {
  DEFAULT_ARTICLE_DIRECTORY,
  readArticles,
} from "../../admin/articles/readArticles.js";
import { publishDocuments } from "../../admin/publishing.js";
import { LOGINS } from "./logins.js";
import { seedSyncedRecords } from "./syncedRecords.js";

const BOOKMARKED_ARTICLE_IDS = [
  "awake-at-three",
  "your-first-thought-record",
  "saying-no-clearly",
  "give-worry-an-appointment",
];

export async function seedLibrary({ firestore }) {
  await publishDocuments(
    firestore.collection("articles"),
    readArticles(DEFAULT_ARTICLE_DIRECTORY),
  );

  for (const { id: userId } of [LOGINS.client, LOGINS.soloClient]) {
    const records = BOOKMARKED_ARTICLE_IDS.map((articleId, index) => ({
      id: articleId,
      userId,
      articleId,
      savedAt: dayjs().subtract(index, "week").toISOString(),
    }));
    await seedSyncedRecords(firestore, { userId, name: "bookmarks", records });
  }
}
