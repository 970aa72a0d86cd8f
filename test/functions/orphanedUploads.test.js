import { range } from "es-toolkit";

import { HOUR_MS } from "../../functions/src/config/durations.js";
import {
  clearDatabase,
  listAllDocuments,
  readData,
} from "./support/database.js";
import { addAttachment, addMessage } from "./support/documents.js";
import { functions } from "./support/functions.js";

const CONNECTION_ID = "connection";
const OWNER = { id: "owner" };

function addUpload({ ageHours, ...fields }) {
  const createdAt = new Date(Date.now() - ageHours * HOUR_MS);
  return addAttachment(CONNECTION_ID, OWNER, { createdAt, ...fields });
}

beforeEach(() => clearDatabase());

test("deletes an interrupted upload with its chunks", async () => {
  await addUpload({ ageHours: 25, chunks: ["QUJD", "REVG"], chunkCount: 5 });

  await functions.deleteOrphanedUploads.run();

  expect(await listAllDocuments()).toHaveLength(0);
});

test("deletes more uploads than fit in one page", async () => {
  await Promise.all(range(51).map(() => addUpload({ ageHours: 25 })));

  await functions.deleteOrphanedUploads.run();

  expect(await listAllDocuments()).toHaveLength(0);
});

test("keeps a recent upload, which can still get its message", async () => {
  const { path } = await addUpload({ ageHours: 23 });

  await functions.deleteOrphanedUploads.run();

  expect(await readData(`${path}/chunks/0`)).toBeDefined();
});

test("keeps an upload that has a message, and marks it", async () => {
  const { id, path } = await addUpload({ ageHours: 25 });
  await addMessage(CONNECTION_ID, OWNER, { attachmentId: id });

  await functions.deleteOrphanedUploads.run();

  expect((await readData(path)).hasMessage).toBe(true);
  expect(await readData(`${path}/chunks/0`)).toBeDefined();
});
