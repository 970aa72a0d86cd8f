import { readdirSync, readFileSync } from "node:fs";
import { resolve } from "node:path";

const DIRECTORIES = [
  "test/acceptance",
  "test/compatibility",
  "test/screens",
  "test/services",
];
// These change the modules or globals of a whole Jest file.
const ISOLATION_PATTERN =
  /jest\.(mock|doMock|resetModules|restoreAllMocks)\(|@jest-environment|firestoreTraffic/;

/** Returns the absolute paths of the test files that a full run batches. */
export function listBatchedFiles() {
  return DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) =>
      resolve(directory, name),
    ),
  )
    .filter((path) => path.endsWith(".test.js"))
    .filter((path) => !ISOLATION_PATTERN.test(readFileSync(path, "utf8")))
    .sort();
}
