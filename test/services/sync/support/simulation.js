import dayjs from "dayjs";
import { sortBy } from "es-toolkit";

import { damageValue } from "../../../support/app/storageDamage.js";
import { throwStorageError } from "../../collections/testStorage.js";
import { holdPush, pushWithLostReply } from "./commitInterceptor.js";
import { syncInOrder } from "./devices.js";

/**
 * Resolves with the actions of a user with several `devices` on the collection
 * of `subject`, and a `model` of what their confirmed saves require of the end
 * state. Every text is unique, and no action shares a private record.
 */
export async function createSimulation(server, devices, subject) {
  const { name, textField, buildRecord, fieldEdits } = subject;
  const model = {
    requiredTexts: new Set(),
    requiredValues: new Map(),
    privateIds: new Set(),
    deletedIds: new Set(),
    epoch: 0,
  };
  const openedRecords = new Map();
  let saveCount = 0;
  let restoreBackup = await server.createBackup([name]);

  function selectRecord(device, recordIndex) {
    const records = sortBy(device[name].getRecords(), [textField]);
    return records[recordIndex % records.length];
  }

  function openEditor(device, { recordIndex }) {
    const record =
      openedRecords.get(device) ?? selectRecord(device, recordIndex);
    openedRecords.set(device, record);
    return record;
  }

  async function saveText(device, base, { isPrivate, clockSkewHours }) {
    saveCount += 1;
    const record = base ?? buildRecord(server.client);
    const text = `Text ${saveCount}`;
    const updatedAt = dayjs().add(clockSkewHours, "hour").toISOString();
    await device[name].save(
      {
        ...record,
        ...(isPrivate && subject.privateValues),
        [textField]: text,
        updatedAt,
      },
      { base },
    );
    model.requiredTexts.delete(record[textField]);
    model.requiredTexts.add(text);
    if (isPrivate) {
      model.privateIds.add(record.id);
    }
  }

  async function editRecord(device, step) {
    await saveText(device, openEditor(device, step), step);
    openedRecords.delete(device);
  }

  /** Changes the one field that no other device touches. */
  async function editOwnField(device, { deviceIndex, recordIndex }) {
    const record = selectRecord(device, recordIndex);
    if (record) {
      const { getChanges, getValue } = fieldEdits[deviceIndex];
      const saved = await device[name].save({
        ...record,
        ...getChanges(record),
      });
      model.requiredValues.set(`${record.id}/${deviceIndex}`, {
        id: record.id,
        getValue,
        expected: getValue(saved),
      });
    }
  }

  async function editOwnFieldAndSync(device, step) {
    await editOwnField(device, step);
    await device.syncOnce();
  }

  async function deleteRecord(device, step) {
    const record = openEditor(device, step);
    openedRecords.delete(device);
    if (record && device[name].getRecord(record.id)) {
      await device[name].remove(record.id, { revision: record.revision });
      model.requiredTexts.delete(record[textField]);
      model.privateIds.add(record.id);
      model.deletedIds.add(record.id);
    }
  }

  async function backUpServer() {
    restoreBackup = await server.createBackup([name]);
  }

  async function restoreServer(device, step) {
    // Only what a device holds can return.
    await syncInOrder(device);
    await editRecord(device, step);
    await restoreBackup();
    model.epoch += 1;
    devices.forEach(({ setEpoch }) => setEpoch(model.epoch));
    // Offline, so this only requeues the records.
    await Promise.all(devices.map(({ sync }) => sync.syncNow()));
  }

  async function damageStoredValue(device, { recordIndex }) {
    // Only what the server holds can return.
    await syncInOrder(device);
    const { keyValueStorage } = device;
    const keys = [...keyValueStorage.values.keys()].filter(
      (key) => !key.includes("quarantine/"),
    );
    damageValue(keyValueStorage, keys[recordIndex % keys.length]);
    await device.restart();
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

  async function editWithUnansweredCommit(device, step) {
    await editRecord(device, step);
    const commit = await holdPush(device);
    // Abandons the request as its deadline would.
    device.setOnline(false);
    return commit;
  }

  async function editWithLateCommit(device, step) {
    const commit = await editWithUnansweredCommit(device, step);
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
    createRecord: (device, step) => saveText(device, undefined, step),
    editOwnField,
    editOwnFieldAndSync,
    editWithUnansweredCommit,
    backUpServer,
    restoreServer,
    damageStoredValue,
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
