import { countBy, range } from "es-toolkit";

import { createId } from "#domain/common/ids";
import { createLocalCollection } from "#services/collections/createLocalCollection";
import { getShardIndex } from "#services/collections/getShardIndex";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";

import { createCoreAdapters } from "../../support/app/testDevice.js";
import { countWrittenBytes, createTestStorage } from "./testStorage.js";

test("keeps the shard index of an id, which stored data depends on", () => {
  expect(getShardIndex("6344606d-2652-41f0-bb61-0bcdcab166ed", 256)).toBe(41);
});

test("writes under a hundredth of a 10,000-record journal for one save", async () => {
  const { storage, keyValueStorage } = createTestStorage();
  const { shardCount } = COLLECTION_DEFINITIONS.registrations;
  const journal = createLocalCollection({
    ...createCoreAdapters(),
    storage,
    name: "journal",
    definition: { shardCount },
  });
  const records = range(10_000).map(() => ({ id: createId(), text: "One" }));

  const journalBytes = await countWrittenBytes(keyValueStorage, () =>
    journal.saveMany(records),
  );
  const saveBytes = await countWrittenBytes(keyValueStorage, () =>
    journal.save(records[0]),
  );

  expect(saveBytes * 100).toBeLessThan(journalBytes);
});

test("writes each shard once in a saveMany", async () => {
  const { storage, keyValueStorage } = createTestStorage();
  const notes = createLocalCollection({
    ...createCoreAdapters(),
    storage,
    name: "notes",
    definition: { shardCount: 8 },
  });
  keyValueStorage.beforeWrite = jest.fn();

  await notes.saveMany(range(1000).map((index) => ({ id: `note-${index}` })));

  expect(keyValueStorage.beforeWrite).toHaveBeenCalledTimes(8);
});

test("puts at most 40 of 1,000 articles with similar ids in one shard", () => {
  const { shardCount } = COLLECTION_DEFINITIONS.articles;

  const countsByShard = countBy(range(1000), (index) =>
    getShardIndex(`how-sleep-works-${index}`, shardCount),
  );

  expect(Math.max(...Object.values(countsByShard))).toBeLessThanOrEqual(40);
});
