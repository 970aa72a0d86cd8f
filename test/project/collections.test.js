// Each test's name is a step of docs/extending.md.
import { readFileSync } from "node:fs";

import { difference } from "es-toolkit";
import { deleteApp, initializeApp } from "firebase-admin/app";

import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";

import { getExportSources } from "../../functions/src/transfer/exportSources.js";
import { OWN_COLLECTION_NAMES } from "../support/common/ownCollections.js";
import {
  formatCounterGrant,
  getRuleList,
  getRuleText,
  listCounterGrants,
} from "./support/parseRules.js";

const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));

const { indexes, fieldOverrides } = readJson("firestore.indexes.json");
const FORMAT_1_DOCUMENTS = readJson(
  "test/fixtures/format1/serverDocuments.json",
);

const getRequiredKeys = (name) =>
  getRuleList(name, /isRecord\(data, (\[[^\]]*\])/);
const getOptionalKeys = (name) =>
  getRuleList(name, /isRecord\(data, \[[^\]]*\],\s*(\[[^\]]*\])/);

describe.each(OWN_COLLECTION_NAMES)("%s", (name) => {
  const definition = COLLECTION_DEFINITIONS[name];
  const { fields, defaults = {}, tombstoneFields = [] } = definition;

  test("definition: has shardCount, fields and merge", () => {
    expect(definition).toMatchObject({
      shardCount: expect.any(Number),
      fields: expect.arrayContaining(["id"]),
      merge: expect.any(Object),
    });
  });

  test("definition: merge unshares the copy of a record that can be shared", () => {
    const { privateValues, markCopy } = definition.merge;

    expect(Boolean(privateValues ?? markCopy) || !definition.isShared).toBe(
      true,
    );
  });

  test("definition: has a default for each optional key of the rules", () => {
    expect(difference(getOptionalKeys(name), Object.keys(defaults))).toEqual(
      [],
    );
  });

  test("definition: has isShared and therapistRead if the rules let a therapist query it", () => {
    const isReadable = /allow (read|list):[^;]*isActiveTherapistOf/.test(
      getRuleText(name, /([^]+)/),
    );

    expect("isShared" in definition).toBe(isReadable);
    expect("therapistRead" in definition).toBe(isReadable);
  });

  test("firestore.rules: has a block that calls canPush with its name", () => {
    expect(getRuleText(name, /canPush\([\w.]+, '(\w+)'/)).toBe(name);
  });

  test("firestore.rules: its block ends with the grant of its counter", () => {
    expect(listCounterGrants()).toContain(formatCounterGrant(name));
  });

  test("firestore.rules: isRecord lists the definition's fields", () => {
    const keys = ["id", ...getRequiredKeys(name), ...getOptionalKeys(name)];

    expect(new Set(keys)).toEqual(new Set(fields));
  });

  test("firestore.rules: a field that release 1.0.0 does not write is optional", () => {
    const missingKeys = Object.entries(FORMAT_1_DOCUMENTS)
      .filter(([path]) => path.split("/").at(-2) === name)
      .filter(([, document]) => !document.isDeleted.booleanValue)
      .flatMap(([, document]) =>
        difference(getRequiredKeys(name), Object.keys(document)),
      );

    expect(missingKeys).toEqual([]);
  });

  test("firestore.rules: isTombstone lists the definition's tombstoneFields", () => {
    expect(getRuleList(name, /isTombstone\([\w.]+, (\[[^\]]*\])/)).toEqual(
      tombstoneFields,
    );
  });

  test("firestore.indexes.json: exempts saveIds from indexing", () => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup: name,
      fieldPath: "saveIds",
      indexes: [],
    });
  });

  test("exportSources.js: exports it", async () => {
    const app = initializeApp({ projectId: "demo-contract" });
    const sources = getExportSources({ id: "client", role: "client" });
    await deleteApp(app);

    expect(Object.keys(sources)).toContain(name);
  });
});

test("firestore.rules: grants no counter without a definition", () => {
  const expectedGrants = OWN_COLLECTION_NAMES.map(formatCounterGrant);

  expect(difference(listCounterGrants(), expectedGrants)).toEqual([]);
});

test.each(
  OWN_COLLECTION_NAMES.filter(
    (name) => COLLECTION_DEFINITIONS[name].therapistRead?.instantField,
  ),
)(
  "%s firestore.indexes.json: has the index of the therapist's query",
  (name) => {
    const { getFieldValues, instantField } =
      COLLECTION_DEFINITIONS[name].therapistRead;
    const equalityFields = Object.keys(getFieldValues("therapist")).map(
      (fieldPath) => ({ fieldPath, order: "ASCENDING" }),
    );

    expect(indexes).toContainEqual({
      collectionGroup: name,
      queryScope: "COLLECTION",
      fields: [
        ...equalityFields,
        { fieldPath: instantField, order: "DESCENDING" },
      ],
    });
  },
);
