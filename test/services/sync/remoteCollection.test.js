// The same cases on both servers keep the memory one equivalent to Firestore.
import { DEFAULT_TIMEOUTS } from "#constants/timeouts";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";

import { createFirestoreServer } from "./support/firestoreServer.js";
import { createMemoryServer } from "./support/memoryServer.js";
import { buildBookmark } from "./support/records.js";

const OPTIONS = { signal: new AbortController().signal };

describe.each([
  ["Firestore", createFirestoreServer],
  ["memory", createMemoryServer],
])("a remote collection in %s", (_name, createServer) => {
  let server;
  let remote;

  const buildRecord = (id) =>
    buildBookmark(server.client, { id, articleId: id });
  const buildWrite = (id) => ({
    ...buildRecord(id),
    isDeleted: false,
    deviceId: "phone",
    saveIds: ["save"],
  });

  beforeEach(async () => {
    server = await createServer();
    await server.writeRecords("bookmarks", [..."dcba"].map(buildRecord));
    remote = server.createRemote({
      firestore: (await server.signIn()).firestore,
      timeouts: DEFAULT_TIMEOUTS,
      parentPath: `users/${server.client.id}`,
      name: "bookmarks",
      definition: COLLECTION_DEFINITIONS.bookmarks,
    });
  });

  test("returns one page after a revision, in revision order", async () => {
    expect(await remote.fetchPage(1, 2, OPTIONS)).toMatchObject([
      { id: "c", revision: 2 },
      { id: "b", revision: 3 },
    ]);
  });

  test("commits with the next revisions, and returns what it read and wrote", async () => {
    const getWrites = () => ["a", "e"].map(buildWrite);

    const result = await remote.commitBatch(["a", "e"], getWrites, OPTIONS);

    expect(result).toMatchObject({
      isRejected: false,
      baseRevision: 4,
      revision: 6,
      documents: [
        { id: "a", revision: 4 },
        { id: "a", revision: 5 },
        { id: "e", revision: 6 },
      ],
    });
  });

  test("reads again if another writer commits first", async () => {
    const interception = server.interceptNextCommit();
    const result = remote.commitBatch(["e"], () => [buildWrite("e")], OPTIONS);
    const commit = await interception;

    await server.writeRecords("bookmarks", [buildRecord("f")]);
    await commit.sendRequest();
    commit.deliverReply();

    expect(await result).toMatchObject({ baseRevision: 5, revision: 6 });
  });
});
