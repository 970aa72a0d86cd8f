import dayjs from "dayjs";
import { sortBy } from "es-toolkit";

import { throwStorageError } from "../../collections/testStorage.js";
import { holdPush, pushWithLostReply } from "./commitInterceptor.js";
import { buildRegistration } from "./records.js";

/**
 * Returns the actions of a user with several `devices`, and a `model` of what
 * their confirmed saves require of the end state. Every save has a unique text,
 * and no action shares a private registration.
 */
export function createSimulation(client, devices) {
  const model = { requiredTexts: new Set(), privateIds: new Set() };
  const openedRecords = new Map();
  let saveCount = 0;

  function selectRecord(device, recordIndex) {
    const records = sortBy(device.registrations.getRecords(), ["text"]);
    return records[recordIndex % records.length];
  }

  function openEditor(device, { recordIndex }) {
    const record =
      openedRecords.get(device) ?? selectRecord(device, recordIndex);
    openedRecords.set(device, record);
    return record;
  }

  async function saveRecord(device, record, { isPrivate, clockSkewHours }) {
    saveCount += 1;
    const text = `Text ${saveCount}`;
    await device.registrations.save({
      ...record,
      text,
      isPrivate: record.isPrivate || isPrivate,
      updatedAt: dayjs().add(clockSkewHours, "hour").toISOString(),
    });
    model.requiredTexts.delete(record.text);
    model.requiredTexts.add(text);
    if (isPrivate) {
      model.privateIds.add(record.id);
    }
  }

  function createRecord(device, step) {
    return saveRecord(device, buildRegistration(client), step);
  }

  async function editRecord(device, step) {
    const record = openEditor(device, step) ?? buildRegistration(client);
    await saveRecord(device, record, step);
    openedRecords.delete(device);
  }

  async function deleteRecord(device, step) {
    const record = openEditor(device, step);
    openedRecords.delete(device);
    if (record) {
      await device.registrations.remove(record.id, {
        revision: record.revision,
      });
      model.requiredTexts.delete(record.text);
      model.privateIds.add(record.id);
    }
  }

  async function editAndSync(device, step) {
    await editRecord(device, step);
    await device.syncOnce();
  }

  async function editWithFailedWrite(device, step) {
    device.keyValueStorage.beforeWrite = throwStorageError;
    await expect(editRecord(device, step)).rejects.toThrow("Storage failed");
    device.keyValueStorage.beforeWrite = null;
  }

  async function editWithLostReply(device, step) {
    await editRecord(device, step);
    await pushWithLostReply(device);
  }

  async function editDuringPush(device, step) {
    await editRecord(device, step);
    const commit = await holdPush(device);
    await commit.sendRequest();
    await editRecord(device, step);
    commit.deliverReply();
    await device.syncOnce();
  }

  async function editWithLateCommit(device, step) {
    await editRecord(device, step);
    const commit = await holdPush(device);
    device.setOnline(false);
    commit.dropConnection();
    await editAndSync(device, step);
    await commit.sendRequest();
  }

  async function crashDuringSync(device, { successfulWriteCount }) {
    let writeCount = 0;
    device.keyValueStorage.beforeWrite = () => {
      writeCount += 1;
      if (writeCount > successfulWriteCount) {
        throwStorageError();
      }
    };
    await device.syncOnce();
    await device.restart();
    device.keyValueStorage.beforeWrite = null;
  }

  const actions = {
    createRecord,
    openEditor,
    editRecord,
    deleteRecord,
    editAndSync,
    editWithFailedWrite,
    editWithLostReply,
    editDuringPush,
    editWithLateCommit,
    crashDuringSync,
    restartDevice: (device) => device.restart(),
    syncDevice: (device) => device.syncOnce(),
    syncConcurrently: () =>
      Promise.all(devices.map((device) => device.syncOnce())),
  };
  return { model, actions };
}
