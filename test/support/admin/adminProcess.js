import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { TEST_ENVIRONMENT } from "../../../dev/emulators/environments.js";

export const FIRESTORE_EMULATOR_HOST = `127.0.0.1:${TEST_ENVIRONMENT.ports.firestore}`;

/**
 * Runs the back office as its own process, against the test emulator. Resolves
 * with `{ stdout, stderr }`, and rejects on a non-zero exit code.
 */
export function runAdminProcess(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ["admin/index.js", ...commandArguments],
    { env: { ...process.env, FIRESTORE_EMULATOR_HOST } },
  );
}
