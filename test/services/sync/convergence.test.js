import fc from "fast-check";
import { sortBy, uniq } from "es-toolkit";

import { getContent } from "#services/collections/recordContent";

import { runTeardowns } from "../../support/common/teardowns.js";
import { createDevice, syncInOrder } from "./support/devices.js";
import { createFirestoreServer } from "./support/firestoreServer.js";
import { createMemoryServer } from "./support/memoryServer.js";
import { createSimulation } from "./support/simulation.js";
import { SUBJECTS } from "./support/simulationSubjects.js";

const MEMORY_RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 12);
const FIRESTORE_RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 1);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_TIMEOUT_MS = 120_000;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    "createRecord",
    "openEditor",
    "editRecord",
    "deleteRecord",
    "editOwnField",
    "editOwnFieldAndSync",
    "editWithUnansweredCommit",
    "backUpServer",
    "restoreServer",
    "damageStoredValue",
    "editAndSync",
    "editWithFailedWrite",
    "editWithLostReply",
    "editDuringPush",
    "editWithLateCommit",
    "crashDuringSync",
    "restartDevice",
    "syncDevice",
    "syncConcurrently",
  ),
  deviceIndex: fc.nat(2),
  recordIndex: fc.nat(5),
  isPrivate: fc.constantFrom(false, false, false, true),
  clockSkewHours: fc.integer({ min: -10_000, max: 10_000 }),
  successfulWriteCount: fc.nat(3),
});
const nameArbitrary = fc.constantFrom(
  "registrations",
  "registrations",
  "tasks",
);
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 16 });

const getSortedContents = (records) => sortBy(records.map(getContent), ["id"]);

function expectConvergence(collections, documents) {
  for (const collection of collections) {
    expect(collection.getUnsyncedRecords()).toEqual([]);
    expect(getSortedContents(collection.getRecords())).toEqual(
      getSortedContents(documents),
    );
  }
}

function expectNothingPrivateShared(model, documents) {
  const exposedDocuments = documents.filter(
    ({ id, isPrivate, conflictOfId }) =>
      isPrivate === false &&
      (model.privateIds.has(id) || conflictOfId !== null),
  );
  expect(exposedDocuments).toEqual([]);
}

function expectEachFieldEdit({ requiredValues, deletedIds }, documents) {
  const edits = [...requiredValues.values()].filter(
    ({ id }) => !deletedIds.has(id),
  );
  const values = edits.map(({ id, getValue }) =>
    getValue(documents.find((document) => document.id === id)),
  );
  expect(values).toEqual(edits.map(({ expected }) => expected));
}

async function runSequence(server, name, steps) {
  const subject = { name, ...SUBJECTS[name] };
  const devices = await Promise.all(
    [0, 1, 2].map(() => createDevice(server, [name])),
  );
  await devices[0][name].save(subject.buildRecord(server.client));
  await syncInOrder(...devices);
  const { model, actions } = await createSimulation(server, devices, subject);

  for (const step of steps) {
    await actions[step.action](devices[step.deviceIndex], step);
  }
  await syncInOrder(...devices, devices[0], devices[1]);

  const documents = (await server.readDocuments(name)).filter(
    (document) => !document.isDeleted,
  );
  const texts = documents.map((document) => document[subject.textField]);
  expectConvergence(
    devices.map((device) => device[name]),
    documents,
  );
  expect(texts).toEqual(expect.arrayContaining([...model.requiredTexts]));
  expectNothingPrivateShared(model, documents);
  // Versions that diverge across a restore have no base to merge against.
  if (model.epoch === 0) {
    expect(texts).toEqual(uniq(texts));
    expectEachFieldEdit(model, documents);
  }
}

describe.each([
  ["memory", createMemoryServer, MEMORY_RUN_COUNT],
  ["Firestore", createFirestoreServer, FIRESTORE_RUN_COUNT],
])("with the server in %s", (_name, createServer, runCount) => {
  const property = fc
    .asyncProperty(nameArbitrary, stepsArbitrary, async (name, steps) =>
      runSequence(await createServer(), name, steps),
    )
    .afterEach(runTeardowns);

  test(
    "three devices converge without loss, duplicate or exposure in random sequences",
    () =>
      fc.assert(property, {
        seed: SEED,
        numRuns: runCount,
        unbiased: true,
        // Shrinking would replay hundreds of sequences.
        endOnFailure: true,
      }),
    runCount * RUN_TIMEOUT_MS,
  );
});
