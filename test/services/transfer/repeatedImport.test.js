import { identity } from "es-toolkit";

import { activitySchema } from "#domain/activities/activities";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { markUndeleted } from "#domain/conflicts/conflictCopies";
import { countFeelings } from "#domain/journal/feelings";
import { createLocalCollection } from "#services/collections/createLocalCollection";
import {
  importFile,
  setDaylioPrivacy,
} from "#services/transfer/importRegistrations";

import { buildRegistration } from "../../support/journal/registrations.js";
import {
  buildDaylioBackup,
  buildDaylioCsv,
  buildFormat1Import,
} from "../../support/transfer/daylio.js";
import { pickFile } from "../../support/transfer/pickFile.js";
import { createTestStorage } from "../collections/testStorage.js";

async function createJournal(records = []) {
  const { storage } = createTestStorage();
  const [activities, registrations] = ["activities", "registrations"].map(
    (name) =>
      createLocalCollection({
        storage,
        name,
        definition: COLLECTION_DEFINITIONS[name],
      }),
  );
  const services = {
    userId: "client",
    collections: { activities, registrations },
  };
  await registrations.load();
  await registrations.saveMany(records);
  const findRecord = (text) =>
    registrations.getRecords().find((record) => record.text === text);

  return {
    activities,
    registrations,
    findRecord,
    importContent: async (content) =>
      importFile(services, await pickFile(content), {
        moodsByLabel: new Map([["goed", 8]]),
        isShared: false,
        getActivityLabel: identity,
      }),
    editRecord: (text, changes) =>
      registrations.save({
        ...findRecord(text),
        ...changes,
        updatedAt: new Date().toISOString(),
      }),
    setPrivacy: (isPrivate) => setDaylioPrivacy(services, isPrivate),
    listTexts: (isIncluded = () => true) =>
      registrations
        .getRecords()
        .filter(isIncluded)
        .map(({ text }) => text)
        .sort(),
  };
}

// Its mood label differs from the backup's, so no id is equal.
const buildDutchCsv = (notes) =>
  buildDaylioCsv(notes.map((note) => ({ note, mood: "goed" })));
const buildBackup = (notes) =>
  buildDaylioBackup(notes.map((note) => ({ note })));

test("maps a name to a starter, and creates an own activity once", async () => {
  const journal = await createJournal();

  await journal.importContent(
    buildDaylioCsv([{ note: "One", activities: "Friends | choir" }]),
  );
  await journal.importContent(
    buildDaylioCsv([{ time: "21:00", activities: "Choir" }]),
  );

  const records = journal.activities.getRecords();
  expect(records).toMatchObject([{ name: "choir" }]);
  expect(journal.findRecord("One")).toMatchObject({
    activities: ["friends", records[0].id],
    situation: null,
  });
});

describe("the id of an imported activity", () => {
  async function importChoir(note) {
    const journal = await createJournal();
    await journal.importContent(
      buildDaylioCsv([{ note, activities: "choir" }]),
    );
    return activitySchema.parse(journal.activities.getRecords()[0]).id;
  }

  test("is equal on two devices that import the same file", async () => {
    expect(await importChoir("One")).toBe(await importChoir("One"));
  });

  test("does not follow from its name alone", async () => {
    expect(await importChoir("One")).not.toBe(await importChoir("Two"));
  });
});

test("a JSON export brings the names of own activities", async () => {
  const id = "7b0c8d52-55a1-4a0e-9c57-0d3f6a1e2b44";
  const journal = await createJournal();

  await journal.importContent(
    JSON.stringify({
      format: "tidenote-export",
      version: 1,
      activities: [{ id, name: "Choir", isHidden: false }],
      registrations: [
        buildRegistration({ text: "One", activities: ["work", id] }),
      ],
    }),
  );

  const [starterKey, ownKey] = journal.findRecord("One").activities;
  expect(starterKey).toBe("work");
  expect(journal.activities.getRecord(ownKey).name).toBe("Choir");
});

describe.each([
  ["a CSV, then a backup", buildDutchCsv, buildBackup],
  ["a backup, then a CSV", buildBackup, buildDutchCsv],
])("%s", (_, buildFirst, buildSecond) => {
  test("adds only the further entry of a minute", async () => {
    const journal = await createJournal();

    await journal.importContent(buildFirst(["One", "Two"]));
    await journal.importContent(buildSecond(["Three", "Two", "One"]));

    expect(journal.listTexts()).toEqual(["One", "Three", "Two"]);
  });

  test("restores no deleted entry, and repeats no moved one", async () => {
    const journal = await createJournal();
    await journal.importContent(buildFirst(["One", "Two"]));
    await journal.registrations.remove(journal.findRecord("One").id);
    await journal.editRecord("Two", {
      text: "Moved",
      occurredAt: "2024-01-01T10:00:00.000Z",
    });

    await journal.importContent(buildSecond(["One", "Two"]));

    expect(journal.listTexts()).toEqual(["Moved"]);
  });
});

test.each([
  [
    "CSV",
    (notes) =>
      buildDaylioCsv(notes.map((note) => ({ note, activities: "friends" }))),
  ],
  [
    "backup",
    (notes) =>
      buildDaylioBackup(notes.map((note) => ({ note, tags: [0], mood: 6 }))),
  ],
])(
  "a %s gives activities to the unedited entries of a format 1 import",
  async (_, buildFile) => {
    const notes = ["One", "Two", "Edited"];
    const journal = await createJournal(notes.map(buildFormat1Import));
    const edited = await journal.editRecord("Edited", { mood: 3 });

    await journal.importContent(buildFile(notes));

    expect(journal.listTexts()).toHaveLength(3);
    expect(journal.findRecord("One")).toMatchObject({
      activities: ["friends"],
      situation: null,
      isPrivate: true,
    });
    expect(journal.findRecord("Edited")).toEqual(edited);
  },
);

describe("a journal with old and new imports", () => {
  const isShared = ({ isPrivate }) => !isPrivate;
  let journal;

  beforeEach(async () => {
    journal = await createJournal([
      ...["Old", "Older"].map(buildFormat1Import),
      buildRegistration({ text: "Own private", isPrivate: true }),
      buildRegistration({ text: "Own shared", feelings: ["good"] }),
    ]);
    await journal.importContent(
      buildDaylioBackup([
        { note: "New", day: 1, mood: 6 },
        { note: "Edited", day: 2 },
      ]),
    );
  });

  test("sharing skips edited entries and the user's own", async () => {
    await journal.editRecord("Edited", { mood: 3 });

    await journal.setPrivacy(false);

    expect(journal.listTexts(isShared)).toEqual([
      "New",
      "Old",
      "Older",
      "Own shared",
    ]);
  });

  test("sharing skips an entry that returned after its deletion", async () => {
    await journal.registrations.save(markUndeleted(journal.findRecord("New")));

    await journal.setPrivacy(false);

    expect(journal.findRecord("New").isPrivate).toBe(true);
  });

  test("counts a typed feeling that replaced the mood label", async () => {
    await journal.editRecord("Edited", { feelings: ["homesick"] });

    expect(countFeelings(journal.registrations.getRecords())).toContainEqual({
      feeling: "homesick",
      count: 1,
    });
  });

  test("making it private includes edited entries", async () => {
    await journal.setPrivacy(false);
    await journal.editRecord("Edited", { mood: 3 });

    await journal.setPrivacy(true);

    expect(journal.listTexts(isShared)).toEqual(["Own shared"]);
  });

  test.each([[["good", "calm"]], [["calm"]]])(
    "ranks no mood label, also after an edit to %j",
    async (feelings) => {
      await journal.editRecord("Edited", { feelings });

      expect(countFeelings(journal.registrations.getRecords())).toEqual([
        { feeling: "calm", count: 1 },
        { feeling: "good", count: 1 },
      ]);
    },
  );
});
