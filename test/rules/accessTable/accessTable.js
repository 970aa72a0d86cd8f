import { posix } from "node:path";

import { resetDatabase } from "../support/environment.js";
import { FIXTURES } from "../support/fixtures.js";
import {
  deleteDocument,
  getDocument,
  listDocuments,
  setDocument,
} from "../support/operations.js";
import { ACCOUNT_ROWS } from "./accountRows.js";
import { CONNECTION_ROWS } from "./connectionRows.js";
import { SYNCED_ROWS } from "./syncedRows.js";

/**
 * One row for each kind of document:
 * - `path`: a document in FIXTURES.
 * - `allowed`: the user ids that may run each operation. All else must be denied.
 * - `filter(caller)`: the equality filter of `list`. Default: none.
 * - `create(caller, path)`, `update(caller, path)`: default to writing the fixture.
 */
export const ACCESS_TABLE = [
  ...ACCOUNT_ROWS,
  ...SYNCED_ROWS,
  ...CONNECTION_ROWS,
];

export const OPERATIONS = ["get", "list", "create", "update", "delete"];

const writeFixture = (caller, path) =>
  setDocument(caller, path, FIXTURES[path]);

function runOperation(caller, operation, row) {
  const { path, filter, create = writeFixture, update = writeFixture } = row;
  const operations = {
    get: () => getDocument(caller, path),
    list: () => listDocuments(caller, posix.dirname(path), filter?.(caller)),
    create: () => create(caller, path),
    update: () => update(caller, path),
    delete: () => deleteDocument(caller, path),
  };
  return operations[operation]();
}

/**
 * Runs `operation` on the row's document, in a database of FIXTURES with
 * `overrides`. Rethrows any error but a denial.
 */
export async function isAllowed(caller, operation, row, overrides) {
  await resetDatabase({
    ...overrides,
    ...(operation === "create" && { [row.path]: null }),
  });
  try {
    await runOperation(caller, operation, row);
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") {
      throw error;
    }
    return false;
  }
}
