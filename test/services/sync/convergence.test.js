import fc from "fast-check";
import { sortBy, uniq } from "es-toolkit";

import { getContent } from "#services/collections/recordContent";

import { runTeardowns } from "../../support/teardowns.js";
import {
  createDevice,
  createDevicesWithRegistration,
  readRegistrations,
  syncInOrder,
} from "./support/devices.js";
import { createSimulation } from "./support/simulation.js";

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 8);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_TIMEOUT_MS = 120_000;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    "createRecord",
    "openEditor",
    "editRecord",
    "deleteRecord",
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
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 16 });

const getSortedContents = (records) => sortBy(records.map(getContent), ["id"]);

function expectConvergence(devices, documents) {
  for (const { registrations } of devices) {
    expect(registrations.getUnsyncedRecords()).toEqual([]);
    expect(getSortedContents(registrations.getRecords())).toEqual(
      getSortedContents(documents),
    );
  }
}

function expectEachTextOnce(model, documents) {
  const texts = documents.map((document) => document.text);
  expect(texts).toEqual(expect.arrayContaining([...model.requiredTexts]));
  expect(texts).toEqual(uniq(texts));
}

function expectNothingPrivateShared(model, documents) {
  const exposedDocuments = documents.filter(
    ({ id, isPrivate, conflictOfId }) =>
      !isPrivate && (model.privateIds.has(id) || conflictOfId !== null),
  );
  expect(exposedDocuments).toEqual([]);
}

async function runSequence(steps) {
  const { client, phone, tablet } = await createDevicesWithRegistration();
  const devices = [phone, tablet, await createDevice(client)];
  await syncInOrder(devices[2]);
  const { model, actions } = createSimulation(client, devices);

  for (const step of steps) {
    await actions[step.action](devices[step.deviceIndex], step);
  }
  await syncInOrder(...devices, phone, tablet);

  const documents = (await readRegistrations(client)).filter(
    (document) => !document.isDeleted,
  );
  expectConvergence(devices, documents);
  expectEachTextOnce(model, documents);
  expectNothingPrivateShared(model, documents);
}

test(
  `three devices converge without loss, duplicate or exposure in ${RUN_COUNT} random sequences`,
  () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, runSequence).afterEach(runTeardowns),
      // Shrinking would replay hundreds of sequences on the emulator.
      { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
    ),
  RUN_COUNT * RUN_TIMEOUT_MS,
);
