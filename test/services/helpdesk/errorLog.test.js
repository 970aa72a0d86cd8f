import { range } from "es-toolkit";

import { AppError } from "#domain/common/errors";
import {
  createErrorLog,
  MAX_ENTRY_COUNT,
} from "#services/helpdesk/createErrorLog";

import { createTestDevice } from "../../support/app/testDevice.js";
import { throwStorageError } from "../collections/testStorage.js";

let adapters;
let errorLog;

beforeEach(() => {
  ({ adapters } = createTestDevice());
  ({ errorLog } = adapters);
});

async function readEntriesAfterRestart() {
  await errorLog.load();
  const restartedLog = createErrorLog(adapters);
  await restartedLog.load();
  return restartedLog.store.getState();
}

test.each([
  [new TypeError("My private text"), "TypeError"],
  [new AppError("offline", "My private text"), "offline"],
  [{ code: "functions/internal" }, "functions/internal"],
  [{ code: "My private text" }, "unknown"],
  ["private", "unknown"],
  [null, "unknown"],
])("stores %p as the code %s", async (error, expected) => {
  errorLog.addError("tasks.save", error);

  expect(await readEntriesAfterRestart()).toEqual([`tasks.save: ${expected}`]);
});

test("keeps the newest MAX_ENTRY_COUNT entries", async () => {
  range(MAX_ENTRY_COUNT + 1).forEach((index) =>
    errorLog.addError(`step${index}`, new Error()),
  );

  const entries = await readEntriesAfterRestart();

  expect(entries).toHaveLength(MAX_ENTRY_COUNT);
  expect(entries.at(-1)).toBe("step1: Error");
});

test("lists a repeated error once", async () => {
  ["first", "second", "first"].forEach((name) =>
    errorLog.addError(name, new Error()),
  );

  expect(await readEntriesAfterRestart()).toEqual([
    "first: Error",
    "second: Error",
  ]);
});

test("keeps an entry in memory when the disk is full", async () => {
  adapters.keyValueStorage.beforeWrite = throwStorageError;

  errorLog.addError("tasks.save", new Error());
  await errorLog.load();

  expect(errorLog.store.getState()).toEqual(["tasks.save: Error"]);
});
