import { omit } from "es-toolkit";

import { parseSharedRecords } from "#domain/clientDetail/sharedRecords";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";

import { buildRegistration } from "../../support/journal/registrations.js";

const { registrations, tasks } = COLLECTION_DEFINITIONS;

test("upgrades an older document before validating it", () => {
  const definition = {
    ...registrations,
    defaults: { type: "thought" },
    upgradeRecord: ({ note, ...record }) => ({ text: note, ...record }),
  };
  const document = omit(buildRegistration({ note: "One" }), ["type", "text"]);

  expect(parseSharedRecords(definition, [document], {})).toMatchObject({
    records: [{ type: "thought", text: "One" }],
    malformedCount: 0,
  });
});

test("accepts a newer app's document", () => {
  const documents = [buildRegistration({ energy: 3 })];

  expect(parseSharedRecords(registrations, documents, {}).records).toHaveLength(
    1,
  );
});

test("omits a tombstone, and does not count it as malformed", () => {
  const documents = [{ id: "deleted", isDeleted: true }];

  expect(parseSharedRecords(tasks, documents, {})).toEqual({
    records: [],
    malformedCount: 0,
  });
});
